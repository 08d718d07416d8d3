import { memoize } from './memoize';
import { formatMoney, getFractionDigits, MAX_PRICE } from './money';
import type { ParseResult } from './parseResult';

const MAX_INPUT_LENGTH = 40;
/** A currency code or symbol before or after the number, such as `USD`, `CA$`, `€` or `kr.`. */
const CURRENCY_MARK = '(?:[A-Za-z]{2,3}\\.?|[A-Z]{0,2}[$¢-¥₠-₿￥円元]|R|zł|Kč)';
const PRICE_PATTERN = new RegExp(
  `^(${CURRENCY_MARK})?\\s*([.,]?\\d[\\d.,]*)\\s*(${CURRENCY_MARK})?$`,
);
const SPACE_GROUP_SEPARATOR_PATTERN = /(\d)[\s'’](?=\d{3}(?!\d))/g;
/** Groups of three digits, or Indian groups of two before the last three. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
/** The first code point of the Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xff10];

const getDecimalSeparator = memoize((locale: string) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

function toAsciiNumber(text: string): string {
  return Array.from(text.replace('٫', '.').replaceAll('٬', ','), (character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  }).join('');
}

/** Accepts the code, the English or local symbol, and a symbol after the country, as in `US$`. */
function isMarkOf(mark: string, currency: string, locale: string): boolean {
  const symbol = mark.toUpperCase().replace(new RegExp(`^${currency.slice(0, 2)}(?=\\W)|\\.$`), '');
  return [currency, formatMoney(0, currency, 'en-US'), formatMoney(0, currency, locale)].some(
    (text) => text.toUpperCase().includes(symbol),
  );
}

/** Formats `price` as the user would type it: no symbol and no grouping. */
export function formatPriceInput(price: number | null, currency: string, locale: string): string {
  if (price === null) return '';
  return price.toFixed(getFractionDigits(currency)).replace('.', getDecimalSeparator(locale));
}

/**
 * Reads a typed or pasted price; empty text is no price. Either separator is accepted as the
 * decimal separator, and `locale` decides only where the digits allow both readings ("1,299").
 */
export function parsePriceInput(
  text: string,
  currency: string,
  locale: string,
): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };
  const formatError = { error: `Enter a price like ${formatPriceInput(1299.5, currency, locale)}` };
  if (trimmedText.length > MAX_INPUT_LENGTH) return formatError;

  const compactText = toAsciiNumber(trimmedText).replace(SPACE_GROUP_SEPARATOR_PATTERN, '$1');
  const [, prefix, number, suffix] = PRICE_PATTERN.exec(compactText) ?? [];
  if (number === undefined) return formatError;
  const foreignMark = [prefix, suffix].find((mark) => mark && !isMarkOf(mark, currency, locale));
  if (foreignMark)
    return { error: `Remove “${foreignMark}”, or change the currency from ${currency}` };

  const separators = number.match(/[.,]/g) ?? [];
  const isGroupedInteger = GROUPED_INTEGER_PATTERN.test(number);
  const mayBeDecimal = separators.length === 1 && separators[0] === getDecimalSeparator(locale);
  const hasFraction = separators.length > 0 && (!isGroupedInteger || mayBeDecimal);
  const decimalIndex = hasFraction ? number.search(/[.,]\d*$/) : number.length;
  const integerPart = number.slice(0, decimalIndex);
  const fractionPart = number.slice(decimalIndex + 1);

  const isIntegerPartValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER_PATTERN.test(integerPart);
  if (!isIntegerPartValid || (hasFraction && integerPart.includes(number.charAt(decimalIndex)))) {
    return formatError;
  }
  const fractionDigits = getFractionDigits(currency);
  if (isGroupedInteger && hasFraction && fractionDigits < 3) {
    const groupedReading = integerPart + fractionPart;
    const separatorName = separators[0] === ',' ? 'comma' : 'dot';
    return { error: `Did you mean ${groupedReading}? Type it without the ${separatorName}.` };
  }
  if (/[1-9]/.test(fractionPart.slice(fractionDigits))) {
    const limit = fractionDigits === 0 ? 'no decimals' : `at most ${fractionDigits} decimals`;
    return { error: `${currency} prices have ${limit}` };
  }

  const price = Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
  return price > MAX_PRICE ? { error: 'That price is too large' } : { value: price };
}
