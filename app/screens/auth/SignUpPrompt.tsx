import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { useBottomInset } from '@/components/useBottomInset';

export function SignUpPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.sm;

  return (
    <View style={[styles.prompt, { paddingBottom }]}>
      <AppText color="textSecondary">{t('auth.newHere')}</AppText>
      <ActionButton
        variant="link"
        label={t('auth.createAnAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
