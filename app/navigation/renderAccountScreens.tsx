import { AccountScreen } from '@/app/screens/account/AccountScreen';
import { ChangePasswordScreen } from '@/app/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/app/screens/account/DeleteAccountScreen';
import { CreateFarmScreen } from '@/app/screens/farms/CreateFarmScreen';
import { FarmPickerScreen } from '@/app/screens/farms/FarmPickerScreen';
import { JoinFarmScreen } from '@/app/screens/farms/JoinFarmScreen';
import { SyncQueueScreen } from '@/app/screens/sync/SyncQueueScreen';

import { Stack } from './Stack';

/** The screens that work with or without an open farm. They must not call `useFarm`. */
export function renderAccountScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="FarmPicker" component={FarmPickerScreen} />
      <Stack.Screen name="CreateFarm" component={CreateFarmScreen} />
      <Stack.Screen name="JoinFarm" component={JoinFarmScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    </Stack.Group>
  );
}
