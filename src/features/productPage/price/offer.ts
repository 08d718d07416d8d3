import { fromMinorUnits, getFractionDigits, MAX_PRICE, toMinorUnits } from '@/lib/money';

import { findCurrencyMark, type Market, parseCurrency } from './currency';
import { findNumbers, parsePrice } from './parsePrice';

export interface Offer {
  price: number;
  currency: string | null;
}

/** Shops in these currencies never group digits with a full stop, so "19.990" is 19.99. */
const DECIMAL_POINT_CURRENCIES = ['USD', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF', 'INR', 'SGD'];

function hasThreeDecimals(text: string, currency: string | null): boolean {
  return currency !== null && text.includes('.') && getFractionDigits(currency) === 3;
}

/** Rounds to the currency's minor unit. Shops write 0 for "no price", so it yields null. */
function buildOffer(amount: number | null, currency: string | null): Offer | null {
  if (amount === null) return null;
  const price =
    currency === null ? amount : fromMinorUnits(toMinorUnits(amount, currency), currency);
  return price > 0 && price <= MAX_PRICE ? { price, currency } : null;
}

export interface PriceText extends Offer {
  /** The text around the amount, without the currency. */
  label: string;
}

/** Reads the first amount of `text`, provided that a currency is written beside it. */
export function parsePriceText(text: string, market: Market): PriceText | null {
  const [number] = findNumbers(text);
  if (!number) return null;
  const textBefore = text.slice(0, number.startIndex);
  const textAfter = text.slice(number.endIndex);
  const mark = findCurrencyMark(textBefore, textAfter, market);
  if (!mark) return null;

  const offer = buildOffer(parsePrice(text, hasThreeDecimals(text, mark.currency)), mark.currency);
  return offer && { ...offer, label: `${textBefore} ${textAfter}`.replace(mark.text, '').trim() };
}

/** Builds an offer from the price and currency fields of structured data. */
export function parseOffer(price: unknown, currencyField: unknown, market: Market): Offer | null {
  const currency = typeof currencyField === 'string' ? parseCurrency(currencyField) : null;
  if (typeof price === 'number') return buildOffer(price, currency);
  if (typeof price !== 'string' || /^\s*-|\de[+-]?\d/i.test(price)) return null;

  const text = price.trim();
  const priceText = currency === null ? parsePriceText(text, market) : null;
  if (priceText) return { price: priceText.price, currency: priceText.currency };
  const hasDecimalPoint = text.includes('.') && DECIMAL_POINT_CURRENCIES.includes(currency ?? '');
  return buildOffer(
    parsePrice(text, hasDecimalPoint || hasThreeDecimals(text, currency)),
    currency,
  );
}
