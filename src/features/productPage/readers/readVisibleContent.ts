import { findTags } from '../html/findTags';
import { isAmazonPage, type Page } from '../page';
import {
  type DisplayedPrice,
  findDisplayedPrices,
  selectDisplayedPrice,
} from '../price/findDisplayedPrices';
import { findPricesNearHeading } from '../price/findPricesNearHeading';
import type { Offer } from '../price/offer';
import { getTitleSimilarity, removeStoreName } from '../titleText';

const MAX_PRICE_DISTANCE = 40_000;
const MAX_CONTAINER_COUNT = 2;
const MAX_IMAGE_COUNT = 80;
const MIN_ALT_TEXT_SIMILARITY = 0.7;

export function readVisibleTitle(page: Page): string | null {
  return removeStoreName(page.heading?.text ?? page.documentTitle, page.storeNames);
}

/** On a page not confirmed as a product's, many prices indicate a listing or an article. */
function findUnconfirmedPagePrices(page: Page): DisplayedPrice[] {
  const prices = findPricesNearHeading(page);
  const containers = new Set(prices.flatMap(({ container }) => container ?? []));
  if (containers.size === 0) return prices.length === 1 ? prices : [];
  return containers.size <= MAX_CONTAINER_COUNT ? prices.filter(({ container }) => container) : [];
}

function findPricesAfterHeading(page: Page): DisplayedPrice[] {
  // An unavailable Amazon product shows the prices of other products in its place.
  if (!page.heading || isAmazonPage(page)) return [];
  const fragment = page.markup.slice(page.heading.index, page.heading.index + MAX_PRICE_DISTANCE);
  return findDisplayedPrices(fragment, page.market);
}

/** Returns the first price at the heading that is not a list price or another kind of amount. */
export function readVisibleOffer(page: Page, isConfirmedProduct: boolean): Offer | null {
  return selectDisplayedPrice(
    isConfirmedProduct ? findPricesAfterHeading(page) : findUnconfirmedPagePrices(page),
  );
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
