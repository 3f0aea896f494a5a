export const lightColors = {
  brand: '#081A51',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C3CCEA',
  logo: '#51CBFF',
  selected: '#081A51',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  field: '#F5F7FB',
  emptyBox: '#ECEEF3',
  heading: '#1B2B65',
  text: '#1C1F37',
  textSecondary: '#5D6377',
  primary: '#016BD6',
  onPrimary: '#FFFFFF',
  primaryTint: '#F0F5FF',
  accent: '#017EFA',
  border: '#E3E3E3',
  controlBorder: '#858BA0',
  success: '#0A7A47',
  successTint: '#EAFBF3',
  successVivid: '#30DA88',
  warning: '#8A5A00',
  warningTint: '#FFF5DE',
  warningVivid: '#FFB020',
  danger: '#C4106F',
  dangerTint: '#FFEAF6',
  dangerVivid: '#FD1F9B',
  backdrop: 'rgba(8, 18, 56, 0.6)',
  shadow: 'rgba(8, 26, 81, 0.22)',
};

export type AppColors = typeof lightColors;
export type ColorToken = keyof AppColors;
export type ColorScheme = 'light' | 'dark';

export const darkColors: AppColors = {
  ...lightColors,
  selected: '#2B4BA8',
  background: '#0B1226',
  surface: '#101833',
  field: '#18213D',
  emptyBox: '#1D2645',
  heading: '#F0F5FF',
  text: '#E6EAF5',
  textSecondary: '#A3ADC8',
  primary: '#51CBFF',
  onPrimary: '#081A51',
  primaryTint: '#12294A',
  accent: '#51CBFF',
  border: '#283357',
  controlBorder: '#6F7BA0',
  success: '#30DA88',
  successTint: '#0F2F2B',
  warning: '#FFB020',
  warningTint: '#33290F',
  danger: '#FF7AC2',
  dangerTint: '#3A1433',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const colorsByScheme: Record<ColorScheme, AppColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Colours drawn over the camera image, identical in both schemes. */
export const cameraColors = {
  background: '#12161F',
  foreground: '#FFFFFF',
  control: 'rgba(40, 46, 60, 0.8)',
  track: 'rgba(255, 255, 255, 0.4)',
  accent: '#51CBFF',
  success: lightColors.success,
  warning: lightColors.warning,
  danger: lightColors.danger,
};

/** QR decoders require dark modules on a light ground, so these ignore the scheme. */
export const qrColors = { foreground: '#000000', background: '#FFFFFF' };

/** The colours offered for a crab status; `name` is a key of `common.colors`. */
export const statusPalette = [
  { name: 'green', hex: '#30DA88' },
  { name: 'amber', hex: '#FFB020' },
  { name: 'pink', hex: '#FD1F9B' },
  { name: 'blue', hex: '#017EFA' },
  { name: 'red', hex: '#F0443A' },
  { name: 'orange', hex: '#FF7A1A' },
  { name: 'lime', hex: '#9BCB1C' },
  { name: 'teal', hex: '#0FB5AE' },
  { name: 'sky', hex: '#51CBFF' },
  { name: 'purple', hex: '#8B5CF6' },
  { name: 'brown', hex: '#A9713F' },
  { name: 'slate', hex: '#6F7BA0' },
] as const;

/** Opacity of a status colour when it fills a tile or card behind normal text. */
export const STATUS_FILL_ALPHA = 0.12;

/** Appends `alpha` (0 to 1) to a `#RRGGBB` colour. */
export function withAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}
