import type { CalendarDate } from '@/lib/calendarDate';

import { classifyDates, type DateKind } from './classifyDates';
import { findPrintedDates } from './findPrintedDates';
import { normalizeReceiptText } from './normalizeReceiptText';

const KINDS_BY_PREFERENCE: readonly DateKind[] = ['timestamp', 'plain', 'uncertain'];

const MISREAD_ZERO = /(?<=\d)o(?![a-z])|(?<![a-z])o(?=\d)/g;
const MISREAD_ONE = /(?<=\d)[il](?![a-z])|(?<![a-z])[il](?=\d)/g;
/** No day or month starts with 6, 8 or 9, which is how a slashed zero reads: "97/22/2026". */
const MISREAD_SLASHED_ZERO = /(?<![\d/])[689](?=\d\/\d\d\/20\d\d)|(?<=\d\d\/)[689](?=\d\/20\d\d)/g;
/** A timestamp whose periods are too faint to read: "20 05.2026 14:17". */
const UNPUNCTUATED_DATE = /(?<![\d.])(\d\d)[ .](\d\d)[ .](20\d\d)(?= \d\d?:\d\d)/g;

function repairMisreadDates(text: string): string {
  return text
    .replace(MISREAD_ZERO, '0')
    .replace(MISREAD_ONE, '1')
    .replace(MISREAD_SLASHED_ZERO, '0')
    .replace(UNPUNCTUATED_DATE, '$1.$2.$3');
}

/** Returns the most recent date of the most preferred kind that is not after `today`. */
export function findPurchaseDate(
  rawText: string,
  today: CalendarDate,
  region: string,
): CalendarDate | null {
  const text = repairMisreadDates(normalizeReceiptText(rawText));
  const pastDates = classifyDates(text, findPrintedDates(text, { region, today })).filter(
    ({ date }) => date <= today,
  );
  for (const preferredKind of KINDS_BY_PREFERENCE) {
    const dates = pastDates.filter(({ kind }) => kind === preferredKind).map(({ date }) => date);
    if (dates.length > 0) return dates.reduce((latest, date) => (date > latest ? date : latest));
  }
  return null;
}
