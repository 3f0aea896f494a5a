export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  value: { fontSize: 28, lineHeight: 34, weight: 'bold', color: 'text' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold', color: 'heading' },
  heading: { fontSize: 17, lineHeight: 22, weight: 'bold', color: 'heading' },
  bodyLarge: { fontSize: 16, lineHeight: 22, weight: 'regular', color: 'text' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', color: 'text' },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold', color: 'text' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', color: 'textSecondary' },
  small: { fontSize: 12, lineHeight: 16, weight: 'regular', color: 'textSecondary' },
} as const;

export type TextVariant = keyof typeof textVariants;
