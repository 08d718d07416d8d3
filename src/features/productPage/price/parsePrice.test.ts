import { parsePrice } from './parsePrice';

describe('parsePrice', () => {
  it.each([
    ['$1,299.50', 1299.5],
    ['1.299,50 €', 1299.5],
    ['1\u202f299,50 zł', 1299.5],
    ["CHF 1'299.50", 1299.5],
    ['₹1,29,950', 129950],
    ['Rs.499', 499],
    ['$2.500', 2500],
    ['0.125', 0.125],
    ['$.60', 0.6],
    ['12€95', 12.95],
    ['$12. 95', 12.95],
    ['١٢٫٥٠', 12.5],
    ['-20% $16.00', 16],
    ['$10.00 $12.00', 10],
  ])('reads %s', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  it.each(['', 'Sold out', '25% off', '03.04.2026', '12.9912.99'])(
    'returns null for "%s"',
    (text) => {
      expect(parsePrice(text)).toBeNull();
    },
  );

  it('reads three decimals when allowsThreeDecimals is set', () => {
    expect(parsePrice('2.500', true)).toBe(2.5);
  });
});
