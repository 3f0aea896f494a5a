import { isPasswordTooLong, isPasswordTooShort, normalizeCode } from './credentials';

it.each([
  [' 123 456 ', '123456'],
  ['abcd-2345', 'ABCD2345'],
])('normalizes the code "%s" to %s', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

it.each([
  ['1234567', true],
  ['12345678', false],
  ['🦀🦀🦀🦀', true],
])('counts the minimum length of the password "%s" in characters', (password, expected) => {
  expect(isPasswordTooShort(password)).toBe(expected);
});

it.each([
  [24, false],
  [25, true],
])('counts the maximum length of %i three-byte characters in bytes', (count, expected) => {
  expect(isPasswordTooLong('ể'.repeat(count))).toBe(expected);
});
