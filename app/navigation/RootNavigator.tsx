import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRejectionToast } from '@/app/shell/useRejectionToast';
import { useLanguageUpload } from '@/context/api/useLanguageUpload';
import { FarmProvider } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { SessionProvider, useSession } from '@/context/SessionProvider';

import { FarmNavigator } from './FarmNavigator';
import { navigationRef } from './navigationRef';
import { renderAccountScreens } from './renderAccountScreens';
import { SignedOutNavigator } from './SignedOutNavigator';
import { Stack, STACK_OPTIONS } from './Stack';

type Props = { theme: Theme };

/** Each state has its own container, so that no screen outlives the user or farm that it needs. */
export function RootNavigator({ theme }: Props) {
  const { session } = useStore(useServices().authentication.store);

  if (!session) {
    return (
      <NavigationContainer theme={theme}>
        <SignedOutNavigator />
      </NavigationContainer>
    );
  }
  return (
    <SessionProvider key={session.userId} session={session}>
      <SignedInNavigator theme={theme} />
    </SessionProvider>
  );
}

function SignedInNavigator({ theme }: Props) {
  const { state } = useStore(useSession().farmStore);
  useRejectionToast();
  useLanguageUpload();

  if (!state) {
    return (
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderAccountScreens()}</Stack.Navigator>
      </NavigationContainer>
    );
  }
  return (
    <FarmProvider state={state}>
      <NavigationContainer ref={navigationRef} theme={theme}>
        <FarmNavigator />
      </NavigationContainer>
    </FarmProvider>
  );
}
