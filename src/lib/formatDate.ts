import type { CalendarDate } from './calendarDate';
import { memoize } from './memoize';

const DATE_STYLES = {
  /** Jan 12 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Tue, Jan 12 */
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** January 12, 2027 */
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const getDateFormat = memoize(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

export function formatDate(date: CalendarDate, locale: string, style: DateStyle): string {
  return getDateFormat(locale, style).format(Date.parse(`${date}T12:00:00Z`));
}

/** Formats `date` with its weekday, or with its year when that differs from the year of `today`. */
export function formatNearbyDate(date: CalendarDate, today: CalendarDate, locale: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, locale, isSameYear ? 'weekday' : 'shortWithYear');
}

/** Formats a whole hour: "9:00 AM" in en-US, "9:00" in en-GB. */
export const formatHour = memoize((hour: number, locale: string) =>
  new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }).format(
    Date.UTC(2000, 0, 1, hour),
  ),
);
