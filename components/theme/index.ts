export * from './AppThemeProvider';
export * from './colors';
export * from './fontAssets';
export * from './metrics';
export * from './navigationThemes';
export * from './tones';
export * from './typography';
