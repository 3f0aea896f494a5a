import { FarmPickerScreen } from '@/app/screens/farms/FarmPickerScreen';

import { Stack } from './Stack';

/** The screens that work with or without an open farm. They must not call `useFarm`. */
export function renderAccountScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="FarmPicker" component={FarmPickerScreen} />
    </Stack.Group>
  );
}
