import { isSameProductLink } from '@/features/productPage/isSameProductLink';
import type { ReturnItem } from '@/features/storage/returnItemSchema';

export function findOpenDuplicate(
  items: readonly ReturnItem[],
  url: string,
): ReturnItem | undefined {
  return items.find(
    (item) => item.status === 'open' && item.url !== null && isSameProductLink(item.url, url),
  );
}
