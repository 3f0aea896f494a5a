import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { max, min } from 'date-fns';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { DateTimePickerProps } from '@/types/dateTimePicker';

/** Android has separate dialogs, so `datetime` mode opens the date dialog, then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);

  // The library reopens its dialog whenever a prop changes, which would discard the user's
  // selection, so it receives the first render's values and callbacks of constant identity.
  const [{ mode, value, timeZone, minimumDate, maximumDate }] = useState(props);
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  const handleDismiss = useCallback(() => latestProps.current.onCancel(), []);
  const handleValueChange = useCallback(
    (_event: unknown, selected: Date) => {
      if (mode === 'datetime' && pickedDate === null) {
        setPickedDate(selected);
        return;
      }
      // The time dialog ignores minimumDate and maximumDate.
      const notTooEarly = max([selected, minimumDate ?? selected]);
      latestProps.current.onConfirm(min([notTooEarly, maximumDate ?? notTooEarly]));
    },
    [mode, pickedDate, minimumDate, maximumDate],
  );

  const step = pickedDate === null ? 'date' : 'time';
  return (
    <NativeDateTimePicker
      key={step}
      mode={step}
      value={pickedDate ?? value}
      timeZoneName={timeZone}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
