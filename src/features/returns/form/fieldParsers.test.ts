import { parsePurchaseDate, parseTitle, parseWindowDays } from './fieldParsers';

test('parseTitle counts an emoji as one character', () => {
  expect(parseTitle('🎁'.repeat(200)).error).toBeUndefined();
});

test('parseTitle refuses 201 characters', () => {
  expect(parseTitle('a'.repeat(201)).error).toBe('Use 200 characters or fewer');
});

test('parsePurchaseDate refuses a future date', () => {
  expect(parsePurchaseDate('2027-01-11', '2027-01-10').error).toMatch(/future/);
});

test.each([
  ['1', 1],
  [' 365 ', 365],
  ['45 days', 45],
  ['0', undefined],
  ['366', undefined],
  ['1.5', undefined],
  ['', undefined],
])('parseWindowDays(%j) returns %s', (text, expected) => {
  expect(parseWindowDays(text).value).toBe(expected);
});
