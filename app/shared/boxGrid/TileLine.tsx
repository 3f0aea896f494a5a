import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { SCREEN_PADDING, spacing } from '@/components/theme';

import { BoxTile } from './BoxTile';
import type { Tile } from './describeTile';

export const TILE_GAP = spacing.sm;

type Props = {
  tiles: Tile[];
  tileWidth: number;
  onPress(boxId: string): void;
  onLongPress?(boxId: string): void;
};

/** Renders again only when a displayed value changes, whatever the identity of its boxes. */
export const TileLine = memo(function TileLine({ tiles, tileWidth, ...handlers }: Props) {
  return (
    <View style={styles.line}>
      {tiles.map((tile, columnIndex) => (
        // A key by column lets the list recycle the views for another line.
        <View key={columnIndex} style={{ width: tileWidth }}>
          <BoxTile tile={tile} {...handlers} />
        </View>
      ))}
    </View>
  );
}, arePropsEqual);

function arePropsEqual({ tiles, ...props }: Props, { tiles: nextTiles, ...nextProps }: Props) {
  return (
    shallow(props, nextProps) &&
    tiles.length === nextTiles.length &&
    tiles.every((tile, index) => shallow(tile, nextTiles[index]))
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: TILE_GAP / 2,
  },
});
