import { useCallback, useMemo, useState } from 'react';

import { useFarm } from '@/context/FarmProvider';

export type BoxSelection = ReturnType<typeof useBoxSelection>;

/** A set of chosen boxes. `boxes` omits any that another phone has deleted since. */
export function useBoxSelection(initialBoxIds: string[] = []) {
  const { boxesById } = useFarm();
  const [boxIds, setBoxIds] = useState<ReadonlySet<string>>(() => new Set(initialBoxIds));
  const boxes = useMemo(
    () => [...boxIds].flatMap((boxId) => boxesById.get(boxId) ?? []),
    [boxIds, boxesById],
  );

  /** Selects all of `toggledIds`, or deselects them when all are already selected. */
  const toggleBoxes = useCallback((toggledIds: string[]) => {
    setBoxIds((current) => {
      const next = new Set([...current, ...toggledIds]);
      if (next.size === current.size) toggledIds.forEach((boxId) => next.delete(boxId));
      return next;
    });
  }, []);
  const toggleBox = useCallback((boxId: string) => toggleBoxes([boxId]), [toggleBoxes]);
  const deselectBoxes = useCallback((deselectedIds: ReadonlySet<string>) => {
    setBoxIds((current) => new Set([...current].filter((boxId) => !deselectedIds.has(boxId))));
  }, []);
  const clearSelection = useCallback(() => setBoxIds(new Set()), []);

  return { boxIds, boxes, toggleBox, toggleBoxes, deselectBoxes, clearSelection };
}
