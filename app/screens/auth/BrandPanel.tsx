import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { spacing } from '@/components/theme';

/** Below this window height the panel shrinks, so that the form's button stays in view. */
const MIN_FULL_SIZE_HEIGHT = 720;

export function BrandPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;

  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      <BrandMark size={isCompact ? 56 : 92} />
      <AppText role="heading" variant="value" color="onBrand" align="center">
        {t('common.appName')}
      </AppText>
      <AppText color="onBrandSecondary" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: 44,
    backgroundColor: colors.brand,
  },
  compactPanel: { gap: 2, paddingVertical: spacing.lg },
}));
