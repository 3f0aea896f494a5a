import { i18n } from '@/locales/i18n';
import type { Box } from '@/types/api';

/** Returns the code of a single box, and otherwise `crabCount` as "12 crabs". */
export function formatBoxSubject(boxes: Box[], crabCount: number): string {
  const [firstBox] = boxes;
  if (firstBox && boxes.length === 1) return firstBox.code;
  return i18n.t('box.crabCount', { count: crabCount });
}
