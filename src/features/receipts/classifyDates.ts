import type { CalendarDate } from '@/lib/calendarDate';

import {
  CARD_EXPIRY,
  DATE_FIELD_LABEL,
  DEADLINE_LABEL,
  OTHER_SUBJECT,
  OTHER_SUBJECT_HEADING,
  RANGE_CONNECTOR,
  TRAILING_DEADLINE_LABEL,
  TRAILING_PREPOSITION,
  TRAILING_PURCHASE_LABEL,
  TRAILING_RANGE_START,
} from './dateLabels';
import type { PrintedDate } from './findPrintedDates';

/**
 * - `timestamp`: beside a time of day.
 * - `plain`: nothing marks it as another date.
 * - `uncertain`: near text about another subject, which may or may not be its label.
 * - `excluded`: labelled as a deadline, a range or another event.
 */
export type DateKind = 'timestamp' | 'plain' | 'uncertain' | 'excluded';

export interface ClassifiedDate {
  date: CalendarDate;
  kind: DateKind;
}

/** The text on each side of a date, up to the adjacent date or `MAX_CONTEXT_LENGTH`. */
interface DateContext {
  before: string;
  after: string;
}

/** Bounds the work per date, which keeps the classification linear in the text length. */
const MAX_CONTEXT_LENGTH = 120;

const TIME_SOURCE = String.raw`(?<![\d:])(?:[01]?\d|2[0-3])(?: ?: ?[0-5]\d(?::\d\d)?(?: ?[ap]\.?m\b)?|[.h][0-5]\d ?(?:[ap]m|uhr)\b)`;
const TIME_OF_DAY = new RegExp(TIME_SOURCE);
const EVERY_TIME_OF_DAY = new RegExp(TIME_SOURCE, 'g');
const TIME_LINE = new RegExp(String.raw`^(?:time|zeit|uhrzeit)?[: ]*${TIME_SOURCE}(?: uhr)?$`);
/** Deadlines print these times; purchases almost never do. */
const END_OF_DAY_TIME = /11:59(?::\d\d)? ?p|23:59/;
const WORD = /[a-z]{3}/;
const WHITESPACE = /\s+/g;

function hasAdjacentTime({ before, after }: DateContext): boolean {
  const [linePrefix = '', previousLine = ''] = before.split('\n').reverse();
  const [lineSuffix = '', nextLine = ''] = after.split('\n');
  const timeText =
    [linePrefix, lineSuffix].find((text) => TIME_OF_DAY.test(text)) ??
    [nextLine, previousLine].find((line) => TIME_LINE.test(line));
  return timeText !== undefined && !END_OF_DAY_TIME.test(timeText);
}

/** Returns the nearest line above the date that has a word, skipping the cells of a table. */
function findHeading(before: string): string {
  const linesAbove = before.split('\n').slice(0, -1).reverse();
  return linesAbove.find((line) => WORD.test(line)) ?? '';
}

function isLabelHeading(heading: string): boolean {
  return DEADLINE_LABEL.test(heading) || OTHER_SUBJECT_HEADING.test(heading);
}

/** Returns the text before a date, without the values that are no part of its label. */
function getLabelText(before: string): string {
  const text = before.replace(CARD_EXPIRY, 'card');
  const lineStartIndex = text.lastIndexOf('\n') + 1;
  return text.slice(0, lineStartIndex) + text.slice(lineStartIndex).replace(EVERY_TIME_OF_DAY, '');
}

function classifyByLabel(context: DateContext, hasNextDate: boolean): DateKind {
  const labelText = getLabelText(context.before);
  const linePrefix = labelText.slice(labelText.lastIndexOf('\n') + 1);
  const unwrappedLabel = labelText.replace(WHITESPACE, ' ');
  const hasPurchaseLabel =
    TRAILING_PURCHASE_LABEL.test(unwrappedLabel) || DATE_FIELD_LABEL.test(labelText);

  const hasDirectLabel =
    DEADLINE_LABEL.test(linePrefix) ||
    TRAILING_DEADLINE_LABEL.test(unwrappedLabel) ||
    (OTHER_SUBJECT.test(linePrefix) && !hasPurchaseLabel);
  if (hasDirectLabel) return 'excluded';

  // A time or a purchase label outweighs the weaker evidence below.
  if (hasAdjacentTime(context)) return 'timestamp';
  if (hasPurchaseLabel) return 'plain';

  const heading = findHeading(labelText);
  const labelsNextDate = hasNextDate && TRAILING_DEADLINE_LABEL.test(context.after);
  const [lineSuffix = '', nextLine = ''] = labelsNextDate ? [] : context.after.split('\n');
  const hasIndirectLabel =
    TRAILING_PREPOSITION.test(unwrappedLabel) ||
    TRAILING_RANGE_START.test(unwrappedLabel) ||
    isLabelHeading(heading) ||
    DEADLINE_LABEL.test(lineSuffix);
  if (hasIndirectLabel) return 'excluded';

  // In a tilted photo, a label can sort below the date on its row.
  const mayHaveLabel = OTHER_SUBJECT.test(heading) || TRAILING_DEADLINE_LABEL.test(nextLine);
  return mayHaveLabel ? 'uncertain' : 'plain';
}

function isRange(text: string, start?: PrintedDate, end?: PrintedDate): boolean {
  if (!start || !end || start.date === end.date) return false;
  if (end.startIndex - start.endIndex > MAX_CONTEXT_LENGTH) return false;
  const connector = text.slice(start.endIndex, end.startIndex).replace(EVERY_TIME_OF_DAY, '');
  return RANGE_CONNECTOR.test(connector);
}

/** Classifies each of `printedDates`, which are in order, by its surroundings in `text`. */
export function classifyDates(
  text: string,
  printedDates: readonly PrintedDate[],
): ClassifiedDate[] {
  // A heading such as "Policy expires on" labels every row of the table below it.
  let isInExcludedTable = false;

  return printedDates.map((printedDate, index) => {
    const { date, startIndex, endIndex } = printedDate;
    const previousDate = printedDates[index - 1];
    const nextDate = printedDates[index + 1];
    const contextStart = Math.max(previousDate?.endIndex ?? 0, startIndex - MAX_CONTEXT_LENGTH);
    const contextEnd = Math.min(nextDate?.startIndex ?? text.length, endIndex + MAX_CONTEXT_LENGTH);
    const before = text.slice(contextStart, startIndex);
    const after = text.slice(endIndex, contextEnd);

    const kind = classifyByLabel({ before, after }, contextEnd === nextDate?.startIndex);
    if (WORD.test(before) || kind === 'timestamp') {
      isInExcludedTable = kind === 'excluded' && isLabelHeading(findHeading(before));
    }
    const isInRange =
      isRange(text, previousDate, printedDate) || isRange(text, printedDate, nextDate);
    return { date, kind: isInExcludedTable || isInRange ? 'excluded' : kind };
  });
}
