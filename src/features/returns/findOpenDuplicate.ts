import { getProductKey } from '@/features/productPage/getProductKey';
import type { ReturnItem } from '@/features/storage/returnItemSchema';

export function findOpenDuplicate(
  items: readonly ReturnItem[],
  url: string,
): ReturnItem | undefined {
  const productKey = getProductKey(url);
  return items.find(
    (item) => item.status === 'open' && item.url !== null && getProductKey(item.url) === productKey,
  );
}
