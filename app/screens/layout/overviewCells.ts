/** `pitch` is the distance between the origins of two adjacent cells. */
export type CellGrid = { columnCount: number; pitch: number };

const GAP_RATIO = 0.16;
const CORNER_RATIO = 0.2;

/** Returns one SVG path of rounded squares for each distinct colour in `cellColors`. */
export function buildCellPaths(cellColors: string[], { columnCount, pitch }: CellGrid) {
  const corner = roundToHundredths(pitch * CORNER_RATIO);
  const edge = roundToHundredths(pitch * (1 - GAP_RATIO) - 2 * corner);
  const square =
    `h${edge}q${corner} 0 ${corner} ${corner}v${edge}q0 ${corner} -${corner} ${corner}` +
    `h-${edge}q-${corner} 0 -${corner} -${corner}v-${edge}q0 -${corner} ${corner} -${corner}z`;

  const pathsByColor = new Map<string, string>();
  cellColors.forEach((color, index) => {
    const x = roundToHundredths((index % columnCount) * pitch + corner);
    const y = roundToHundredths(Math.floor(index / columnCount) * pitch);
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${x} ${y}${square}`);
  });
  return [...pathsByColor].map(([color, path]) => ({ color, path }));
}

/** Returns the index of the cell nearest to the point (`x`, `y`). */
export function findCellIndex(x: number, y: number, cellCount: number, grid: CellGrid): number {
  const columnIndex = Math.min(Math.floor(x / grid.pitch), grid.columnCount - 1);
  const lineIndex = Math.floor(y / grid.pitch);
  return Math.max(0, Math.min(lineIndex * grid.columnCount + columnIndex, cellCount - 1));
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
