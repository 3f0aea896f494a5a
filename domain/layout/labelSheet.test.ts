import {
  fitCaption,
  getSheetGeometry,
  LABEL_FORMATS,
  locateLabel,
  PAGE_MARGIN,
} from './labelSheet';

const SMALL = getSheetGeometry({ paper: 'a4', size: 'small' });

describe('locateLabel', () => {
  it.each(LABEL_FORMATS)('ends the last $size label at the margins of $paper', (format) => {
    const geometry = getSheetGeometry(format);

    const { x, y } = locateLabel(geometry.labelsPerPage - 1, geometry);

    expect(x + geometry.labelWidth).toBeCloseTo(geometry.pageWidth - PAGE_MARGIN);
    expect(y + geometry.labelHeight).toBeCloseTo(geometry.pageHeight - PAGE_MARGIN);
  });
});

describe('fitCaption', () => {
  it('keeps a short code on one line at the largest size', () => {
    expect(fitCaption('A-003', SMALL)).toEqual({ lines: ['A-003'], fontSize: 15 });
  });

  it('breaks a long code between words', () => {
    const { lines } = fitCaption('Northern quarantine rack West-001', SMALL);

    expect(lines).toEqual(['Northern quarantine', 'rack West-001']);
  });

  it('fits the longest code of wide letters on two lines', () => {
    const { lines, fontSize } = fitCaption(`${'W'.repeat(30)}-001`, SMALL);

    expect(lines).toEqual(['W'.repeat(17), `${'W'.repeat(13)}-001`]);
    expect(17 * fontSize).toBeLessThan(SMALL.labelWidth);
  });
});
