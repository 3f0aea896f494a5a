import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { MAX_HEADER_FONT_SCALE, spacing } from './theme';

type PeriodPickerProps = {
  previousLabel: string;
  currentLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  onNext: () => void;
  isNextDisabled?: boolean;
  onPressCurrent?: () => void;
};

export function PeriodPicker({
  previousLabel,
  currentLabel,
  nextLabel,
  onPrevious,
  onNext,
  isNextDisabled,
  onPressCurrent,
}: PeriodPickerProps) {
  const { t } = useTranslation();
  const currentText = (
    <AppText variant="bodyLarge" weight="bold" color="heading" align="center">
      {currentLabel}
    </AppText>
  );

  return (
    <View style={styles.strip}>
      <PressTarget
        aria-label={t('common.previousPeriod', { label: previousLabel })}
        onPress={() => onPrevious()}
        style={styles.step}
      >
        <AppIcon name="chevron-left" size={24} color="text" />
        <AppText
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.stepLabel}
        >
          {previousLabel}
        </AppText>
      </PressTarget>
      {onPressCurrent ? (
        <PressTarget onPress={() => onPressCurrent()} style={styles.current}>
          {currentText}
        </PressTarget>
      ) : (
        <View style={styles.current}>{currentText}</View>
      )}
      <PressTarget
        aria-label={t('common.nextPeriod', { label: nextLabel })}
        disabled={isNextDisabled}
        onPress={() => onNext()}
        style={styles.step}
      >
        <AppText
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.stepLabel}
        >
          {nextLabel}
        </AppText>
        <AppIcon name="chevron-right" size={24} color="text" />
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stepLabel: { flex: 1 },
  current: { flex: 1.8, justifyContent: 'center' },
});
