import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A `YYYY-MM-DD` calendar day with no time zone. String order equals date order. */
export type CalendarDate = string;

/** Noon exists on every day; some daylight-saving changes skip midnight. */
function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(toLocalNoon(date), dayCount), { representation: 'date' });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}
