import { foldText } from '@/domain/foldText';
import type { Box } from '@/types/api';

/** The forms of "Bể 1-003": `compact` "be1003", `short` "be13" and `tokens` "be 1 3". */
type SearchKey = { compact: string; short: string; tokens: string };

/** Ordered from the best match to the weakest. */
const MATCHERS: ((code: SearchKey, query: SearchKey) => boolean)[] = [
  (code, query) => code.tokens === query.tokens,
  (code, query) => code.compact === query.compact || code.short === query.short,
  (code, query) => code.tokens.endsWith(` ${query.tokens}`),
  (code, query) => code.compact.startsWith(query.compact),
  (code, query) => code.short.startsWith(query.compact),
  (code, query) => code.compact.includes(query.compact),
];

const keysByBox = new WeakMap<Box, SearchKey>();

/**
 * Lists the boxes whose code matches `query`, best match first and otherwise in the given order.
 * Letter case, accents, spaces, hyphens and leading zeros are ignored. A blank query matches all.
 */
export function searchBoxes(boxes: Box[], query: string): Box[] {
  const queryKey = buildSearchKey(query);
  if (queryKey.compact === '') return boxes;

  const boxesByRank = MATCHERS.map((): Box[] => []);
  for (const box of boxes) {
    const codeKey = keysByBox.get(box) ?? buildSearchKey(box.code);
    keysByBox.set(box, codeKey);
    const rank = MATCHERS.findIndex((isMatch) => isMatch(codeKey, queryKey));
    boxesByRank[rank]?.push(box);
  }
  return boxesByRank.flat();
}

function buildSearchKey(text: string): SearchKey {
  const tokens = foldText(text).match(/\d+|[^\d\s\u2010-\u2015-]+/g) ?? [];
  const shortTokens = tokens.map((token) => token.replace(/^0+(?=\d)/, ''));
  return { compact: tokens.join(''), short: shortTokens.join(''), tokens: shortTokens.join(' ') };
}
