import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { SquareButton } from './SquareButton';
import { HEADER_HEIGHT, MAX_HEADER_FONT_SCALE, SCREEN_PADDING, spacing } from './theme';

type ScreenTitleBarProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
};

export function ScreenTitleBar({ title, subtitle, onBack, actions }: ScreenTitleBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack && (
        <SquareButton
          icon="chevron-left"
          iconSize={32}
          variant="plain"
          color="heading"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
}));
