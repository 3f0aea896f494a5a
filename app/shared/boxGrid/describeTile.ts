import type { IconName } from '@/components/AppIcon';
import { findById } from '@/domain/farmState';
import { i18n } from '@/locales/i18n';
import type { Box, CrabStatus } from '@/types/api';

/** Everything that a tile displays. Only primitives, so that two can be compared shallowly. */
export type Tile = {
  boxId: string;
  code: string;
  label: string;
  /** `#RRGGBB`. Undefined draws the tile grey. */
  color?: string;
  hasOpenIssue: boolean;
  /** Shown before the label. */
  icon?: IconName;
  /** Defined only while the tile acts as a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function describeTile({ id, code, crab }: Box, statuses: CrabStatus[]): Tile {
  const status = findById(statuses, crab?.statusId);
  return {
    boxId: id,
    code,
    label: crab ? (status?.name ?? i18n.t('layout.stocked')) : i18n.t('layout.empty'),
    color: status?.colour,
    hasOpenIssue: Boolean(crab?.openIssues?.length),
  };
}

export function formatTileName({ code, label, hasOpenIssue }: Tile): string {
  return i18n.t(hasOpenIssue ? 'layout.tileNameWithIssue' : 'layout.tileName', { code, label });
}
