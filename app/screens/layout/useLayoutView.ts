import { useState } from 'react';

import { useFarmValue } from '@/context/useFarmValue';

/**
 * Chooses between tiles and the overview. The toggle's choice is remembered; opening tiles from
 * the overview is temporary.
 */
export function useLayoutView() {
  const preference = useFarmValue('prefersOverview', false);
  const [hasOpenedTiles, setHasOpenedTiles] = useState(false);
  const [anchorBoxId, setAnchorBoxId] = useState<string>();
  const isOverview = preference.value && !hasOpenedTiles;

  return {
    isOverview,
    isLoading: preference.isLoading,
    /** The box that a newly mounted view scrolls to. */
    anchorBoxId,
    clearAnchor: () => setAnchorBoxId(undefined),

    toggleView() {
      if (!hasOpenedTiles) setAnchorBoxId(undefined);
      setHasOpenedTiles(false);
      preference.setValue(!isOverview);
    },

    openTiles(boxId: string | undefined) {
      if (!isOverview) return;
      setAnchorBoxId(boxId);
      setHasOpenedTiles(true);
    },
  };
}
