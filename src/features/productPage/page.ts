import { URL } from 'whatwg-url-minimum';

import { getAmazonMarketplace } from './amazonLink';
import { findElement, findTagIndexes, findTags } from './html/findTags';
import type { Markup } from './html/joinSegments';
import { parseElement } from './html/parseFragment';
import { type SplitDocument, splitDocument } from './html/splitDocument';
import { type Market, parseCurrency } from './price/currency';
import { getStoreNames, getTitleSimilarity, removeStoreName } from './titleText';

export interface Heading {
  text: string;
  /** The index of the element in `markup`. */
  index: number;
}

/** The parts of a document that several readers need, located once. */
export interface Page extends SplitDocument {
  url: URL | null;
  /** Values by lower-case `property` or `name`, in document order. */
  metaTags: ReadonlyMap<string, readonly string[]>;
  storeNames: readonly string[];
  documentTitle: string;
  /** The `h1` that most resembles the page's title. */
  heading: Heading | null;
  market: Market;
}

const MAX_META_TAG_COUNT = 150;
const MAX_HEADING_COUNT = 6;
const MAX_HEADING_LENGTH = 4_000;
const MAX_ROOT_TAG_INDEX = 5_000;

function readMetaTags(markup: Markup): Map<string, string[]> {
  const metaTags = new Map<string, string[]>();
  for (const { attributes } of findTags(markup, ['<meta', '<META'], MAX_META_TAG_COUNT)) {
    const key = (attributes.property ?? attributes.name)?.trim().toLowerCase();
    const content = (attributes.content ?? attributes.value)?.trim();
    if (key && content) metaTags.set(key, [...(metaTags.get(key) ?? []), content]);
  }
  return metaTags;
}

/** Returns the first value of the first of `keys` that the page has. */
export function getMetaContent(page: Pick<Page, 'metaTags'>, ...keys: string[]): string | null {
  return keys.flatMap((key) => page.metaTags.get(key) ?? [])[0] ?? null;
}

function findHeading(markup: Markup, title: string, storeNames: string[]): Heading | null {
  const [heading] = findTagIndexes(markup, ['<h1', '<H1'], MAX_HEADING_COUNT)
    .map((index) => ({ index, text: parseElement(markup, index, MAX_HEADING_LENGTH)?.text ?? '' }))
    .filter(({ text }) => removeStoreName(text, storeNames) !== null)
    .sort(
      (first, second) =>
        getTitleSimilarity(second.text, title) - getTitleSimilarity(first.text, title),
    );
  return heading ?? null;
}

function getMarket(page: Pick<Page, 'markup' | 'metaTags' | 'url'>): Market {
  const [rootTag] = findTags(page.markup.slice(0, MAX_ROOT_TAG_INDEX), ['<html'], 1);
  const countries = [
    /\.([a-z]{2})$/.exec(page.url?.hostname.replace(/\.co$/, '') ?? ''),
    /^\/(?:[a-z]{2}[-_])?([a-z]{2})\//i.exec(page.url?.pathname ?? ''),
    /^([a-z]{2})\./.exec(page.url?.hostname ?? ''),
    /[-_]([a-z]{2})$/i.exec(rootTag?.attributes.lang ?? ''),
    /[-_]([a-z]{2})$/i.exec(getMetaContent(page, 'og:locale') ?? ''),
  ].flatMap((match) => match?.[1]?.toUpperCase() ?? []);
  const currency = getMetaContent(page, 'product:price:currency', 'og:price:currency', 'currency');
  const language = rootTag?.attributes.lang?.slice(0, 2).toLowerCase() ?? null;
  return { countries, language, declaredCurrency: parseCurrency(currency ?? '') };
}

export function createPage(html: string, pageUrl: string): Page {
  const { markup, scripts } = splitDocument(html);
  const url = URL.parse(pageUrl);
  const metaTags = readMetaTags(markup);
  const storeNames = getStoreNames(url, getMetaContent({ metaTags }, 'og:site_name'));
  const documentTitle = findElement(markup, ['<title', '<TITLE'])?.text.trim() ?? '';
  const title = `${getMetaContent({ metaTags }, 'og:title') ?? ''} ${documentTitle}`;
  return {
    markup,
    scripts,
    url,
    metaTags,
    storeNames,
    documentTitle,
    heading: findHeading(markup, title, storeNames),
    market: getMarket({ markup, metaTags, url }),
  };
}

/** Returns how well `name` matches the page's heading or title, from 0 to 1. */
export function getPageSimilarity(page: Page, name: string): number {
  const titles = [page.heading?.text, getMetaContent(page, 'og:title'), page.documentTitle];
  return Math.max(...titles.map((title) => getTitleSimilarity(name, title ?? '')));
}

export function isAmazonPage(page: Page): boolean {
  const isAmazonHost = page.url !== null && getAmazonMarketplace(page.url) !== null;
  return isAmazonHost || page.documentTitle.startsWith('Amazon.');
}
