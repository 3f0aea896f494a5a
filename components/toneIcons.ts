import type { IconName } from './AppIcon';
import type { Tone } from './theme';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};
