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
  // Deadlines repeat, so sorting each deadline's items separately takes far fewer comparisons.
  const entriesByDeadline = new Map<CalendarDate, { item: ReturnItem; createdTime: number }[]>();
  for (const item of items) {
    const entries = entriesByDeadline.get(item.deadline) ?? [];
    entries.push({ item, createdTime: Date.parse(item.createdAt) });
    entriesByDeadline.set(item.deadline, entries);
  }
  return Array.from(entriesByDeadline)
    .sort((first, second) => compareStrings(first[0], second[0]))
    .flatMap(([, entries]) =>
      entries.sort((first, second) => first.createdTime - second.createdTime),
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
