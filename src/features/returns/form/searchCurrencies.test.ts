import { searchCurrencies } from './searchCurrencies';

test.each([
  ['', 'PLN'],
  ['sek', 'SEK'],
  ['japan', 'JPY'],
  ['dollar', 'USD'],
])('the first result for %j is %s', (query, expected) => {
  expect(searchCurrencies(query, ['PLN'])[0]!.code).toBe(expected);
});
