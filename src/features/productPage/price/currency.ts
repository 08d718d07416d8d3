import { codes } from 'currency-codes';

/** ISO 4217 codes, without those for metals, testing and "no currency". */
const CURRENCY_CODES = new Set(
  codes().filter((code) => !code.startsWith('X') || ['XAF', 'XCD', 'XOF', 'XPF'].includes(code)),
);

/** The symbols of each currency, separated by spaces. */
const SYMBOLS_BY_CURRENCY: Record<string, string> = {
  AED: 'د.إ درهم',
  AUD: 'A$ AU$',
  BGN: 'лв',
  BRL: 'R$',
  CAD: 'C$ CA$ CAN$ CDN$',
  CHF: 'Fr SFr',
  CNY: 'RMB CN¥',
  CZK: 'Kč',
  EUR: '€ Euro',
  GBP: '£ ￡',
  HKD: 'HK$',
  HUF: 'Ft',
  IDR: 'Rp',
  ILS: '₪ NIS',
  INR: '₹',
  JPY: '円',
  KRW: '₩ 원',
  KWD: 'KD د.ك',
  KZT: '₸ тг',
  MXN: 'MX$',
  MYR: 'RM',
  NGN: '₦',
  NZD: 'NZ$',
  PEN: 'S/',
  PHP: '₱',
  PLN: 'zł',
  RON: 'lei',
  RUB: '₽ руб RUR',
  SAR: 'ر.س SR',
  SGD: 'S$ SG$',
  THB: '฿',
  TRY: '₺ TL',
  TWD: 'NT$ NTD',
  UAH: '₴ грн',
  USD: 'US$ U$S',
  VND: '₫ đ',
};

const CURRENCY_BY_SYMBOL = new Map(
  Object.entries(SYMBOLS_BY_CURRENCY).flatMap(([currency, symbols]) =>
    symbols.split(' ').map((symbol) => [symbol.toUpperCase(), currency] as const),
  ),
);

/** Symbols that several currencies share. `fallback` applies when the market is unknown. */
const SHARED_SYMBOLS = new Map<string, { fallback: string | null; currencies: string[] }>([
  [
    '$',
    {
      fallback: 'USD',
      currencies: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU'.split(' '),
    },
  ],
  ['¥', { fallback: 'JPY', currencies: ['JPY', 'CNY'] }],
  ['元', { fallback: null, currencies: ['CNY', 'TWD', 'HKD'] }],
  ['KR', { fallback: null, currencies: ['SEK', 'NOK', 'DKK', 'ISK'] }],
  ['RS', { fallback: null, currencies: ['INR', 'PKR', 'LKR', 'NPR'] }],
]);

/** What a page says about its market, for resolving a shared symbol. */
export interface Market {
  declaredCurrency: string | null;
  /** ISO 3166-1 alpha-2 candidates, most reliable first. */
  countries: readonly string[];
  /** An ISO 639-1 code, when the page declares one. */
  language: string | null;
}

const TOKEN = String.raw`[A-Z]{1,3} ?[$¥]|\$ ?[A-Z]{2,3}\b|U\$S|S/|[$€£￡¥￥元円원₪₹₩₸₦₱₽฿₺₴₫]|\p{L}\.\p{L}|\p{L}{1,4}`;
const LEADING_TOKEN_PATTERN = new RegExp(`^(?:[.,:][-–])?\\s*(${TOKEN})`, 'u');
const TRAILING_TOKEN_PATTERN = new RegExp(`(${TOKEN})\\.?\\s*$`, 'u');

function normalizeSymbol(symbol: string): string {
  return symbol
    .replace(/\s|\.$/g, '')
    .replace('￥', '¥')
    .toUpperCase();
}

/** Returns the ISO 4217 code for a code or an unambiguous symbol. */
export function parseCurrency(text: string): string | null {
  const symbol = normalizeSymbol(text);
  const code = symbol.replace('$', '');
  return CURRENCY_CODES.has(code) ? code : (CURRENCY_BY_SYMBOL.get(symbol) ?? null);
}

export interface CurrencyMark {
  /** The symbol or code as written. */
  text: string;
  /** Null when the symbol is shared and `market` does not resolve it. */
  currency: string | null;
}

function resolveToken(token: string | undefined, market: Market): CurrencyMark | null {
  // "All", "Top" and "Try" are words; only their upper-case forms are currency codes.
  if (!token || (CURRENCY_CODES.has(token.toUpperCase()) && !CURRENCY_CODES.has(token)))
    return null;
  const currency = parseCurrency(token);
  if (currency) return { text: token, currency };

  const symbol = normalizeSymbol(token);
  const sharedSymbol = SHARED_SYMBOLS.get(symbol.includes('$') ? '$' : symbol);
  if (!sharedSymbol) return null;
  const { currencies, fallback } = sharedSymbol;
  // The first two letters of an ISO 4217 code are its country's code.
  const [marketCurrency] = [
    ...currencies.filter((code) => code === market.declaredCurrency),
    ...market.countries.flatMap((country) => currencies.filter((code) => code.startsWith(country))),
  ];
  // On a Spanish page without a country, "$" can be any of several pesos.
  const isPesoSign = symbol === '$' && market.language === 'es';
  return { text: token, currency: marketCurrency ?? (isPesoSign ? null : fallback) };
}

/** Returns the currency written directly before or after an amount. A code overrides "$". */
export function findCurrencyMark(
  textBefore: string,
  textAfter: string,
  market: Market,
): CurrencyMark | null {
  const prefix = resolveToken(TRAILING_TOKEN_PATTERN.exec(textBefore.slice(-12))?.[1], market);
  const suffix = resolveToken(LEADING_TOKEN_PATTERN.exec(textAfter)?.[1], market);
  return suffix && CURRENCY_CODES.has(suffix.text) ? suffix : (prefix ?? suffix);
}
