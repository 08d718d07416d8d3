import type { ActionContext } from '@/features/storage/actionContext';
import { discardFile } from '@/features/storage/fileCleanup';
import { getProductImageFile, getReceiptFile } from '@/features/storage/filePaths';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { StoredData } from '@/features/storage/storageFormat';

import { getDeadline } from './deadline';
import { assertFreeSlot } from './freeLimit';

/** The fields that the user enters. */
export type ReturnFields = Pick<
  ReturnItem,
  'url' | 'title' | 'storeId' | 'storeName' | 'price' | 'currency' | 'purchaseDate' | 'windowDays'
>;

export type NewReturn = ReturnFields & Pick<ReturnItem, 'id' | 'imageUrl'>;

export interface ReturnUpdate {
  itemId: string;
  fields: Partial<ReturnFields>;
}

export function getItem(data: StoredData, itemId: string): ReturnItem {
  const item = data.items.find((candidate) => candidate.id === itemId);
  if (!item) throw new Error(`no item has id ${itemId}`);
  return item;
}

/** Applies a user edit: derives `deadline`, and advances `updatedAt` even if the clock went back. */
export function applyEdit(item: ReturnItem, edit: Partial<ReturnItem>, now: Date): ReturnItem {
  const editedItem = { ...item, ...edit };
  return {
    ...editedItem,
    deadline: getDeadline(editedItem.purchaseDate, editedItem.windowDays),
    updatedAt: new Date(Math.max(now.getTime(), Date.parse(item.updatedAt) + 1)).toISOString(),
  };
}

/** Idempotent by `id`, so a double tap creates one item. Rejects with `FreeLimitError`. */
export function createReturn(
  { repository, clock }: ActionContext,
  fields: NewReturn,
): Promise<void> {
  return repository.runTransaction(async ({ data, commit }) => {
    if (data.items.some((item) => item.id === fields.id)) return;
    assertFreeSlot(data);
    const timestamp = clock.getNow().toISOString();
    const item: ReturnItem = {
      ...fields,
      deadline: getDeadline(fields.purchaseDate, fields.windowDays),
      status: 'open',
      doneAt: null,
      receiptPhotoPath: null,
      notificationIds: [],
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    await commit({ items: [item] });
  });
}

export function updateReturn(
  { repository, clock }: ActionContext,
  { itemId, fields }: ReturnUpdate,
): Promise<void> {
  return repository.runTransaction(async ({ data, commit }) => {
    const item = getItem(data, itemId);
    const fieldNames = Object.keys(fields) as (keyof ReturnFields)[];
    if (fieldNames.every((name) => fields[name] === item[name])) return;
    await commit({ items: [applyEdit(item, fields, clock.getNow())] });
  });
}

/** Rejects with `FreeLimitError` when reopening would exceed the limit. */
export function setReturnStatus(
  { repository, clock }: ActionContext,
  { itemId, status }: { itemId: string; status: ReturnItem['status'] },
): Promise<void> {
  return repository.runTransaction(async ({ data, commit }) => {
    const item = getItem(data, itemId);
    if (item.status === status) return;
    if (status === 'open') assertFreeSlot(data);
    const now = clock.getNow();
    const doneAt = status === 'done' ? now.toISOString() : null;
    await commit({ items: [applyEdit(item, { status, doneAt }, now)] });
  });
}

export function deleteReturn(context: ActionContext, itemId: string): Promise<void> {
  return context.repository.runTransaction(async ({ data, deleteItem }) => {
    const item = data.items.find((candidate) => candidate.id === itemId);
    if (!item) return;
    await deleteItem(itemId);
    await discardFile(context, getReceiptFile(item));
    await discardFile(context, getProductImageFile(itemId));
  });
}
