import type { ComponentType, PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/locales/i18n';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

import { DateTimePickerProvider } from './DateTimePickerProvider';
import { OverlayProvider } from './OverlayProvider';
import { AppThemeProvider, type ColorScheme } from './theme';

type UiProvidersProps = PropsWithChildren<{
  scheme: ColorScheme;
  dateTimePicker: ComponentType<DateTimePickerProps>;
}>;

/** Everything that the shared components require above them. */
export function UiProviders({ scheme, dateTimePicker, children }: UiProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppThemeProvider scheme={scheme}>
              <DateTimePickerProvider picker={dateTimePicker}>
                <OverlayProvider>{children}</OverlayProvider>
              </DateTimePickerProvider>
            </AppThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
