import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getProductImageFile,
  getProductImageName,
  IMAGE_DIRECTORY,
} from '@/features/storage/filePaths';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useActionContext } from '@/features/storage/useActionContext';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { useServices } from '@/services/ServicesContext';

import { downloadProductImage, keepProductImage } from './productImage';

const IMAGE_NAMES_QUERY_KEY = ['listProductImages'];

function getDownloadQueryKey(imageUrl: string | null): unknown[] {
  return ['downloadProductImage', imageUrl];
}

/** Returns the URI of the item's image file, or null when it has none. Makes no request. */
export function useProductImageUri(itemId: string): string | null {
  const { files } = useServices();
  const { data: hasImage } = useQuery({
    queryKey: IMAGE_NAMES_QUERY_KEY,
    queryFn: async () => new Set(await files.listFileNames(IMAGE_DIRECTORY)),
    select: (fileNames) => fileNames.has(getProductImageName(itemId)),
  });
  return hasImage ? files.getUri(getProductImageFile(itemId)) : null;
}

/** Downloads the image of an unsaved return. `useSaveProductImages` reuses the download. */
export function useDraftImageUri(imageUrl: string | null): string | null {
  const context = useActionContext();
  const { data: file } = useQuery({
    queryKey: getDownloadQueryKey(imageUrl),
    queryFn: imageUrl === null ? skipToken : () => downloadProductImage(context, imageUrl),
  });
  return file ? context.files.getUri(file) : null;
}

type ImageOwner = Pick<ReturnItem, 'id' | 'imageUrl'>;

/** Returns a function that stores images in the background. An item without one shows an initial. */
export function useSaveProductImages(): (items: readonly ImageOwner[]) => void {
  const queryClient = useQueryClient();
  return useActionMutation('saveProductImages', async (context, items: readonly ImageOwner[]) => {
    for (const { id, imageUrl } of items) {
      try {
        if (imageUrl === null || (await context.files.hasFile(getProductImageFile(id)))) continue;
        const file = await queryClient.fetchQuery({
          queryKey: getDownloadQueryKey(imageUrl),
          queryFn: () => downloadProductImage(context, imageUrl),
        });
        await keepProductImage(context, id, file);
      } catch (error) {
        context.crashReporter.recordError(error, 'saveProductImages');
      }
      await queryClient.invalidateQueries({ queryKey: IMAGE_NAMES_QUERY_KEY });
    }
  }).mutate;
}
