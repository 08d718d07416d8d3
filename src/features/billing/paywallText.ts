import { createUrgencyClassifier } from '@/features/returns/deadline';
import { FREE_OPEN_ITEM_LIMIT } from '@/features/returns/freeLimit';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { CalendarDate } from '@/lib/calendarDate';

export type PaywallReason = 'limit' | 'exports' | 'reminderDays' | 'upgrade';

export const PAYWALL_TEXT: Record<PaywallReason, { heading: string; explanation: string }> = {
  limit: {
    heading: 'Track every return',
    explanation: `Your ${FREE_OPEN_ITEM_LIMIT} free returns are in use.`,
  },
  exports: {
    heading: 'Take your list anywhere',
    explanation: 'As a PDF, spreadsheet or calendar.',
  },
  reminderDays: {
    heading: 'Get reminded your way',
    explanation: 'Choose the days your reminders arrive.',
  },
  upgrade: { heading: 'Get more from Keepby', explanation: 'Every return, on your own schedule.' },
};

/** Tells a user at the limit that missed returns take up free slots. Null when there are none. */
export function describeMissedSlots(
  items: readonly ReturnItem[],
  today: CalendarDate,
): string | null {
  const classifyDeadline = createUrgencyClassifier(today);
  const missedCount = items.filter(
    (item) => item.status === 'open' && classifyDeadline(item.deadline) === 'missed',
  ).length;
  if (missedCount === 0) return null;
  return missedCount === 1
    ? '1 missed return counts toward the limit. Mark it done to make room for free.'
    : `${missedCount} missed returns count toward the limit. Mark them done to make room for free.`;
}
