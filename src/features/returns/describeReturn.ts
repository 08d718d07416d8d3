import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatNearbyDate } from '@/lib/formatDate';
import { formatMoney } from '@/lib/money';
import { formatCount, truncateText } from '@/lib/text';
import { getZonedDate } from '@/lib/timeZone';

const SHORT_TITLE_LENGTH = 48;

export function formatItemPrice(
  { price, currency }: Pick<ReturnItem, 'price' | 'currency'>,
  locale: string,
): string | null {
  return price === null ? null : formatMoney(price, currency, locale);
}

/** "Nike · $139.00", without the parts that the item lacks. */
export function formatStoreAndPrice(item: ReturnItem, locale: string): string {
  return [item.storeName, formatItemPrice(item, locale)].filter(Boolean).join(' · ');
}

/** For toasts, dialogs and notifications, where the words after the title must stay visible. */
export function shortenTitle(title: string): string {
  const shortTitle = truncateText(title, SHORT_TITLE_LENGTH);
  return shortTitle === title ? title : `${shortTitle.trimEnd()}…`;
}

/** Drops the scheme and `www.`, for display. */
export function shortenUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '');
}

export function formatDaysAgo(dayCount: number): string {
  return dayCount === 1 ? 'Yesterday' : `${dayCount} days ago`;
}

export function describeDaysLeft(daysLeft: number): string {
  if (daysLeft < 0) return `Missed ${formatDaysAgo(-daysLeft).toLowerCase()}`;
  return daysLeft === 0 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`;
}

export function describeDeadline(
  deadline: CalendarDate,
  today: CalendarDate,
  locale: string,
): string {
  if (deadline === today) return 'Return by today';
  return `${deadline < today ? 'Closed' : 'Return by'} ${formatNearbyDate(deadline, today, locale)}`;
}

export function getDoneDate(item: ReturnItem, timeZone: string): CalendarDate {
  return getZonedDate(new Date(item.doneAt ?? item.updatedAt), timeZone);
}
