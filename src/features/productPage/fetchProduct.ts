import type { Services } from '@/services/services';

import { extractProduct, type ProductDetails } from './extractProduct';
import { parseRequestableUrl } from './parseRequestableUrl';

export const FETCH_TIMEOUT_MS = 10_000;
const MAX_PAGE_BYTES = 8 * 1024 * 1024;

export interface ProductFetchResult {
  /** Null when the device is offline, the store refused, or the page shows no product. */
  product: ProductDetails | null;
  /** The URL after redirects. */
  finalUrl: string;
}

/** `url` must come from `parseProductLink`. Rejects on a network error or a timeout. */
export async function fetchProduct(
  { connectivity, http }: Pick<Services, 'connectivity' | 'http'>,
  url: string,
  signal?: AbortSignal,
): Promise<ProductFetchResult> {
  if (await connectivity.isOffline()) return { product: null, finalUrl: url };
  const response = await http.getPage(url, {
    timeoutMs: FETCH_TIMEOUT_MS,
    maxBytes: MAX_PAGE_BYTES,
    signal,
  });
  const finalUrl = parseRequestableUrl(response.finalUrl)?.href;
  if (finalUrl === undefined) return { product: null, finalUrl: url };
  const isSuccessful = response.status >= 200 && response.status < 300;
  return { product: isSuccessful ? extractProduct(response.html, finalUrl) : null, finalUrl };
}
