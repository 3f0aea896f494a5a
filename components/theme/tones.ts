import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** `text` is legible on `tint`; `vivid` is for borders, dots and chart marks only. */
export const toneTokens: Record<Tone, { text: ColorToken; tint: ColorToken; vivid: ColorToken }> = {
  neutral: { text: 'textSecondary', tint: 'field', vivid: 'controlBorder' },
  primary: { text: 'primary', tint: 'primaryTint', vivid: 'accent' },
  success: { text: 'success', tint: 'successTint', vivid: 'successVivid' },
  warning: { text: 'warning', tint: 'warningTint', vivid: 'warningVivid' },
  danger: { text: 'danger', tint: 'dangerTint', vivid: 'dangerVivid' },
};
