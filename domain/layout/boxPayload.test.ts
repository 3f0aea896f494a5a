import fc from 'fast-check';

import { FARM_ID } from '@/test/helpers/builders';

import { buildBoxPayload, parseBoxPayload } from './boxPayload';

const QR_TOKEN = 'ABCDEFGH23456723';
const PAYLOAD = `crabbox:${FARM_ID}:${QR_TOKEN}`;

it('reads the payload that it builds', () => {
  expect(parseBoxPayload(buildBoxPayload(FARM_ID, QR_TOKEN))).toEqual({
    farmId: FARM_ID,
    qrToken: QR_TOKEN,
  });
});

it.each([
  '',
  'https://example.com',
  'crabbox::',
  `crabbox:${FARM_ID}`,
  `${PAYLOAD}:extra`,
  `see ${PAYLOAD}`,
  `${PAYLOAD}\n${PAYLOAD}`,
])('refuses %j', (text) => {
  expect(parseBoxPayload(text)).toBeUndefined();
});

it('accepts a damaged payload only if it is still a whole label', () => {
  const damage = [
    fc.nat(PAYLOAD.length),
    fc.nat(3),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ] as const;
  const property = fc.property(...damage, (index, deletedCount, inserted) => {
    const text = PAYLOAD.slice(0, index) + inserted + PAYLOAD.slice(index + deletedCount);
    const parsed = parseBoxPayload(text);
    if (!parsed) return;

    expect(buildBoxPayload(parsed.farmId, parsed.qrToken).toLowerCase()).toBe(
      text.trim().toLowerCase(),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 5000 });
});
