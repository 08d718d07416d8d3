import { getDaysLeft } from '@/features/returns/deadline';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';
import { memoize } from '@/lib/memoize';
import { getZonedDate, getZonedInstant } from '@/lib/timeZone';

export const REMINDER_HOUR = 9;

/**
 * The mornings of one time zone, indexed by days from today. A plan works on these indexes and
 * converts only the mornings that it keeps, because date arithmetic is slow on Hermes.
 */
export interface Mornings {
  today: CalendarDate;
  /** 0 when today's 9:00 is still ahead, else 1. */
  firstIndex: number;
  getIndex(date: CalendarDate): number;
  getDate(index: number): CalendarDate;
  getInstant(index: number): Date;
}

export function createMornings(now: Date, timeZone: string): Mornings {
  const today = getZonedDate(now, timeZone);
  const getDate = memoize((index: number) => addCalendarDays(today, index));
  const getInstant = memoize((index: number) =>
    getZonedInstant(getDate(index), REMINDER_HOUR, timeZone),
  );
  return {
    today,
    firstIndex: getInstant(0) > now ? 0 : 1,
    getIndex: memoize((date: CalendarDate) => getDaysLeft(date, today)),
    getDate,
    getInstant,
  };
}

/** Returns the indexes of the upcoming mornings on which the open `item` has a reminder. */
export function listReminderIndexes(
  item: ReturnItem,
  reminderDays: readonly number[],
  mornings: Mornings,
): number[] {
  const deadlineIndex = mornings.getIndex(item.deadline);
  const indexes = reminderDays.map((dayCount) => deadlineIndex - dayCount);
  const upcomingIndexes = indexes.filter((index) => index >= mornings.firstIndex);
  if (upcomingIndexes.length > 0 || deadlineIndex < mornings.firstIndex) return upcomingIndexes;

  const lastReminderTime = mornings.getInstant(Math.max(...indexes)).getTime();
  const wasEditedAfterLastReminder = Date.parse(item.updatedAt) >= lastReminderTime;
  return wasEditedAfterLastReminder ? [deadlineIndex] : [];
}
