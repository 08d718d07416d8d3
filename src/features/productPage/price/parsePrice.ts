const MAX_TEXT_LENGTH = 200;

/** Digits with their separators. A space belongs to a number only before three digits. */
const NUMBER = String.raw`(?:\d{1,3}(?:[ '’]\d{3}(?!\d))+|\d+)(?:[.,]\d+|[.,] \d\d(?![\d.,%]))*|[.,]\d+(?:[.,]\d+)*`;
const NUMBER_PATTERN = new RegExp(`(${NUMBER})(?:€ ?(\\d\\d)(?![\\d.,]| ?[%€]))?( ?%)?`, 'g');
const GROUPED_INTEGER_PATTERN = /^(?:\d*|\d{1,3}(?:[.,]\d{2,3})*[.,]\d{3})$/;

export interface NumberMatch {
  /** Null when the separators form no valid number, as in a date. */
  amount: number | null;
  startIndex: number;
  endIndex: number;
}

/** Replaces the spaces and digits of other scripts by ASCII ones, keeping every index. */
function normalizeDigits(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬，]/g, ',');
}

function toAmount(numberText: string, allowsThreeDecimals: boolean): number | null {
  const digits = numberText.replace(/[ '’]/g, '');
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (separatorIndex < 0) return Number(digits);

  const integer = digits.slice(0, separatorIndex);
  const fraction = digits.slice(separatorIndex + 1);
  const isRepeated = integer.includes(digits.charAt(separatorIndex));
  const isGroupSeparator =
    isRepeated || (!allowsThreeDecimals && fraction.length === 3 && /^[1-9]\d{0,2}$/.test(integer));
  if (!GROUPED_INTEGER_PATTERN.test(isGroupSeparator ? digits : integer)) return null;
  return isGroupSeparator
    ? Number(digits.replace(/[.,]/g, ''))
    : Number(`${integer.replace(/[.,]/g, '')}.${fraction}`);
}

/**
 * Returns the numbers in `text` other than percentages. One separator before three digits is a
 * group separator, unless `allowsThreeDecimals` is set.
 */
export function findNumbers(text: string, allowsThreeDecimals: boolean = false): NumberMatch[] {
  // The full stop of an abbreviation ("Rs.499") is no decimal separator.
  const normalizedText = normalizeDigits(text.slice(0, MAX_TEXT_LENGTH)).replace(
    /(\p{L})\./gu,
    '$1 ',
  );
  return [...normalizedText.matchAll(NUMBER_PATTERN)]
    .filter(([, , , percentSign]) => percentSign === undefined)
    .map(({ 1: numberText = '', 2: cents, index }) => ({
      // "35€99" is 35.99.
      amount: toAmount(
        cents && !/[.,]\d\d$/.test(numberText) ? `${numberText},${cents}` : numberText,
        allowsThreeDecimals,
      ),
      startIndex: index,
      endIndex: index + numberText.length,
    }));
}

/** Returns the first amount in a price text such as "1.299,00 €", in any locale's notation. */
export function parsePrice(text: string, allowsThreeDecimals: boolean = false): number | null {
  return findNumbers(text, allowsThreeDecimals)[0]?.amount ?? null;
}
