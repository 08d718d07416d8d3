import { findTagIndexes } from '../html/findTags';
import type { Markup } from '../html/joinSegments';
import { type HtmlElement, parseElement } from '../html/parseFragment';
import { getPageSimilarity, isAmazonPage, type Page } from '../page';
import { type Offer, parseOffer } from '../price/offer';
import type { Reading } from './reading';

const MAX_SCOPE_COUNT = 20;
const MAX_SCOPE_LENGTH = 200_000;
const MAX_PROPERTY_COUNT = 6;
const MAX_PROPERTY_LENGTH = 2_000;
const MIN_NAME_SIMILARITY = 0.5;
const MAX_UNSCOPED_PRICE_DISTANCE = 40_000;
const MAX_TYPED_TAG_COUNT = 400;
const MAX_SCOPE_TAG_LENGTH = 3_000;
const PRODUCT_TYPE_PATTERN = /schema\.org\/(?:Product|ProductGroup|IndividualProduct|Book)\b/i;

/** A review names its product in a nested scope, which is not the page's own. */
function isProductScope(markup: Markup, index: number): boolean {
  const source = markup.slice(index, index + MAX_SCOPE_TAG_LENGTH);
  const tag = source.slice(0, source.indexOf('>'));
  return PRODUCT_TYPE_PATTERN.test(tag) && !tag.includes('itemReviewed');
}

/** Returns the markup from each Product scope up to the next one, with its start index. */
function splitProductScopes(markup: Markup): { index: number; markup: string }[] {
  const indexes = findTagIndexes(markup, ['.org/'], MAX_TYPED_TAG_COUNT)
    .filter((index) => isProductScope(markup, index))
    .slice(0, MAX_SCOPE_COUNT);
  return indexes.map((index, position) => ({
    index,
    markup: markup.slice(
      index,
      Math.min(indexes[position + 1] ?? Infinity, index + MAX_SCOPE_LENGTH),
    ),
  }));
}

function findProperties(markup: string, name: string): HtmlElement[] {
  // The markers omit "itemp", because React renders the attribute as "itemProp".
  const markers = [`rop="${name}"`, `rop='${name}'`, `rop=${name}`];
  return findTagIndexes(markup, markers, MAX_PROPERTY_COUNT)
    .flatMap((index) => parseElement(markup, index, MAX_PROPERTY_LENGTH) ?? [])
    .filter(({ attributes }) => attributes.itemprop === name);
}

function getValue({ attributes, text }: HtmlElement): string {
  return attributes.content || attributes.src || attributes.href || text;
}

function readOffers(markup: string, page: Page): Offer[] {
  const prices = findProperties(markup, 'price');
  const [currency] = findProperties(markup, 'priceCurrency').map(getValue);
  return (prices.length > 0 ? prices : findProperties(markup, 'lowPrice')).flatMap((element) => {
    const offer = parseOffer(getValue(element), currency, page.market);
    if (!offer) return [];
    const displayedCurrency = parseOffer(element.text, null, page.market)?.currency ?? null;
    return [{ price: offer.price, currency: offer.currency ?? displayedCurrency }];
  });
}

function findProductName(markup: string, page: Page): { name: string; similarity: number } | null {
  const names = findProperties(markup, 'name')
    .map(getValue)
    .map((name) => ({ name, similarity: getPageSimilarity(page, name) }));
  return names.sort((first, second) => second.similarity - first.similarity)[0] ?? null;
}

function getMarkupAfterHeading({ markup, heading }: Page): string {
  const index = heading?.index ?? 0;
  return markup.slice(index, index + MAX_UNSCOPED_PRICE_DISTANCE);
}

/** Reads schema.org microdata from the Product scope whose name matches the page. */
export function readMicrodata(page: Page): Reading | null {
  // Amazon has no microdata, and its pages are the most costly to search.
  if (isAmazonPage(page)) return null;
  const scopes = splitProductScopes(page.markup);
  if (scopes.length === 0) {
    // Some shops mark up only the price, which is unambiguous when there is one.
    const markup = getMarkupAfterHeading(page);
    const offers = markup.includes('itemprop=') ? readOffers(markup, page) : [];
    return new Set(offers.map(({ price }) => price)).size === 1
      ? { offers, declaresProduct: true }
      : null;
  }

  const headingScope = scopes.filter(({ index }) => index <= (page.heading?.index ?? -1)).at(-1);
  const hasTitle = page.heading !== null || page.documentTitle !== '';
  for (const { markup } of new Set(headingScope ? [headingScope, ...scopes] : scopes)) {
    const match = findProductName(markup, page);
    const isPageProduct =
      match && hasTitle ? match.similarity >= MIN_NAME_SIMILARITY : scopes.length === 1;
    if (!isPageProduct) continue;
    return {
      title: match?.name,
      offers: readOffers(markup, page),
      imageUrls: findProperties(markup, 'image').map(getValue),
      declaresProduct: true,
    };
  }
  return null;
}
