/** `cellWidth` and `cellHeight` include the gap to the next cell. */
export type CellGrid = { columnCount: number; cellWidth: number; cellHeight: number };

const MAX_CELL_WIDTH = 48;
const MAX_CELL_HEIGHT = 20;
const GAP_RATIO = 0.16;
const CORNER_RATIO = 0.2;

/** A rack with few columns gets wide cells, so that it fills `width` without growing tall. */
export function fitCellGrid(columnCount: number, width: number): CellGrid {
  const cellWidth = Math.min(width / columnCount, MAX_CELL_WIDTH);
  return { columnCount, cellWidth, cellHeight: Math.min(cellWidth, MAX_CELL_HEIGHT) };
}

/** Returns one SVG path of rounded rectangles for each distinct colour in `cellColors`. */
export function buildCellPaths(cellColors: string[], grid: CellGrid) {
  const { columnCount, cellWidth, cellHeight } = grid;
  const corner = roundToHundredths(cellHeight * CORNER_RATIO);
  const inset = cellHeight * GAP_RATIO + 2 * corner;
  const top = roundToHundredths(cellWidth - inset);
  const side = roundToHundredths(cellHeight - inset);
  const rectangle =
    `h${top}q${corner} 0 ${corner} ${corner}v${side}q0 ${corner} -${corner} ${corner}` +
    `h-${top}q-${corner} 0 -${corner} -${corner}v-${side}q0 -${corner} ${corner} -${corner}z`;

  const pathsByColor = new Map<string, string>();
  cellColors.forEach((color, index) => {
    const x = roundToHundredths((index % columnCount) * cellWidth + corner);
    const y = roundToHundredths(Math.floor(index / columnCount) * cellHeight);
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${x} ${y}${rectangle}`);
  });
  return [...pathsByColor].map(([color, path]) => ({ color, path }));
}

/** Returns the index of the cell nearest to the point (`x`, `y`). */
export function findCellIndex(x: number, y: number, cellCount: number, grid: CellGrid): number {
  const columnIndex = Math.min(Math.floor(x / grid.cellWidth), grid.columnCount - 1);
  const lineIndex = Math.floor(y / grid.cellHeight);
  return Math.max(0, Math.min(lineIndex * grid.columnCount + columnIndex, cellCount - 1));
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
