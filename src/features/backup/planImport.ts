import { countFreeSlots } from '@/features/returns/freeLimit';
import { buildOpenSections } from '@/features/returns/sections';
import { getReceiptFile } from '@/features/storage/filePaths';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { StoredData } from '@/features/storage/storageFormat';
import type { CalendarDate } from '@/lib/calendarDate';

export interface ImportPlan {
  /** The new and changed items to write. */
  items: ReturnItem[];
  addedCount: number;
  updatedCount: number;
  /** Items whose copy on this device is equal or newer. */
  unchangedCount: number;
  /** Open items that the free limit imports as done. */
  overLimitCount: number;
}

interface ImportInput {
  fileItems: readonly ReturnItem[];
  data: Pick<StoredData, 'items' | 'entitlement'>;
  /** The receipt files on this device, as `receiptPhotoPath` values. */
  receiptPaths: ReadonlySet<string>;
  now: Date;
  today: CalendarDate;
}

function isSameItem(first: ReturnItem, second: ReturnItem): boolean {
  return (Object.keys(first) as (keyof ReturnItem)[]).every((name) => first[name] === second[name]);
}

/** The newest `updatedAt` wins, and on a tie the file does. */
function isReplacedBy(currentItem: ReturnItem, fileItem: ReturnItem): boolean {
  const ageDifference = Date.parse(fileItem.updatedAt) - Date.parse(currentItem.updatedAt);
  if (ageDifference !== 0) return ageDifference > 0;
  // Only the free limit marks an item done without changing `updatedAt`, and it must not close one.
  return !(currentItem.status === 'open' && fileItem.status === 'done');
}

/** Merges by id, then applies the free limit. */
export function planImport({ fileItems, data, receiptPaths, now, today }: ImportInput): ImportPlan {
  const localItems = new Map(data.items.map((item) => [item.id, item]));
  const mergedItems = new Map(localItems);
  for (const fileItem of fileItems) {
    const currentItem = mergedItems.get(fileItem.id);
    if (currentItem && !isReplacedBy(currentItem, fileItem)) continue;
    const localItem = localItems.get(fileItem.id);
    const filePath = getReceiptFile(fileItem)?.path ?? '';
    mergedItems.set(fileItem.id, {
      ...fileItem,
      receiptPhotoPath:
        localItem?.receiptPhotoPath ?? (receiptPaths.has(filePath) ? filePath : null),
      notificationIds: localItem?.notificationIds ?? [],
    });
  }

  // Items that are open on this device keep their slots. The list's order (nearest unexpired
  // deadline first, missed last) decides which other items get the remaining ones.
  const wasOpen = (item: ReturnItem): boolean => localItems.get(item.id)?.status === 'open';
  const allItems = Array.from(mergedItems.values());
  const slotCount = countFreeSlots({
    items: allItems.filter(wasOpen),
    entitlement: data.entitlement,
  });
  const overLimitItems = buildOpenSections(
    allItems.filter((item) => !wasOpen(item)),
    today,
  )
    .flatMap((section) => section.items)
    .slice(slotCount);
  for (const item of overLimitItems) {
    // `updatedAt` stays, so that importing the same file after an upgrade reopens the item.
    const doneAt = localItems.get(item.id)?.doneAt ?? now.toISOString();
    mergedItems.set(item.id, { ...item, status: 'done', doneAt });
  }

  const items = Array.from(mergedItems.values()).filter((item) => {
    const localItem = localItems.get(item.id);
    return !localItem || !isSameItem(localItem, item);
  });
  const addedCount = mergedItems.size - localItems.size;
  return {
    items,
    addedCount,
    updatedCount: items.length - addedCount,
    unchangedCount: new Set(fileItems.map((item) => item.id)).size - items.length,
    overLimitCount: overLimitItems.length,
  };
}
