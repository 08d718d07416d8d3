import type { CalendarDate } from '@/lib/calendarDate';

const REMINDER_ID_PATTERN = /^return:([^:]+):/;

export function getReminderId(itemId: string, date: CalendarDate): string {
  return `return:${itemId}:${date}`;
}

export function getMergedReminderId(date: CalendarDate): string {
  return `merged:${date}`;
}

export function getSummaryId(date: CalendarDate): string {
  return `summary:${date}`;
}

/** Returns null for a summary or a merged reminder. */
export function getNotificationItemId(notificationId: string): string | null {
  return REMINDER_ID_PATTERN.exec(notificationId)?.[1] ?? null;
}
