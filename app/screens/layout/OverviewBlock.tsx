import { useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PRESSED_OPACITY, SCREEN_PADDING } from '@/components/theme';

import { buildCellPaths, findCellIndex, type CellGrid } from './overviewCells';

type Props = {
  cellColors: string[];
  grid: CellGrid;
  label: string;
  onPressCell(cellIndex: number): void;
};

/** Several lines of cells, drawn as one path for each colour. */
export function OverviewBlock({ cellColors, grid, label, onPressCell }: Props) {
  const pressedIndex = useRef(0);
  const lineCount = Math.ceil(cellColors.length / grid.columnCount);

  function handlePressIn({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    pressedIndex.current = findCellIndex(locationX, locationY, cellColors.length, grid);
  }

  function handlePress() {
    // A keyboard or screen reader gives no location, and opens the first cell.
    onPressCell(pressedIndex.current || 0);
    pressedIndex.current = 0;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [styles.block, pressed && styles.pressed]}
    >
      <View style={styles.cells}>
        <Svg width={grid.columnCount * grid.cellWidth} height={lineCount * grid.cellHeight}>
          {buildCellPaths(cellColors, grid).map(({ color, path }) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: SCREEN_PADDING },
  pressed: { opacity: PRESSED_OPACITY },
  cells: { pointerEvents: 'none' },
});
