import { createTheme, ThemeProvider, useTheme } from '@rneui/themed';
import { useMemo, type PropsWithChildren } from 'react';

import { darkColors, lightColors, type AppColors, type ColorScheme } from './colors';
import { toneTokens, type Tone } from './tones';

declare module '@rneui/themed' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface
  export interface Colors extends AppColors {}
}

type AppThemeProviderProps = PropsWithChildren<{ scheme: ColorScheme }>;

export function AppThemeProvider({ scheme, children }: AppThemeProviderProps) {
  const theme = useMemo(() => createTheme({ mode: scheme, lightColors, darkColors }), [scheme]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export function useColors(): AppColors {
  return useTheme().theme.colors;
}

export function useToneColors(tone: Tone) {
  const colors = useColors();
  const { text, tint, vivid } = toneTokens[tone];
  return { text: colors[text], tint: colors[tint], vivid: colors[vivid] };
}
