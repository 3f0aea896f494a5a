import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PlatformColor, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { DateTimePickerProps } from '@/types/dateTimePicker';

/** Not a Modal: one that is open when its sheet closes leaves the app unable to take touches. */
export function IosDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selected, setSelected] = useState(value);

  return (
    <FullWindowOverlay>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        onAccessibilityEscape={onCancel}
        style={{
          backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View style={styles.toolbar}>
          <Button title={t('common.cancel')} onPress={onCancel} />
          <Button title={t('common.done')} onPress={() => onConfirm(selected)} />
        </View>
        <NativeDateTimePicker
          style={styles.picker}
          display="spinner"
          mode={mode}
          value={selected}
          locale={i18n.language}
          timeZoneName={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelected(date)}
        />
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 8,
  },
  picker: { alignSelf: 'center' },
});
