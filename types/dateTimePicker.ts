/** The picker opens when it mounts, and calls exactly one of `onConfirm` and `onCancel`. */
export type DateTimePickerProps = {
  mode: 'date' | 'datetime';
  value: Date;
  /** IANA zone in which the picker displays `value`. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};
