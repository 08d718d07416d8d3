import { findTagIndexes, parseAttributes } from '../html/findTags';
import { isJsonObject, type JsonObject, parseJson } from '../json';
import type { Page } from '../page';
import { parseOffer } from '../price/offer';
import type { Reading } from './reading';

const MAX_FORM_DISTANCE = 20_000;
const MAX_FORM_TAG_LENGTH = 100_000;

/** An empty attribute value in a variation stands for any value. */
function hasAttribute({ attributes }: JsonObject, [name, value]: [string, string]): boolean {
  return isJsonObject(attributes) && (attributes[name] === value || attributes[name] === '');
}

/**
 * Reads the variation that `?attribute_size=` selects from WooCommerce's cart form. Its structured
 * data holds only the price range, sometimes before tax.
 */
export function readWooCommerceVariation(page: Page): Reading | null {
  const selections = [...(page.url?.searchParams ?? [])].filter(([name]) =>
    name.startsWith('attribute_'),
  );
  const headingIndex = page.heading?.index ?? 0;
  const markup = page.markup.slice(headingIndex, headingIndex + MAX_FORM_DISTANCE);
  const [formIndex] = findTagIndexes(markup, ['data-product_variations='], 1);
  if (formIndex === undefined) return null;

  const attributes = parseAttributes(page.markup, headingIndex + formIndex, MAX_FORM_TAG_LENGTH);
  const variations = parseJson(attributes['data-product_variations'] ?? '');
  if (!Array.isArray(variations)) return null;
  const offers = variations
    .filter(isJsonObject)
    .filter((variation) => selections.every((selection) => hasAttribute(variation, selection)))
    .flatMap((variation) => parseOffer(variation.display_price, null, page.market) ?? []);
  const hasOnePrice = new Set(offers.map(({ price }) => price)).size === 1;
  return { offers, isLinkedVariant: selections.length > 0 || hasOnePrice, declaresProduct: true };
}
