import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '@/types/dateTimePicker';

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
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        accessibilityViewIsModal
        style={{
          backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
          paddingBottom: insets.bottom,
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
    </Modal>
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
