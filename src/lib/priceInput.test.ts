import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/helpers/arbitraries';
import { formatPriceInput, parsePriceInput } from './priceInput';

test.each([
  ['12', 'en-US', 12],
  ['0', 'en-US', 0],
  ['.99', 'en-US', 0.99],
  ['12.', 'en-US', 12],
  ['12,50', 'en-US', 12.5],
  ['1,299', 'en-US', 1299],
  ['1,299.00', 'en-US', 1299],
  ['1.299,00', 'en-US', 1299],
  [' $12.50 ', 'en-US', 12.5],
  ['US$ 12.50', 'en-US', 12.5],
  ['12.50 USD', 'en-US', 12.5],
  ['1.299', 'de-DE', 1299],
  ['1.299,00 $', 'de-DE', 1299],
  ['12.50', 'de-DE', 12.5],
  ['1\u202f299,5', 'fr-FR', 1299.5],
  ['1’299.50', 'de-CH', 1299.5],
  ['1,29,999', 'en-IN', 129999],
  ['١٢٫٥', 'ar-EG', 12.5],
  ['', 'en-US', null],
])('reads %j in %s', (text, locale, expected) => {
  expect(parsePriceInput(text, 'USD', locale)).toEqual({ value: expected });
});

test.each([
  ['1.299', 'en-US'],
  ['1,299', 'de-DE'],
])('asks about the ambiguous %j in %s', (text, locale) => {
  expect(parsePriceInput(text, 'USD', locale).error).toMatch(/^Did you mean 1299\?/);
});

test.each([
  'abc',
  '-5',
  '1.2.3',
  '1,2,3.00',
  '1,299,00',
  '12 50',
  '5k',
  '10-20',
  '1e3',
  '9'.repeat(50),
])('refuses %j', (text) => {
  expect(parsePriceInput(text, 'USD', 'en-US').error).toBe('Enter a price like 1299.50');
});

test.each([
  ['12.5', 'JPY', 'JPY prices have no decimals'],
  ['0.125', 'USD', 'USD prices have at most 2 decimals'],
  ['1000000000', 'USD', 'That price is too large'],
])('names the limit that %j %s exceeds', (text, currency, expected) => {
  expect(parsePriceInput(text, currency, 'en-US').error).toBe(expected);
});

test.each([
  ['€120', 'EUR', 'en-US'],
  ['$120', 'CAD', 'en-US'],
  ['120 kr.', 'SEK', 'sv-SE'],
  ['usd 120', 'USD', 'de-DE'],
])('accepts %j as %s in %s', (text, currency, locale) => {
  expect(parsePriceInput(text, currency, locale)).toEqual({ value: 120 });
});

test.each(['€120', '50¢', '120 CAD', 'CA$120'])('refuses %j as USD', (text) => {
  expect(parsePriceInput(text, 'USD', 'en-US').error).toMatch(/change the currency from USD$/);
});

test('reads three decimals for KWD', () => {
  expect(parsePriceInput('1.299', 'KWD', 'en-US')).toEqual({ value: 1.299 });
});

test('reads back every price that it formats', () => {
  const currencies = fc.constantFrom(
    ['USD', 100] as const,
    ['JPY', 1] as const,
    ['KWD', 1000] as const,
  );
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG');
  fc.assert(
    fc.property(
      fc.nat(99_999_999),
      currencies,
      locales,
      (minorUnits, [currency, divisor], locale) => {
        const text = formatPriceInput(minorUnits / divisor, currency, locale);
        expect(parsePriceInput(text, currency, locale)).toEqual({ value: minorUnits / divisor });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
