import type { CalendarDate } from './calendarDate';
import { memoize } from './memoize';

// Hermes caches the UTC offset of `Date` for the process lifetime, so every conversion between
// an instant and a local date goes through Intl with an explicit time zone.
const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the wall-clock time in `timeZone`, to the minute, encoded as a UTC timestamp. */
function getWallClockTime(timestamp: number, timeZone: string): number {
  const text = getWallClockFormat(timeZone).format(timestamp);
  const [month = NaN, day, year = NaN, hour, minute] = text.split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function getZonedDate(instant: Date, timeZone: string): CalendarDate {
  return new Date(getWallClockTime(instant.getTime(), timeZone)).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in `timeZone` show `hour`:00 on `date`. */
export function getZonedInstant(date: CalendarDate, hour: number, timeZone: string): Date {
  const wallClockTime = Date.parse(`${date}T00:00:00Z`) + hour * 3_600_000;
  const getOffset = (timestamp: number): number =>
    getWallClockTime(timestamp, timeZone) - timestamp;
  // The first estimate can lie on the other side of an offset change; the second cannot.
  const estimate = wallClockTime - getOffset(wallClockTime);
  return new Date(wallClockTime - getOffset(estimate));
}
