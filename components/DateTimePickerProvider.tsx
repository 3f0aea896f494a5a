import { createContext, useContext, type ComponentType, type PropsWithChildren } from 'react';

import type { DateTimePickerProps } from '@/types/dateTimePicker';

type DateTimePickerRegistration = { Picker: ComponentType<DateTimePickerProps> };

const DateTimePickerContext = createContext<DateTimePickerRegistration | null>(null);

type DateTimePickerProviderProps = PropsWithChildren<{
  picker: ComponentType<DateTimePickerProps>;
}>;

export function DateTimePickerProvider({ picker, children }: DateTimePickerProviderProps) {
  return <DateTimePickerContext value={{ Picker: picker }}>{children}</DateTimePickerContext>;
}

export function useDateTimePicker(): DateTimePickerRegistration {
  const registration = useContext(DateTimePickerContext);
  if (!registration)
    throw new Error('useDateTimePicker requires a DateTimePickerProvider ancestor');
  return registration;
}
