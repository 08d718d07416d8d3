import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '@/lib/calendarDate';

import { getMonthNumber, MONTH_NAME_SOURCE } from './monthNames';

export interface PrintedDate {
  date: CalendarDate;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

interface ReadingContext {
  region: string;
  today: CalendarDate;
}

interface DateFormat {
  pattern: RegExp;
  parse(match: RegExpExecArray, context: ReadingContext): CalendarDate | null;
}

const MIN_YEAR = 2000;

// The region decides, not the language: stores in the US print the month first for es-US too.
const MONTH_FIRST_REGIONS = new Set(['US', 'PR', 'GU', 'VI', 'PH', 'CA', 'CN', 'JP', 'KR', 'TW']);

const JOINED_TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const FIELD_END = String.raw`(?:(?!\d)|(?=\d?\d:\d\d))`;
// In order: two digits joined to a time, four digits, two digits that start no longer number.
const YEAR = String.raw`(\d\d(?=${JOINED_TIME})|20\d\d${FIELD_END}|\d\d(?![:.,'’]?\d))`;
const SEPARATOR = ' ?([-/.,]) ?';
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const MONTH_NAME = `(${MONTH_NAME_SOURCE})`;
const NAME_SEPARATOR = "[-/.,'’ ]{0,3}";
/** A sentence can wrap inside a date, so a four-digit year may be on the next line. */
const YEAR_SEPARATOR = String.raw`${NAME_SEPARATOR}(?:de |\n(?=20\d\d(?![\d.,/-]\d)))?`;

const YEAR_FIRST_DATE = new RegExp(
  String.raw`(?<!\d)(20\d\d)${SEPARATOR}(\d\d?)${SEPARATOR}(\d\d?)${FIELD_END}`,
  'g',
);
const YEAR_LAST_DATE = new RegExp(
  String.raw`(?<!\d|\d[.,])(\d\d?)${SEPARATOR}(\d\d?)${SEPARATOR}${YEAR}`,
  'g',
);
const DAY_THEN_MONTH_NAME = new RegExp(
  String.raw`(?<!\d|\d[:.,])${DAY}${NAME_SEPARATOR}(?:of |de )?${MONTH_NAME}${YEAR_SEPARATOR}${YEAR}(?!,? 20\d\d\b)`,
  'g',
);
const MONTH_NAME_THEN_DAY = new RegExp(
  String.raw`(?<![a-z])${MONTH_NAME}${NAME_SEPARATOR}\n?${DAY}(?!\d)${YEAR_SEPARATOR}${YEAR}`,
  'g',
);
const YEAR_THEN_MONTH_NAME = new RegExp(
  String.raw`(?<!\d)(20\d\d)[-/]${MONTH_NAME}[-/](\d\d?)${FIELD_END}`,
  'g',
);

const DIGIT = /\d/;
const DASH_OR_SLASH = /[-/]/;
const LETTER = /[a-z]/;
const LEADING_TIME = new RegExp(`^${JOINED_TIME}`);

function toCalendarDate(yearText: string, month: number, day: number): CalendarDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? MIN_YEAR : 0);
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((field) => String(field).padStart(2, '0')).join('-');
}

/** Returns whether the numeric `match` has the form of a reference number, version or amount. */
function isOtherNumber(match: RegExpExecArray): boolean {
  const { input, index } = match;
  const [text, firstField = '', separator = '', , secondSeparator = '', lastField = ''] = match;
  const hasFullYear = firstField.length === 4 || lastField.length === 4;

  // Recognition turns a period into a comma, but "1,12.26" is more likely an amount.
  const separators = separator + secondSeparator;
  if (separators.includes(',')) return !hasFullYear || DASH_OR_SLASH.test(separators);
  if (separator !== secondSeparator) return true;

  const previousCharacter = input.charAt(index - 1);
  if (previousCharacter === separator && DIGIT.test(input.charAt(index - 2))) return true;

  const endIndex = index + text.length;
  const continuation = input.slice(endIndex + 1, endIndex + 6);
  if (input.charAt(endIndex) === separator && DIGIT.test(continuation.charAt(0))) {
    return !LEADING_TIME.test(continuation);
  }
  return !hasFullYear && separator !== '/' && LETTER.test(previousCharacter);
}

function parseYearLastDate(match: RegExpExecArray, context: ReadingContext): CalendarDate | null {
  if (isOtherNumber(match)) return null;
  const [, first = '', , second = '', , last = ''] = match;
  const monthFirstDate = toCalendarDate(last, Number(first), Number(second));
  const dayFirstDate = toCalendarDate(last, Number(second), Number(first));
  if (context.region === 'CA' && monthFirstDate === null && last.length === 2) {
    // Canadian tills also print YY/MM/DD, so the most recent past reading wins.
    const yearFirstDate = toCalendarDate(first, Number(second), Number(last));
    const pastDates = [dayFirstDate, yearFirstDate].filter(
      (date) => date !== null && date <= context.today,
    );
    return pastDates.sort().at(-1) ?? null;
  }
  return MONTH_FIRST_REGIONS.has(context.region)
    ? (monthFirstDate ?? dayFirstDate)
    : (dayFirstDate ?? monthFirstDate);
}

const DATE_FORMATS: readonly DateFormat[] = [
  {
    pattern: YEAR_FIRST_DATE,
    parse(match) {
      const [, year = '', , month, , day] = match;
      return isOtherNumber(match) ? null : toCalendarDate(year, Number(month), Number(day));
    },
  },
  { pattern: YEAR_LAST_DATE, parse: parseYearLastDate },
  {
    pattern: DAY_THEN_MONTH_NAME,
    parse: ([, day, month = '', year = '']) =>
      toCalendarDate(year, getMonthNumber(month), Number(day)),
  },
  {
    pattern: MONTH_NAME_THEN_DAY,
    parse: ([, month = '', day, year = '']) =>
      toCalendarDate(year, getMonthNumber(month), Number(day)),
  },
  {
    pattern: YEAR_THEN_MONTH_NAME,
    parse: ([, year = '', month = '', day]) =>
      toCalendarDate(year, getMonthNumber(month), Number(day)),
  },
];

function findDatesInFormat(
  text: string,
  format: DateFormat,
  context: ReadingContext,
): PrintedDate[] {
  const printedDates: PrintedDate[] = [];
  const pattern = format.pattern;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const date = format.parse(match, context);
    // A rejected match can hold the start of a date: "19- 18/01" in "reg 19- 18/01/2026".
    if (date === null) pattern.lastIndex = match.index + 1;
    else printedDates.push({ date, startIndex: match.index, endIndex: pattern.lastIndex });
  }
  return printedDates;
}

/** Returns the dates from 2000 to 2099 in normalized `text`, in order and without overlaps. */
export function findPrintedDates(text: string, context: ReadingContext): PrintedDate[] {
  const matches = DATE_FORMATS.flatMap((format) => findDatesInFormat(text, format, context));
  matches.sort((first, second) => first.startIndex - second.startIndex);

  const printedDates: PrintedDate[] = [];
  for (const match of matches) {
    if (match.startIndex >= (printedDates.at(-1)?.endIndex ?? 0)) printedDates.push(match);
  }
  return printedDates;
}
