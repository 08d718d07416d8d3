import type { FileLocation } from '@/services/files';

import type { ActionContext } from './actionContext';
import {
  getChildLocation,
  getProductImageFile,
  getReceiptFile,
  IMAGE_DIRECTORY,
  RECEIPT_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './filePaths';

/** Logs a failure instead of rejecting, because `cleanUpFiles` retries at the next launch. */
export async function discardFile(
  context: ActionContext,
  file: FileLocation | null,
): Promise<void> {
  if (file === null) return;
  try {
    await context.files.deletePath(file);
  } catch (error) {
    context.crashReporter.recordError(error, 'discardFile');
  }
}

/** Deletes temporary files, and photos that no item references. Runs once per launch. */
export function cleanUpFiles(context: ActionContext): Promise<void> {
  const { files, repository } = context;
  return repository.runTransaction(async ({ data }) => {
    await discardFile(context, TEMPORARY_DIRECTORY);
    const referencedPaths = new Set(
      data.items.flatMap((item) => [getProductImageFile(item.id).path, getReceiptFile(item)?.path]),
    );
    for (const directory of [RECEIPT_DIRECTORY, IMAGE_DIRECTORY]) {
      await files.createDirectory(directory);
      for (const fileName of await files.listFileNames(directory)) {
        const file = getChildLocation(directory, fileName);
        const belongsToCorruptItem = data.corruptItemIds.some((id) => fileName.startsWith(id));
        if (!referencedPaths.has(file.path) && !belongsToCorruptItem) {
          await discardFile(context, file);
        }
      }
    }
  });
}
