import { buildBox, buildRowBoxes } from '@/test/helpers/builders';
import type { Box } from '@/types/api';

import { searchBoxes } from './searchBoxes';

const BOXES = [...buildRowBoxes('A', 40), ...buildRowBoxes('B', 3)];

function searchCodes(query: string, boxes: Box[] = BOXES): string[] {
  return searchBoxes(boxes, query).map((box) => box.code);
}

describe('searchBoxes', () => {
  it.each(['A-003', ' a-003 ', 'a003', 'a3', 'A 3', 'a-03', 'a–3', '3', '003'])(
    'ranks A-003 first for "%s"',
    (query) => {
      expect(searchCodes(query)[0]).toBe('A-003');
    },
  );

  it('ranks an equal number in any row before a partial number', () => {
    expect(searchCodes('3').slice(0, 3)).toEqual(['A-003', 'B-003', 'A-013']);
  });

  it('uses a separator to distinguish row names that end in a digit', () => {
    const boxes = [buildBox('R1-013'), buildBox('R11-003')];

    expect(searchCodes('r11 3', boxes)).toEqual(['R11-003', 'R1-013']);
  });

  it('ignores accents', () => {
    expect(searchCodes('dong 2', [buildBox('Đông-002')])).toEqual(['Đông-002']);
  });

  it('returns every box for a blank query', () => {
    expect(searchBoxes(BOXES, '  ')).toEqual(BOXES);
  });

  it('returns nothing when no code matches', () => {
    expect(searchCodes('z9')).toEqual([]);
  });
});
