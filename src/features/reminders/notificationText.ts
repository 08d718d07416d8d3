import { URGENT_DAY_COUNT } from '@/features/returns/deadline';
import {
  describeDaysLeft,
  formatStoreAndPrice,
  shortenTitle,
} from '@/features/returns/describeReturn';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { formatDate } from '@/lib/formatDate';
import { formatCount } from '@/lib/text';

const MAX_LISTED_ITEM_COUNT = 3;

export const OPEN_APP_REQUEST = 'Open Keepby to keep your reminders coming.';

export interface NotificationText {
  title: string;
  body: string;
}

function describeItem(item: ReturnItem, locale: string): string {
  const deadlineText = `Return by ${formatDate(item.deadline, locale, 'weekday')}`;
  return [formatStoreAndPrice(item, locale), deadlineText].filter(Boolean).join(' · ');
}

function listItems(items: readonly ReturnItem[], locale: string): string {
  const lines = items
    .slice(0, MAX_LISTED_ITEM_COUNT)
    .map((item) => `${shortenTitle(item.title)} · ${describeItem(item, locale)}`);
  const omittedCount = items.length - lines.length;
  return [...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n');
}

export function buildReminderText(
  item: ReturnItem,
  daysLeft: number,
  locale: string,
): NotificationText {
  return {
    title: `${describeDaysLeft(daysLeft)} to return ${shortenTitle(item.title)}`,
    body: describeItem(item, locale),
  };
}

export function buildMergedReminderText(
  items: readonly ReturnItem[],
  locale: string,
): NotificationText {
  return { title: `${items.length} return deadlines coming up`, body: listItems(items, locale) };
}

export function buildSummaryText(items: readonly ReturnItem[], locale: string): NotificationText {
  return {
    title: `${formatCount(items.length, 'return')} due within ${URGENT_DAY_COUNT} days`,
    body: listItems(items, locale),
  };
}
