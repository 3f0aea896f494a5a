import { toString as renderQrCode } from 'qrcode';

import { qrColors } from '@/components/theme/colors';
import {
  CAPTION_LINE_HEIGHT,
  CAPTION_TOP_MARGIN,
  fitCaption,
  locateLabel,
  PAGE_MARGIN,
  type Label,
  type SheetGeometry,
} from '@/domain/layout/labelSheet';
import { splitIntoChunks } from '@/domain/splitIntoChunks';

export const QUIET_ZONE_MODULE_COUNT = 4;
export const CUT_LINE_ALPHA = 0.3;

/** From the top of a line of text to its baseline, in em. */
const BASELINE_OFFSET = 0.9;

const STYLES = `
  @page { margin: 0; }
  :root { color-scheme: only light; }
  body { margin: 0; background: ${qrColors.background}; }
  .page { break-inside: avoid; }
  .page + .page { break-before: page; }
  .page > svg { display: block; width: 100%; }
  rect { fill: none; stroke: ${qrColors.foreground}; stroke-opacity: ${CUT_LINE_ALPHA}; stroke-width: 0.5; stroke-dasharray: 3 3; }
  text { fill: ${qrColors.foreground}; font-family: Helvetica, Arial, sans-serif; font-weight: bold; text-anchor: middle; }`;

/**
 * Builds the printable document. `onProgress` is awaited after each line of labels, so that the
 * caller can yield to the UI, or reject to stop the job.
 */
export async function buildLabelHtml(
  labels: Label[],
  geometry: SheetGeometry,
  onProgress?: (doneCount: number) => Promise<void>,
): Promise<string> {
  const elements: string[] = [];
  for (const [index, label] of labels.entries()) {
    elements.push(await renderLabel(label, index % geometry.labelsPerPage, geometry));
    if (elements.length % geometry.columnCount === 0) await onProgress?.(elements.length);
  }

  // A page is one SVG that scales to the paper's width, since iOS and Android convert CSS lengths
  // to points differently. It omits half of the bottom margin, so that rounding cannot overflow.
  const viewBox = `0 0 ${geometry.pageWidth} ${geometry.pageHeight - PAGE_MARGIN / 2}`;
  const pages = splitIntoChunks(elements, geometry.labelsPerPage).map(
    (pageElements) =>
      `<div class="page"><svg viewBox="${viewBox}">${pageElements.join('')}</svg></div>`,
  );
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLES}</style></head><body>${pages.join('')}</body></html>`;
}

async function renderLabel({ code, payload }: Label, index: number, geometry: SheetGeometry) {
  const { labelWidth, labelHeight, qrSize } = geometry;
  const { x, y, qrX, qrY, captionY } = locateLabel(index, geometry);
  const qrCode = await renderQrCode(payload, {
    type: 'svg',
    margin: QUIET_ZONE_MODULE_COUNT,
    color: { dark: qrColors.foreground, light: qrColors.background },
  });
  const { lines, fontSize } = fitCaption(code, geometry);
  const captions = lines.map((line, lineIndex) => {
    const lineTop = CAPTION_TOP_MARGIN + lineIndex * CAPTION_LINE_HEIGHT;
    const baseline = captionY + fontSize * (lineTop + BASELINE_OFFSET);
    return `<text x="${x + labelWidth / 2}" y="${baseline}" font-size="${fontSize}">${escapeHtml(line)}</text>`;
  });

  return [
    `<rect x="${x}" y="${y}" width="${labelWidth}" height="${labelHeight}"/>`,
    `<svg x="${qrX}" y="${qrY}" width="${qrSize}" height="${qrSize}">${qrCode}</svg>`,
    ...captions,
  ].join('');
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
