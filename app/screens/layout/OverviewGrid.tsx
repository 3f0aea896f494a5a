import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxSectionList, type BoxSectionListOptions } from '@/app/shared/boxGrid/BoxSectionList';
import { useColors, withAlpha } from '@/components/theme';
import { useContentWidth } from '@/components/useContentWidth';
import { useFarm } from '@/context/FarmProvider';
import { findById, findInitialStatus } from '@/domain/farmState';
import {
  ALL_BOXES,
  getRowSection,
  matchesFilter,
  type BoxFilter,
} from '@/domain/layout/boxSections';
import type { Box } from '@/types/api';

import { OverviewBlock } from './OverviewBlock';
import { fitCellGrid } from './overviewCells';

const DEFAULT_COLUMN_COUNT = 20;
const LINES_PER_BLOCK = 10;
/** The status of a new crab is the normal one, and is drawn pale so that the others stand out. */
const INITIAL_STATUS_ALPHA = 0.42;

type Props = BoxSectionListOptions & { filter: BoxFilter; onPressBox(boxId: string): void };

/** One small cell for each box. A filter greys cells instead of removing them from the rack. */
export function OverviewGrid({ filter, onPressBox, sections, ...listOptions }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useContentWidth();
  const { boxesById, layout, rows, statuses } = useFarm();
  const initialStatus = findInitialStatus(statuses);
  const wholeRows = useMemo(
    () => sections.map(({ id }) => getRowSection(layout, id)),
    [sections, layout],
  );
  const getColumnCount = useCallback(
    (rowId: string) => findById(rows, rowId)?.columnCount ?? DEFAULT_COLUMN_COUNT,
    [rows],
  );
  const getChunkSize = useCallback(
    (rowId: string) => getColumnCount(rowId) * LINES_PER_BLOCK,
    [getColumnCount],
  );

  function getCellColor(box: Box): string {
    if (!matchesFilter(box, filter)) return colors.emptyBox;
    const status = findById(statuses, box.crab?.statusId);
    if (filter !== ALL_BOXES) return status?.colour ?? colors.controlBorder;
    if (!status) return colors.emptyBox;
    return withAlpha(status.colour, status === initialStatus ? INITIAL_STATUS_ALPHA : 1);
  }

  /** Tiles show only the boxes that match the filter, so this opens the nearest of those. */
  function openCell(boxes: Box[], cellIndex: number) {
    const nearestFirst = [...boxes.slice(cellIndex), ...boxes.slice(0, cellIndex).reverse()];
    const box = nearestFirst.find((candidate) => matchesFilter(candidate, filter));
    const boxId = box?.id ?? findById(sections, boxes[0]?.rowId)?.boxIds[0];
    if (boxId) onPressBox(boxId);
  }

  function renderBlock(boxIds: string[], rowId: string) {
    const boxes = boxIds.flatMap((boxId) => boxesById.get(boxId) ?? []);
    const codes = { firstCode: boxes[0]?.code ?? '', lastCode: boxes.at(-1)?.code ?? '' };
    return (
      <OverviewBlock
        cellColors={boxes.map(getCellColor)}
        grid={fitCellGrid(getColumnCount(rowId), width)}
        label={t('layout.showBlockAsTiles', codes)}
        onPressCell={(cellIndex) => openCell(boxes, cellIndex)}
      />
    );
  }

  return (
    <BoxSectionList
      {...listOptions}
      sections={wholeRows}
      getChunkSize={getChunkSize}
      renderChunk={renderBlock}
    />
  );
}
