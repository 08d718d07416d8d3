import { URGENT_DAY_COUNT } from '@/features/returns/deadline';
import { sortByDeadline } from '@/features/returns/sections';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { Settings } from '@/features/storage/settingsSchema';
import type { CalendarDate } from '@/lib/calendarDate';

import { createMornings, listReminderIndexes, type Mornings } from './mornings';
import { getMergedReminderId, getReminderId, getSummaryId } from './notificationIds';
import {
  buildMergedReminderText,
  buildReminderText,
  buildSummaryText,
  type NotificationText,
  OPEN_APP_REQUEST,
} from './notificationText';

/** Notifee documents limits of 50 pending triggers on Android and 64 on iOS. */
export const MAX_PENDING_COUNT = 48;
/** Summaries of this many mornings take precedence over reminders. */
const RESERVED_SUMMARY_DAY_COUNT = 7;

export interface PlannedNotification extends NotificationText {
  id: string;
  date: Date;
  kind: 'reminder' | 'summary';
  localDate: CalendarDate;
  itemIds: string[];
}

interface PlanInput {
  items: readonly ReturnItem[];
  settings: Settings;
  now: Date;
  timeZone: string;
  locale?: string;
  capacity?: number;
}

/** One notification: the items that it covers on the morning at `index`. */
interface Slot {
  index: number;
  items: ReturnItem[];
}

/** Returns one slot per morning, earliest first. */
function groupByMorning(
  items: readonly ReturnItem[],
  listIndexes: (item: ReturnItem) => number[],
): Slot[] {
  const slots = new Map<number, Slot>();
  for (const item of items) {
    for (const index of listIndexes(item)) {
      const slot = slots.get(index);
      if (slot) slot.items.push(item);
      else slots.set(index, { index, items: [item] });
    }
  }
  return Array.from(slots.values()).sort((first, second) => first.index - second.index);
}

function listSummaryIndexes(item: ReturnItem, mornings: Mornings): number[] {
  const deadlineIndex = mornings.getIndex(item.deadline);
  const firstIndex = Math.max(mornings.firstIndex, deadlineIndex - URGENT_DAY_COUNT);
  const indexes = [];
  for (let index = firstIndex; index <= deadlineIndex; index += 1) indexes.push(index);
  return indexes;
}

/** Gives each item its own notification when they all fit; otherwise keeps the mornings merged. */
function splitWithinCapacity(slots: Slot[], capacity: number): Slot[] {
  const reminderCount = slots.reduce((count, slot) => count + slot.items.length, 0);
  if (reminderCount > capacity) return slots.slice(0, capacity);
  return slots.flatMap(({ index, items }) => items.map((item) => ({ index, items: [item] })));
}

function describeSlot(
  kind: PlannedNotification['kind'],
  { index, items }: Slot,
  mornings: Mornings,
  locale: string,
): PlannedNotification {
  const localDate = mornings.getDate(index);
  const schedule = {
    kind,
    localDate,
    date: mornings.getInstant(index),
    itemIds: items.map(({ id }) => id),
  };
  if (kind === 'summary') {
    return { ...schedule, id: getSummaryId(localDate), ...buildSummaryText(items, locale) };
  }
  const [item] = items;
  if (item && items.length === 1) {
    const daysLeft = mornings.getIndex(item.deadline) - index;
    return {
      ...schedule,
      id: getReminderId(item.id, localDate),
      ...buildReminderText(item, daysLeft, locale),
    };
  }
  return {
    ...schedule,
    id: getMergedReminderId(localDate),
    ...buildMergedReminderText(items, locale),
  };
}

/** Returns every notification that should be pending at `now`, earliest first. */
export function buildNotificationPlan({
  items,
  settings,
  now,
  timeZone,
  locale = 'en-US',
  capacity = MAX_PENDING_COUNT,
}: PlanInput): PlannedNotification[] {
  const mornings = createMornings(now, timeZone);
  const openItems = sortByDeadline(
    items.filter((item) => item.status === 'open' && item.deadline >= mornings.today),
  );
  const reminderSlots = settings.remindersEnabled
    ? groupByMorning(openItems, (item) =>
        listReminderIndexes(item, settings.reminderDays, mornings),
      )
    : [];
  const summarySlots = settings.dailySummaryEnabled
    ? groupByMorning(openItems, (item) => listSummaryIndexes(item, mornings))
    : [];

  const reservedEndIndex = mornings.firstIndex + RESERVED_SUMMARY_DAY_COUNT;
  const reservedCount = summarySlots.filter((slot) => slot.index < reservedEndIndex).length;
  const reminderCapacity = Math.max(0, capacity - reservedCount);
  const reminders = splitWithinCapacity(reminderSlots, reminderCapacity).map((slot) =>
    describeSlot('reminder', slot, mornings, locale),
  );
  const summaries = summarySlots
    .slice(0, capacity - reminders.length)
    .map((slot) => describeSlot('summary', slot, mornings, locale));

  const lastReminder = reminders.at(-1);
  if (lastReminder && reminderSlots.length > reminderCapacity) {
    lastReminder.body += `\n${OPEN_APP_REQUEST}`;
  }
  return [...summaries, ...reminders].sort(
    (first, second) => first.date.getTime() - second.date.getTime(),
  );
}
