import { SignInScreen } from '@/app/screens/auth/SignInScreen';

import { Stack, STACK_OPTIONS } from './Stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
