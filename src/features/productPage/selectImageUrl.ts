import type { URL } from 'whatwg-url-minimum';

import { findTags } from './html/findTags';
import type { Page } from './page';
import { parseRequestableUrl } from './parseRequestableUrl';

const MAX_CANDIDATE_COUNT = 20;
const MAX_BASE_TAG_INDEX = 10_000;
const NON_PRODUCT_WORD_PATTERN =
  /\b(?:logos?|sprites?|favicon|icons?|pixel|beacon|spacer|blank|placeholder|loading|1x1|no-?image|og-default|default-(?:og|share|image)|social-?share)\b/g;
/** The app's image component cannot draw SVG or ICO, and GIFs on shop pages are trackers. */
const UNSUPPORTED_PATH_PATTERN = /\.(?:svg|ico|gif)$|^\/(?:tr\/?)?$/;

function toHyphenatedWords(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .replace(/_|%20/g, '-')
    .toLowerCase();
}

/** A word that the title also has ("Pixel 9", "Logo Tee") describes the product. */
function isProductImage(pathname: string, title: string): boolean {
  const path = toHyphenatedWords(pathname);
  const directory = path.slice(0, path.lastIndexOf('/') + 1);
  const fileName = path.slice(directory.length);
  const words = [
    ...(fileName.match(NON_PRODUCT_WORD_PATTERN) ?? []),
    ...(directory.match(/\b(?:logos?|sprites?|icons|placeholder)(?=\/)/g) ?? []),
  ];
  return (
    !UNSUPPORTED_PATH_PATTERN.test(path) &&
    words.every((word) => title.toLowerCase().includes(word))
  );
}

function resolveImageUrl(text: string, page: Page): URL | null {
  if (text.startsWith('http')) return parseRequestableUrl(text);
  if (text === '' || text.startsWith('#')) return null;
  const [baseTag] = findTags(page.markup.slice(0, MAX_BASE_TAG_INDEX), ['<base '], 1);
  const baseUrl = parseRequestableUrl(baseTag?.attributes.href ?? '', page.url?.href);
  return parseRequestableUrl(text, baseUrl?.href);
}

/** Returns the first requestable image that is not a logo, a sprite or a tracking pixel. */
export function selectImageUrl(
  candidates: readonly string[],
  page: Page,
  title: string | null,
): string | null {
  for (const candidate of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const url = resolveImageUrl(candidate.trim().replace(/&amp;/g, '&'), page);
    if (url && isProductImage(url.pathname, title ?? '')) return url.href;
  }
  return null;
}
