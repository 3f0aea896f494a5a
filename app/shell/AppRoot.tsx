import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { fontAssets, navigationThemes } from '@/components/theme';
import { UiProviders } from '@/components/UiProviders';
import { useServices } from '@/context/ServicesProvider';
import { useLanguage, usePreferences } from '@/context/usePreferences';
import { i18n } from '@/locales/i18n';

import { FailureScreen } from './FailureScreen';
import { RenderErrorBoundary } from './RenderErrorBoundary';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the phone's stored data have loaded. */
export function AppRoot() {
  const services = useServices();
  const scheme = useScheme();
  const language = useLanguage();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startState, setStartState] = useState<'starting' | 'started' | 'failed'>('starting');
  const isReady = startState !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (startState !== 'starting') return;
    services.start().then(
      () => setStartState('started'),
      () => setStartState('failed'),
    );
  }, [services, startState]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProviders scheme={scheme} dateTimePicker={services.device.DateTimePicker}>
      <StatusBar style="light" />
      {startState === 'failed' ? (
        <FailureScreen
          title={i18n.t('shell.startFailureTitle')}
          message={i18n.t('shell.startFailureMessage')}
          onRetry={() => setStartState('starting')}
        />
      ) : (
        <RenderErrorBoundary>
          <RootNavigator theme={navigationThemes[scheme]} />
        </RenderErrorBoundary>
      )}
    </UiProviders>
  );
}

function useScheme(): 'light' | 'dark' {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme();
  if (theme !== 'system') return theme;
  return systemScheme === 'dark' ? 'dark' : 'light';
}
