import { applyEdit, getItem } from '@/features/returns/returnActions';
import type { ActionContext } from '@/features/storage/actionContext';
import { discardFile } from '@/features/storage/fileCleanup';
import {
  createReceiptFile,
  createTemporaryFile,
  getReceiptFile,
} from '@/features/storage/filePaths';
import type { FileLocation, PhotoPickStatus, PhotoSource } from '@/services/files';

/** Copies the new file, commits the record, then deletes the old file. Null removes the photo. */
export function setReceiptPhoto(
  context: ActionContext,
  { itemId, photo }: { itemId: string; photo: FileLocation | null },
): Promise<void> {
  const { repository, files, clock } = context;
  return repository.runTransaction(async ({ data, commit }) => {
    const item = getItem(data, itemId);
    const newFile = photo && createReceiptFile(itemId);
    try {
      if (photo && newFile) await files.copyFile(photo, newFile);
      await commit({
        items: [applyEdit(item, { receiptPhotoPath: newFile?.path ?? null }, clock.getNow())],
      });
    } catch (error) {
      await discardFile(context, newFile);
      throw error;
    }
    await discardFile(context, getReceiptFile(item));
  });
}

/** The status of each source that was tried. */
export type CaptureResult = Partial<Record<PhotoSource, PhotoPickStatus>>;

/** Picks a photo and attaches it. A denied or absent camera falls back to the library. */
export async function captureReceipt(
  context: ActionContext,
  { itemId, source }: { itemId: string; source: PhotoSource },
): Promise<CaptureResult> {
  const photo = createTemporaryFile('receipt.jpg');
  const result: CaptureResult = { [source]: await context.photoPicker.pickPhoto(source, photo) };
  if (result.camera === 'denied' || result.camera === 'unavailable') {
    result.library = await context.photoPicker.pickPhoto('library', photo);
  }
  if (hasPickedPhoto(result)) {
    await setReceiptPhoto(context, { itemId, photo });
    await discardFile(context, photo);
  }
  return result;
}

export function hasPickedPhoto({ camera, library }: CaptureResult): boolean {
  return camera === 'picked' || library === 'picked';
}
