import { code as findCurrency } from 'currency-codes';

import { memoize } from './memoize';

export const MAX_PRICE = 999_999_999;

/** Returns the ISO 4217 minor-unit exponent: 0 for JPY, 2 for USD, 3 for KWD. */
export const getFractionDigits = memoize((currency: string) => findCurrency(currency)?.digits ?? 2);

export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** getFractionDigits(currency));
}

export function fromMinorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getFractionDigits(currency);
}

const getCurrencyFormat = memoize(
  (locale: string, currency: string, fractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
);

/** Formats `amount` with the currency's fraction digits; zero has none ("$0"). */
export function formatMoney(amount: number, currency: string, locale: string): string {
  const fractionDigits = amount === 0 ? 0 : getFractionDigits(currency);
  return getCurrencyFormat(locale, currency, fractionDigits).format(amount);
}
