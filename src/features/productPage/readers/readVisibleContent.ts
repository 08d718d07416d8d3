import { findTags } from '../html/findTags';
import type { Page } from '../page';
import { findDisplayedPrices, selectDisplayedPrice } from '../price/findDisplayedPrices';
import type { Offer } from '../price/offer';
import { getTitleSimilarity, removeStoreName } from '../titleText';
import { isAmazonPage } from './readAmazon';

const MAX_PRICE_DISTANCE = 40_000;
const MAX_IMAGE_COUNT = 80;
const MIN_ALT_TEXT_SIMILARITY = 0.7;

export function readVisibleTitle(page: Page): string | null {
  return removeStoreName(page.heading?.text ?? page.documentTitle, page.storeNames);
}

/** Returns the first price after the heading that is not a list price or another amount. */
export function readVisibleOffer(page: Page): Offer | null {
  // An unavailable Amazon product shows the prices of other products in its place.
  if (!page.heading || isAmazonPage(page)) return null;
  const fragment = page.markup.slice(page.heading.index, page.heading.index + MAX_PRICE_DISTANCE);
  const price = selectDisplayedPrice(findDisplayedPrices(fragment, page.market));
  return price && { price: price.price, currency: price.currency };
}

/** Returns the images whose alternative text names the product. */
export function readVisibleImageUrls(page: Page, title: string | null): string[] {
  if (!title) return [];
  return findTags(page.markup, ['<img'], MAX_IMAGE_COUNT)
    .filter(
      ({ attributes }) =>
        getTitleSimilarity(title, attributes.alt ?? '') >= MIN_ALT_TEXT_SIMILARITY,
    )
    .flatMap(({ attributes }) => attributes['data-src'] ?? attributes.src ?? []);
}
