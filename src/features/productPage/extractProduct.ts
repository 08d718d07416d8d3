import { hasOneCartButton, isFailurePage, resemblesProductPage } from './classifyPage';
import { createPage } from './page';
import { readAmazon } from './readers/readAmazon';
import type { Reader } from './readers/reading';
import { readJsonLd } from './readers/readJsonLd';
import { readMetaTags } from './readers/readMetaTags';
import { readMicrodata } from './readers/readMicrodata';
import { readShopifyVariant } from './readers/readShopifyVariant';
import {
  readVisibleImageUrls,
  readVisibleOffer,
  readVisibleTitle,
} from './readers/readVisibleContent';
import { readWooCommerceVariation } from './readers/readWooCommerceVariation';
import { selectImageUrl } from './selectImageUrl';
import { selectOffer } from './selectOffer';
import { selectTitle } from './selectTitle';

export interface ProductDetails {
  title: string | null;
  price: number | null;
  /** An ISO 4217 code; null without a price. */
  currency: string | null;
  imageUrl: string | null;
}

/** In order of precedence. The visible content fills only the fields that these leave empty. */
const READERS: readonly Reader[] = [
  readMetaTags,
  readJsonLd,
  readMicrodata,
  readAmazon,
  readShopifyVariant,
  readWooCommerceVariation,
];

/** Reads the product that `html` shows. Returns null for a page that shows none. */
export function extractProduct(html: string, pageUrl: string): ProductDetails | null {
  const page = createPage(html, pageUrl);
  const readings = READERS.flatMap((read) => read(page) ?? []);
  const isDeclaredProduct = readings.some(({ declaresProduct }) => declaresProduct);
  if (!isDeclaredProduct && !resemblesProductPage(page)) return null;

  const declaredOffer = selectOffer(readings, page);
  if (!declaredOffer && isFailurePage(page)) return null;
  const offer =
    declaredOffer ?? readVisibleOffer(page, isDeclaredProduct || hasOneCartButton(page));
  const title = selectTitle(readings, page) ?? readVisibleTitle(page);
  if (!title && !offer) return null;

  const declaredImageUrls = readings.flatMap(({ imageUrls }) => imageUrls ?? []);
  const imageUrl =
    selectImageUrl(declaredImageUrls, page, title) ??
    selectImageUrl(readVisibleImageUrls(page, title), page, title);
  return { title, price: offer?.price ?? null, currency: offer?.currency ?? null, imageUrl };
}
