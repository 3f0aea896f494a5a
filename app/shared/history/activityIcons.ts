import type { IconName } from '@/components/AppIcon';
import type { ActivityType } from '@/types/api';

export const ACTIVITY_ICONS: Record<ActivityType, IconName> = {
  feeding: 'fish',
  moult_check: 'layers-outline',
  weighing: 'scale',
  note: 'note-text-outline',
};
