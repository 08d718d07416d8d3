import { formatMoney } from './money';

test.each([
  [12345.67, 'USD', 'en-US', '$12,345.67'],
  [0, 'USD', 'en-US', '$0'],
  [4800, 'JPY', 'en-US', '¥4,800'],
  [1.5, 'KWD', 'en-US', 'KWD\u00a01.500'],
  [1299, 'EUR', 'de-DE', '1.299,00\u00a0€'],
])('formats %d %s in %s', (amount, currency, locale, expected) => {
  expect(formatMoney(amount, currency, locale)).toBe(expected);
});
