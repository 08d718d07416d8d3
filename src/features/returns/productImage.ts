import { FETCH_TIMEOUT_MS } from '@/features/productPage/fetchProduct';
import { parseRequestableUrl } from '@/features/productPage/parseRequestableUrl';
import type { ActionContext } from '@/features/storage/actionContext';
import { createTemporaryFile, getProductImageFile } from '@/features/storage/filePaths';
import type { FileLocation } from '@/services/files';

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

/** Resolves a temporary file. `imageUrl` may come from a backup, so the link rules apply to it. */
export async function downloadProductImage(
  { http }: ActionContext,
  imageUrl: string,
): Promise<FileLocation> {
  const url = parseRequestableUrl(imageUrl);
  if (!url) throw new Error('imageUrl is not a requestable link');
  const file = createTemporaryFile('product.jpg');
  await http.downloadImage(url.href, file, {
    timeoutMs: FETCH_TIMEOUT_MS,
    maxBytes: MAX_IMAGE_BYTES,
  });
  return file;
}

/** Does nothing when the item was deleted during the download or already has an image. */
export function keepProductImage(
  { repository, files }: ActionContext,
  itemId: string,
  downloadedFile: FileLocation,
): Promise<void> {
  return repository.runTransaction(async ({ data }) => {
    const imageFile = getProductImageFile(itemId);
    if (!data.items.some((item) => item.id === itemId) || (await files.hasFile(imageFile))) return;
    await files.copyFile(downloadedFile, imageFile);
  });
}
