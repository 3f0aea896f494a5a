/** All lengths in this module are points (1/72 inch). */
const PAPERS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
const GRIDS = {
  large: { columnCount: 3, lineCount: 4, captionHeight: 30, maxFontSize: 20 },
  small: { columnCount: 4, lineCount: 6, captionHeight: 23, maxFontSize: 15 },
};

/** About 10 mm, which office printers can leave unprinted. */
export const PAGE_MARGIN = 28;
export const CAPTION_LINE_HEIGHT = 1.15;
/** In em. It keeps stacked accents, as on Ể, out of the QR code's quiet zone. */
export const CAPTION_TOP_MARGIN = 0.3;
const LABEL_PADDING = 3;

export type LabelFormat = { paper: keyof typeof PAPERS; size: keyof typeof GRIDS };
export type SheetGeometry = ReturnType<typeof getSheetGeometry>;
export type Label = { code: string; payload: string };

export const DEFAULT_LABEL_FORMAT: LabelFormat = { paper: 'a4', size: 'large' };
export const LABEL_FORMATS: LabelFormat[] = [
  DEFAULT_LABEL_FORMAT,
  { paper: 'a4', size: 'small' },
  { paper: 'letter', size: 'large' },
  { paper: 'letter', size: 'small' },
];

export function getSheetGeometry({ paper, size }: LabelFormat) {
  const { width, height } = PAPERS[paper];
  const grid = GRIDS[size];
  const labelWidth = (width - 2 * PAGE_MARGIN) / grid.columnCount;
  const labelHeight = (height - 2 * PAGE_MARGIN) / grid.lineCount;
  return {
    ...grid,
    pageWidth: width,
    pageHeight: height,
    labelWidth,
    labelHeight,
    labelsPerPage: grid.columnCount * grid.lineCount,
    /** The side of a QR code including its quiet zone. */
    qrSize: Math.min(labelWidth, labelHeight - grid.captionHeight) - 2 * LABEL_PADDING,
  };
}

/** Returns the top left corner of the label at `index` on its page, of its QR code and caption. */
export function locateLabel(index: number, geometry: SheetGeometry) {
  const { columnCount, labelWidth, labelHeight, qrSize, captionHeight } = geometry;
  const x = PAGE_MARGIN + (index % columnCount) * labelWidth;
  const y = PAGE_MARGIN + Math.floor(index / columnCount) * labelHeight;
  const qrY = y + (labelHeight - qrSize - captionHeight) / 2;
  return { x, y, qrX: x + (labelWidth - qrSize) / 2, qrY, captionY: qrY + qrSize };
}

/** Lays a box code out on one line or two, whichever allows the larger font. */
export function fitCaption(code: string, geometry: SheetGeometry) {
  const characters = [...code.normalize('NFC')];
  const breakIndex = findBreakIndex(characters);
  const oneLine = fitLines([characters], geometry);
  const twoLines = fitLines(
    [characters.slice(0, breakIndex), characters.slice(breakIndex)],
    geometry,
  );
  return twoLines.fontSize > oneLine.fontSize ? twoLines : oneLine;
}

/** Returns the index after a space in the middle third of `characters`, or else the middle. */
function findBreakIndex(characters: string[]): number {
  const thirdLength = Math.floor(characters.length / 3);
  const spaceIndex = characters.lastIndexOf(' ', 2 * thirdLength);
  return spaceIndex >= thirdLength ? spaceIndex + 1 : Math.ceil(characters.length / 2);
}

function fitLines(lines: string[][], { labelWidth, captionHeight, maxFontSize }: SheetGeometry) {
  const widthEm = Math.max(...lines.map(estimateWidthEm));
  const fontSize = Math.min(
    maxFontSize,
    (labelWidth - 2 * LABEL_PADDING) / widthEm,
    captionHeight / (CAPTION_TOP_MARGIN + lines.length * CAPTION_LINE_HEIGHT),
  );
  return { lines: lines.map((characters) => characters.join('').trim()), fontSize };
}

/** An upper bound for bold sans-serif text, since the printing engine's font is not known. */
function estimateWidthEm(characters: string[]): number {
  return characters.reduce((sum, character) => {
    if (/[\da-ln-vx-z -]/.test(character)) return sum + 0.72;
    return sum + (/[A-LN-VX-Z]/.test(character) ? 0.86 : 1.15);
  }, 0);
}
