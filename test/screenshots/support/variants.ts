export type Variant = {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
  isAudited: boolean;
};

export const DEFAULT_VARIANT: Variant = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  fontScale: 1,
  isAudited: false,
};

export const VARIANTS = {
  light: { ...DEFAULT_VARIANT, isAudited: true },
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark', isAudited: true },
  tablet: { ...DEFAULT_VARIANT, viewport: { width: 820, height: 1180 } },
  'large-text': { ...DEFAULT_VARIANT, fontScale: 2 },
  narrow: { ...DEFAULT_VARIANT, viewport: { width: 320, height: 640 } },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;
