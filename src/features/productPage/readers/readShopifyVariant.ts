import type { Page } from '../page';
import { parseOffer } from '../price/offer';
import type { Reading } from './reading';

const MAX_VARIANT_LENGTH = 1_500;

function findScriptText(page: Page, marker: string): string | null {
  const content = page.scripts.find((script) => script.content.includes(marker))?.content;
  if (content === undefined) return null;
  const startIndex = content.indexOf(marker) + marker.length;
  return content.slice(startIndex, startIndex + MAX_VARIANT_LENGTH);
}

/**
 * Reads the variant that `?variant=` selects from Shopify's analytics data. Its meta tags hold
 * the lowest price of all variants.
 */
export function readShopifyVariant(page: Page): Reading | null {
  const variantId = page.url?.searchParams.get('variant');
  if (!variantId) return null;
  const variantText = findScriptText(page, `{"id":${variantId},"price":`);
  const hundredths = /^\d+(?=[,}])/.exec(variantText ?? '')?.[0];
  if (!hundredths) return null;

  const currency = findScriptText(page, 'Shopify.currency = {"active":"')?.slice(0, 3);
  // Shopify multiplies amounts by 100 in every currency, including those without minor units.
  const offer = parseOffer(Number(hundredths) / 100, currency, page.market);
  return offer && { offers: [offer], isLinkedVariant: true, declaresProduct: true };
}
