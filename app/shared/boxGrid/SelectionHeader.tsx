import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { BoxSection } from '@/domain/layout/boxSections';

import type { BoxSelection } from './useBoxSelection';

type Props = { section: BoxSection; selection: BoxSelection; title?: string };

/** The header of a row while boxes are being selected. */
export function SelectionHeader({ section, selection, title }: Props) {
  const { t } = useTranslation();
  const row = findById(useFarm().rows, section.id);
  const areAllSelected = section.boxIds.every((boxId) => selection.boxIds.has(boxId));
  const action = {
    label: t(areAllSelected ? 'layout.selection.selectNone' : 'layout.selection.selectAll'),
    onPress: () => selection.toggleBoxes(section.boxIds),
  };

  return (
    <SectionHeader
      title={title ?? t('layout.rowTitle', { name: row?.name ?? '' })}
      action={section.boxIds.length > 0 ? action : undefined}
    />
  );
}
