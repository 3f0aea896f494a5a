import { buildBox } from '@/test/helpers/builders';

import { findNextBoxNumber, formatBoxCode } from './boxCodes';

describe('findNextBoxNumber', () => {
  it('continues after the highest number with the prefix', () => {
    const boxes = ['A-002', 'A-017', 'B-040'].map((code) => buildBox(code));

    expect(findNextBoxNumber(boxes, 'A')).toBe(18);
  });

  it('ignores a longer prefix that contains a hyphen', () => {
    expect(findNextBoxNumber([buildBox('A-1-005')], 'A')).toBe(1);
  });
});

describe('formatBoxCode', () => {
  it.each([
    [3, 'A-003'],
    [1000, 'A-1000'],
  ])('formats number %i as %s', (boxNumber, expected) => {
    expect(formatBoxCode('A', boxNumber)).toBe(expected);
  });
});
