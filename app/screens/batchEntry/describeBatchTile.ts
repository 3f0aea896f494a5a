import type { Tile } from '@/app/shared/boxGrid/describeTile';
import type { IconName } from '@/components/AppIcon';
import type { ColorToken } from '@/components/theme';
import type { BatchEntry, BatchException } from '@/domain/dailyWork/batchEntry';
import { findById } from '@/domain/farmState';
import { i18n } from '@/locales/i18n';
import type { CrabStatus } from '@/types/api';

export const EXCEPTION_ICONS: Record<BatchException['kind'], IconName> = {
  skip: 'debug-step-over',
  notEating: 'fish-off',
  dead: 'close-octagon',
  status: 'arrow-right-bold',
};

/** Returns a tile's overrides in a batch. A grey tile gets no entry. */
export function describeBatchTile(
  entry: BatchEntry | undefined,
  statuses: CrabStatus[],
  colors: Record<ColorToken, string>,
): Partial<Tile> | undefined {
  if (!entry) return { isDisabled: true };
  const { exception, exclusion } = entry;

  if (exception?.kind === 'status') {
    const status = findById(statuses, exception.statusId);
    return { label: status?.name, color: status?.colour, icon: EXCEPTION_ICONS.status };
  }
  if (exception) {
    const { kind } = exception;
    const color = { skip: undefined, notEating: colors.warning, dead: colors.heading }[kind];
    return { label: i18n.t(`rounds.tiles.${kind}`), color, icon: EXCEPTION_ICONS[kind] };
  }
  if (exclusion === 'alreadyFed') {
    return { label: i18n.t('rounds.tiles.fed'), color: undefined, icon: 'check-bold' };
  }
  return exclusion && { color: undefined };
}
