import { findElement, findTags } from '../html/findTags';
import { flattenElements, type HtmlElement } from '../html/parseFragment';
import { isAmazonPage, type Page } from '../page';
import { type Offer, parsePriceText } from '../price/offer';
import type { Reading } from './reading';

const TITLE_IDS = ['productTitle', 'ebooksProductTitle', 'title'];
const IMAGE_IDS = ['landingImage', 'imgBlkFront', 'ebooksImgBlkFront', 'main-image'];
/** Elements that hold the price of the page's own product, current layouts first. */
const PRICE_IDS = [
  'corePriceDisplay_desktop_feature_div',
  'corePriceDisplay_mobile_feature_div',
  'corePrice_feature_div',
  'corePrice_mobile_feature_div',
  'corePrice_desktop',
  'tp_price_block_total_price_ww',
  'priceblock_dealprice',
  'priceblock_saleprice',
  'priceblock_ourprice',
  'price_inside_buybox',
  'newBuyBoxPrice',
  'kindle-price',
  'price',
  'buyNewSection',
];
/** Holds "New (7) from $99" for a product that only other sellers offer. */
const OTHER_SELLERS_IDS = ['olp_feature_div', 'olpLinkWidget_feature_div'];

function hasElement(page: Page, id: string): boolean {
  return page.markup.indexOf(` id="${id}"`) >= 0;
}

function findElementById(page: Page, id: string): HtmlElement | null {
  return findElement(page.markup, [` id="${id}"`]);
}

function hasClass({ attributes }: HtmlElement, classPattern: RegExp): boolean {
  return classPattern.test(attributes.class ?? '');
}

/** Returns the price to pay in `container`; `a-text-price` marks list prices and unit prices. */
function readContainerOffer(container: HtmlElement, page: Page): Offer | null {
  const elements = flattenElements(container);
  const priceElement =
    elements.find((element) => hasClass(element, /riceToPay\b/)) ??
    elements.find(
      (element) =>
        hasClass(element, /(?:^| )a-(?:color-)?price(?: |$)/) && !hasClass(element, /a-text-price/),
    ) ??
    (elements.length === 1 ? container : null);
  if (!priceElement) return null;

  // The screen-reader copy of the price can be empty; the displayed copy follows it.
  const copies = priceElement.children.filter((child) => typeof child === 'object');
  const [priceText] = [...copies, priceElement].flatMap(
    ({ text }) => parsePriceText(text, page.market) ?? [],
  );
  return priceText ? { price: priceText.price, currency: priceText.currency } : null;
}

function findOffer(page: Page): Offer | null {
  if (hasElement(page, 'outOfStock')) return null;
  for (const id of [...PRICE_IDS, ...OTHER_SELLERS_IDS]) {
    const container = findElementById(page, id);
    const offer = container && readContainerOffer(container, page);
    if (offer) return offer;
  }
  return null;
}

function findImageUrls(page: Page): string[] {
  for (const id of IMAGE_IDS) {
    const attributes = findTags(page.markup, [` id="${id}"`], 1)[0]?.attributes;
    const urls = [attributes?.src, attributes?.['data-old-hires'], attributes?.['data-a-hires']];
    if (attributes) return urls.flatMap((url) => url ?? []);
  }
  return [];
}

/** Reads Amazon's product markup, which has neither Open Graph prices nor JSON-LD. */
export function readAmazon(page: Page): Reading | null {
  if (!isAmazonPage(page)) return null;
  const titleId = TITLE_IDS.find((id) => hasElement(page, id));
  if (!titleId) return null;

  const offer = findOffer(page);
  return {
    title: findElementById(page, titleId)?.text,
    offers: offer ? [offer] : [],
    imageUrls: findImageUrls(page),
    declaresProduct: true,
  };
}
