import type { Page } from '../page';
import { parseOffer } from '../price/offer';
import type { Reading } from './reading';

const META_MARKER = 'var meta = {"product":';
const CURRENCY_MARKER = 'Shopify.currency = {"active":"';
/** Both statements are near the start of their scripts, so other scripts are not scanned whole. */
const MAX_MARKER_INDEX = 1_000;
const MAX_META_LENGTH = 100_000;
const VARIANT_PATTERN = /\{"id":(\d+),"price":(\d+)[,}]/g;

function findTextAfter(page: Page, marker: string, maxLength: number): string {
  for (const { content } of page.scripts) {
    const index = content.slice(0, MAX_MARKER_INDEX).indexOf(marker);
    if (index >= 0) return content.slice(index + marker.length, index + marker.length + maxLength);
  }
  return '';
}

/**
 * Reads the variants in Shopify's analytics data, which every theme includes. The meta tags hold
 * the lowest price, whichever variant `?variant=` selects.
 */
export function readShopifyVariant(page: Page): Reading | null {
  if (!page.url?.pathname.includes('/products/')) return null;
  const variants = [...findTextAfter(page, META_MARKER, MAX_META_LENGTH).matchAll(VARIANT_PATTERN)];
  const linkedId = page.url.searchParams.get('variant');
  const linkedVariant = variants.find(([, id]) => id === linkedId);
  const hundredths = (linkedVariant ?? variants[0])?.[2];
  if (!hundredths) return null;

  const currency = findTextAfter(page, CURRENCY_MARKER, 3);
  // Shopify multiplies amounts by 100 in every currency, including those without minor units.
  const offer = parseOffer(Number(hundredths) / 100, currency, page.market);
  return {
    offers: offer ? [offer] : [],
    isLinkedVariant: linkedVariant !== undefined,
    declaresProduct: true,
  };
}
