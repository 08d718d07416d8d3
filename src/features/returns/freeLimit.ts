import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { StoredData } from '@/features/storage/storageFormat';

export const FREE_OPEN_ITEM_LIMIT = 5;

type LimitInput = Pick<StoredData, 'items' | 'entitlement'>;

export class FreeLimitError extends Error {
  override name = 'FreeLimitError';

  constructor() {
    super(`open item count must not exceed ${FREE_OPEN_ITEM_LIMIT} without an entitlement`);
  }
}

/** Missed items are open, so they count. */
export function countOpenItems(items: readonly ReturnItem[]): number {
  return items.filter((item) => item.status === 'open').length;
}

/** Returns how many more items may be opened: `Infinity` with an entitlement. */
export function countFreeSlots({ items, entitlement }: LimitInput): number {
  return entitlement.isPro ? Infinity : Math.max(0, FREE_OPEN_ITEM_LIMIT - countOpenItems(items));
}

export function assertFreeSlot(data: LimitInput): void {
  if (countFreeSlots(data) === 0) throw new FreeLimitError();
}
