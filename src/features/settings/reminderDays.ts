import {
  MAX_REMINDER_DAY,
  MAX_REMINDER_DAY_COUNT,
  reminderDaySchema,
} from '@/features/storage/settingsSchema';
import type { ParseResult } from '@/lib/parseResult';
import { formatList } from '@/lib/text';

/** Returns `days` with the typed day added, largest first. */
export function addReminderDay(days: readonly number[], text: string): ParseResult<number[]> {
  const day = reminderDaySchema.safeParse(/^\d+$/.test(text.trim()) ? Number(text) : NaN).data;
  if (day === undefined) return { error: `Enter a whole number from 1 to ${MAX_REMINDER_DAY}` };
  if (days.includes(day)) return { error: 'You already have that reminder' };
  if (days.length >= MAX_REMINDER_DAY_COUNT) {
    return { error: `You can have up to ${MAX_REMINDER_DAY_COUNT} reminders. Remove one first.` };
  }
  return { value: [...days, day].sort((first, second) => second - first) };
}

/** "7, 3 and 1 day before" */
export function describeReminderDays(days: readonly number[]): string {
  return `${formatList(days)} ${days.at(-1) === 1 ? 'day' : 'days'} before`;
}
