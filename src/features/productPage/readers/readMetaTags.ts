import { getPlainText } from '../html/parseFragment';
import { getMetaContent, type Page } from '../page';
import { type Offer, parseOffer } from '../price/offer';
import type { Reading } from './reading';

const IMAGE_KEYS = ['og:image:secure_url', 'og:image', 'og:image:url', 'twitter:image'];
/** Matches "product", "og:product", "product.item" and vendor types such as "shop:item". */
const PRODUCT_TYPE_PATTERN = /(?:^|:)(?:product(?:\.item)?|item|book)$/i;

function readOffer(page: Page, prefix: string): Offer | null {
  const currency = getMetaContent(
    page,
    `${prefix}:currency`,
    'product:price:currency',
    'og:price:currency',
  );
  return parseOffer(getMetaContent(page, `${prefix}:amount`, prefix), currency, page.market);
}

/** Reads Open Graph tags and their `product:` extension. */
export function readMetaTags(page: Page): Reading {
  const title = getMetaContent(page, 'og:title', 'twitter:title');
  const offer =
    readOffer(page, 'product:sale_price') ??
    readOffer(page, 'product:price') ??
    readOffer(page, 'og:price') ??
    readOffer(page, 'og:product:price');
  const hasProductType = page.metaTags
    .get('og:type')
    ?.some((type) => PRODUCT_TYPE_PATTERN.test(type));
  return {
    // Many templates escape the title twice.
    title: title && getPlainText(title),
    offers: offer ? [offer] : [],
    imageUrls: IMAGE_KEYS.flatMap((key) => page.metaTags.get(key) ?? []),
    declaresProduct: offer !== null || hasProductType,
  };
}
