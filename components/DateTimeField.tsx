import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/types/dateTimePicker';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useDateTimePicker } from './DateTimePickerProvider';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { PressTarget } from './PressTarget';

type DateTimeFieldProps = FieldFrameProps &
  Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> & {
    /** `value`, formatted for display. */
    text: string;
    onChange: (value: Date) => void;
    disabled?: boolean;
  };

export function DateTimeField({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  text,
  onChange,
  disabled,
  ...frameProps
}: DateTimeFieldProps) {
  const { Picker } = useDateTimePicker();
  const boxStyles = useFieldBoxStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(pickedValue: Date) {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <FieldFrame {...frameProps}>
      <PressTarget
        aria-label={`${frameProps.label}: ${text}`}
        disabled={disabled}
        onPress={openPicker}
        style={[
          boxStyles.box,
          boxStyles.row,
          isPickerOpen && boxStyles.focused,
          !!frameProps.error && boxStyles.invalid,
        ]}
      >
        <AppIcon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} size={20} />
        <AppText variant="bodyLarge" style={styles.text}>
          {text}
        </AppText>
      </PressTarget>
      {isPickerOpen && (
        <Picker
          mode={mode}
          value={value}
          timeZone={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
