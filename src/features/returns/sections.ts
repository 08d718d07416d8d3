import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { CalendarDate } from '@/lib/calendarDate';
import { compareStrings } from '@/lib/text';

import { createUrgencyClassifier, type Urgency } from './deadline';

export interface ReturnSection {
  group: Urgency | 'done';
  items: ReturnItem[];
}

/** Earliest deadline first; equal deadlines in order of creation. */
export function sortByDeadline(items: readonly ReturnItem[]): ReturnItem[] {
  return items
    .map((item) => ({
      item,
      deadlineTime: Date.parse(item.deadline),
      createdTime: Date.parse(item.createdAt),
    }))
    .sort(
      (first, second) =>
        first.deadlineTime - second.deadlineTime || first.createdTime - second.createdTime,
    )
    .map(({ item }) => item);
}

/** Returns the non-empty groups of open items, in the order Urgent, Later, Missed. */
export function buildOpenSections(
  items: readonly ReturnItem[],
  today: CalendarDate,
): ReturnSection[] {
  const classifyDeadline = createUrgencyClassifier(today);
  const groups: Record<Urgency, ReturnItem[]> = { urgent: [], later: [], missed: [] };
  for (const item of sortByDeadline(items.filter(({ status }) => status === 'open'))) {
    groups[classifyDeadline(item.deadline)].push(item);
  }
  // The sort is stable, so equal deadlines stay in order of creation.
  groups.missed.sort((first, second) => compareStrings(second.deadline, first.deadline));
  return (['urgent', 'later', 'missed'] as const)
    .map((group) => ({ group, items: groups[group] }))
    .filter((section) => section.items.length > 0);
}

/** Returns one section with the most recently completed item first, or none. */
export function buildDoneSections(items: readonly ReturnItem[]): ReturnSection[] {
  const doneItems = items
    .filter((item) => item.status === 'done')
    .map((item) => ({ item, doneTime: Date.parse(item.doneAt ?? item.updatedAt) }))
    .sort((first, second) => second.doneTime - first.doneTime)
    .map(({ item }) => item);
  return doneItems.length > 0 ? [{ group: 'done', items: doneItems }] : [];
}
