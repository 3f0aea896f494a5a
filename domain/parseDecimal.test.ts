import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

const FUZZ_OPTIONS = { seed: 1, numRuns: 5000 };

it.each([
  ['7.9', 7.9],
  ['7,9', 7.9],
  [' 7,9\u00a0', 7.9],
  ['0', 0],
  ['-0', 0],
  [',5', 0.5],
  ['8.', 8],
  ['+8', 8],
  ['−2', -2],
  ['007', 7],
])('reads %j as %d', (text, value) => {
  expect(parseDecimal(text, 2)).toEqual({ kind: 'value', value });
});

it.each(['7,9,1', '1.250,5', '7 9', '1e3', '0x10', '.', '-', 'Infinity', '10²', '8 ppt'])(
  'refuses %j',
  (text) => {
    expect(parseDecimal(text, 2)).toEqual({ kind: 'invalid' });
  },
);

it.each(['1,250', '1,000', '1.25'])('refuses %j in a field with one decimal place', (text) => {
  expect(parseDecimal(text, 1)).toEqual({ kind: 'tooManyDecimals' });
});

it('tells a blank field from zero', () => {
  expect(parseDecimal('  ', 2)).toEqual({ kind: 'blank' });
});

it('reads any number of thousandths exactly, with either separator', () => {
  const property = fc.property(
    fc.integer(),
    fc.constantFrom('.', ','),
    (thousandths, separator) => {
      const text = (thousandths / 1000).toFixed(3).replace('.', separator);

      expect(parseDecimal(text, 3)).toEqual({ kind: 'value', value: thousandths / 1000 });
    },
  );

  fc.assert(property, FUZZ_OPTIONS);
});

it('accepts no text whose digits differ from the value', () => {
  const unit = fc.constantFrom(...'0123456789.,-+ eEx٣\u0000');
  const property = fc.property(fc.string({ unit, maxLength: 9 }), (text) => {
    const parsed = parseDecimal(text, 3);
    if (parsed.kind !== 'value') return;
    const stripToDigits = (value: string) => value.replace(/[ .,+-]/g, '').replace(/^0+|0+$/g, '');

    expect(stripToDigits(String(parsed.value))).toBe(stripToDigits(text));
  });

  fc.assert(property, FUZZ_OPTIONS);
});
