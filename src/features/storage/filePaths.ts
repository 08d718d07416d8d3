import { v4 as createUuid } from 'uuid';

import type { FileLocation } from '@/services/files';

import type { ReturnItem } from './returnItemSchema';

export const RECEIPT_DIRECTORY: FileLocation = { root: 'documents', path: 'receipts' };
export const IMAGE_DIRECTORY: FileLocation = { root: 'documents', path: 'images' };
/** Cleared at each launch. */
export const TEMPORARY_DIRECTORY: FileLocation = { root: 'cache', path: 'temporary' };

export function getChildLocation(directory: FileLocation, name: string): FileLocation {
  return { root: directory.root, path: `${directory.path}/${name}` };
}

/** Both platforms decode by content, so the extension is constant for every image format. */
export function getProductImageName(itemId: string): string {
  return `${itemId}.jpg`;
}

export function getProductImageFile(itemId: string): FileLocation {
  return getChildLocation(IMAGE_DIRECTORY, getProductImageName(itemId));
}

export function createReceiptFile(itemId: string): FileLocation {
  return getChildLocation(RECEIPT_DIRECTORY, `${itemId}_${createUuid()}.jpg`);
}

/**
 * Returns null unless `receiptPhotoPath` is a name that `createReceiptFile` generates for this
 * item. Deletion is recursive, so no other path may reach the file system.
 */
export function getReceiptFile(
  item: Pick<ReturnItem, 'id' | 'receiptPhotoPath'>,
): FileLocation | null {
  const path = item.receiptPhotoPath;
  const prefix = `${RECEIPT_DIRECTORY.path}/${item.id}_`;
  if (!path?.startsWith(prefix) || !/^[0-9a-f-]{36}\.jpg$/.test(path.slice(prefix.length))) {
    return null;
  }
  return { root: RECEIPT_DIRECTORY.root, path };
}

/** Returns a new location in its own subdirectory, so that `fileName` need not be unique. */
export function createTemporaryFile(fileName: string): FileLocation {
  return getChildLocation(TEMPORARY_DIRECTORY, `${createUuid()}/${fileName}`);
}
