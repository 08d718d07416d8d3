import { getDeadline } from '@/features/returns/deadline';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { addCalendarDays } from '@/lib/calendarDate';

export const TODAY = '2027-01-10';

let itemCount = 0;

/** `daysLeft` sets `purchaseDate` relative to `TODAY`; `deadline` is always derived. */
export function createReturnItem({
  daysLeft = 10,
  ...overrides
}: Partial<ReturnItem> & { daysLeft?: number } = {}): ReturnItem {
  itemCount += 1;
  const windowDays = overrides.windowDays ?? Math.max(30, daysLeft);
  const purchaseDate = overrides.purchaseDate ?? addCalendarDays(TODAY, daysLeft - windowDays);
  return {
    id: `00000000-0000-4000-8000-${String(itemCount).padStart(12, '0')}`,
    url: null,
    title: `Item ${itemCount}`,
    storeId: 'sampleshop',
    storeName: 'Sample Shop',
    price: 20,
    currency: 'USD',
    imageUrl: null,
    status: 'open',
    doneAt: overrides.status === 'done' ? '2026-12-02T12:00:00.000Z' : null,
    receiptPhotoPath: null,
    notificationIds: [],
    createdAt: '2026-12-01T12:00:00.000Z',
    updatedAt: '2026-12-01T12:00:00.000Z',
    ...overrides,
    purchaseDate,
    windowDays,
    deadline: getDeadline(purchaseDate, windowDays),
  };
}

export function createReturnItems(
  count: number,
  overrides?: Parameters<typeof createReturnItem>[0],
) {
  return Array.from({ length: count }, () => createReturnItem(overrides));
}
