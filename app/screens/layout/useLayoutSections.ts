import { useMemo, useState } from 'react';

import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import {
  ALL_BOXES,
  EMPTY_BOXES,
  filterRowSections,
  listRowSections,
  matchesFilter,
  type BoxFilter,
} from '@/domain/layout/boxSections';

/** Holds the layout's filter and returns the rows that it leaves. */
export function useLayoutSections() {
  const state = useFarm();
  const { rows, layout, statuses } = state;
  const [chosenFilter, setFilter] = useState<BoxFilter>(ALL_BOXES);
  // The chosen status may have been deleted on another phone.
  const isKnownFilter = chosenFilter === EMPTY_BOXES || findById(statuses, chosenFilter);
  const filter = isKnownFilter ? chosenFilter : ALL_BOXES;

  const allSections = useMemo(() => listRowSections({ rows, layout }), [rows, layout]);
  const sections = useMemo(
    () =>
      filter === ALL_BOXES
        ? allSections
        : filterRowSections(state, (box) => matchesFilter(box, filter)),
    [allSections, filter, state],
  );

  return { filter, setFilter, sections };
}
