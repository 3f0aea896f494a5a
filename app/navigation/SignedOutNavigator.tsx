import { NewPasswordScreen } from '@/app/screens/auth/NewPasswordScreen';
import { PasswordResetScreen } from '@/app/screens/auth/PasswordResetScreen';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { SignUpScreen } from '@/app/screens/auth/SignUpScreen';
import { VerifyScreen } from '@/app/screens/auth/VerifyScreen';

import { Stack, STACK_OPTIONS } from './Stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="Verify" component={VerifyScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}
