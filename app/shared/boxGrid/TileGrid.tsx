import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/components/useContentWidth';
import { useFarm } from '@/context/FarmProvider';
import type { Box } from '@/types/api';

import { BoxSectionList, type BoxSectionListOptions } from './BoxSectionList';
import { describeTile, type Tile } from './describeTile';
import { TILE_GAP, TileLine } from './TileLine';

const MIN_TILE_WIDTH = 75;

type Props = BoxSectionListOptions & {
  /** Memoise both handlers, or every mounted line renders again with the parent. */
  onPressBox(boxId: string): void;
  onLongPressBox?(boxId: string): void;
  /** Returns the values that replace a tile's defaults, which show the crab's status. */
  getTileOverrides?(box: Box): Partial<Tile> | undefined;
};

/** Virtualised lines of tiles. It fills a screen's body and adds the screen padding itself. */
export function TileGrid({ onPressBox, onLongPressBox, getTileOverrides, ...listOptions }: Props) {
  const { boxesById, statuses } = useFarm();
  const { fontScale } = useWindowDimensions();
  const lineWidth = useContentWidth() + TILE_GAP;
  const minColumnWidth = MIN_TILE_WIDTH * Math.max(1, fontScale) + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(lineWidth / minColumnWidth));
  const getChunkSize = useCallback(() => columnCount, [columnCount]);

  function renderLine(boxIds: string[]) {
    const boxes = boxIds.flatMap((boxId) => boxesById.get(boxId) ?? []);
    return (
      <TileLine
        tiles={boxes.map((box) => ({ ...describeTile(box, statuses), ...getTileOverrides?.(box) }))}
        tileWidth={lineWidth / columnCount - TILE_GAP}
        onPress={onPressBox}
        onLongPress={onLongPressBox}
      />
    );
  }

  return <BoxSectionList {...listOptions} getChunkSize={getChunkSize} renderChunk={renderLine} />;
}
