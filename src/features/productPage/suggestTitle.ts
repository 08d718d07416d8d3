import { URL } from 'whatwg-url-minimum';

import { findLink } from './findLink';
import { normalizeTitle } from './normalizeTitle';

const MAX_LINE_LENGTH = 600;
const MAX_PATH_LENGTH = 1_000;

/** Text that store apps and senders put around a product name, removed in this order. */
const SHARE_PHRASE_PATTERNS = [
  /https?:\/\/\S*/gi,
  /^(?:hey|hi|wow)[,! ]+/i,
  /^(?:look (?:at )?what i|i(?: just|'ve)?) found\b[^:!]*[:!]?/i,
  /^i (?:saw this|thought you|think you)\b[^:!]*[:!]?/i,
  /^(?:check (?:this|it) out|check out|(?:take|have) a look(?: at)?|look at)\b(?: th(?:is|ese)\b)?/i,
  /^\s*(?:item|product|listing|deal|link)?(?: i found)?(?: (?:on|at) [\w.']+)?\s*(?:[:!]|$)/i,
  /^(?:schau (?:dir das )?mal(?: an)?|regarde (?:ça|ceci)|mira esto)[^:!]*[:!]?/i,
  /^(?:limited[- ]time deal|deal(?: of the day)?|here(?: it is|'s the link)?)\s*(?::|$)/i,
  /^[A-Z]{0,3} ?[$€£￡¥₹] ?[\d.,]+(?: +\d+% off)? *\|/i,
  /^(?:sent|shared) (?:from|via|using) .*/i,
  / (?:on|at|via|from) (?:Amazon|Flipkart|eBay|Etsy|AliExpress|Temu|SHEIN|Walmart|Target|Shopee)[\w.]*(?: now)?[!.:]?\s*$/i,
  /【[^】]{0,12}】/g,
  /^amazon\.[a-z.]+ ?:/i,
];
const EDGE_PUNCTUATION_PATTERN = /^[\s\-–—|:,.!>)\]"“]+|[\s\-–—|:,!<([\]"”]+$/g;
const PAGE_EXTENSION_PATTERN = /\.(?:html?|aspx?|php|jsp|p|product(?:\.\d+\.html)?)$/i;
/** Path segments that name a kind of page instead of a product. */
const ROUTE_PATTERN =
  /^(?:(?:products?|items?|goods|shop|buy|view|catalog|details?|page|display|index|all|new|arrivals|search|results|offer|listing|gift|guide|pdp|[a-z]{2})(?: |$))+$/i;
const CATEGORY_ROUTE_PATTERN = /^(?:collections?|categor(?:y|ies)|brands?|c|b)$/i;

function countWords(text: string): number {
  return text.split(' ').filter((word) => /^\p{L}{2,}/u.test(word)).length;
}

function removeSharePhrases(line: string): string | null {
  const productName = SHARE_PHRASE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '').trim(),
    /「([^」]+)」/.exec(line)?.[1] ?? line,
  );
  const title = normalizeTitle(productName.replace(EDGE_PUNCTUATION_PATTERN, ''));
  return title && countWords(title) > 0 && !title.endsWith('?') ? title : null;
}

function getSharedTitle(pastedText: string): string | null {
  const link = findLink(pastedText);
  if (!link) return null;
  const textBefore = pastedText.slice(0, link.index);
  const textAfter = pastedText.slice(link.index + link.text.length).slice(0, MAX_LINE_LENGTH);
  const titles = [...textBefore.split('\n').reverse(), ...textAfter.split('\n')].map((line) =>
    removeSharePhrases(line.trim().slice(0, MAX_LINE_LENGTH)),
  );
  return titles.find((title) => title !== null) ?? null;
}

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return '';
  }
}

/** Converts a slug to words, without the identifier that many stores append to it. */
function getSlugText(segment: string): string {
  return decodeSegment(segment)
    .replace(PAGE_EXTENSION_PATTERN, '')
    .replace(/[-_+]+/g, ' ')
    .replace(/(?: (?:[a-z] )?[a-z.]{0,4}\d{6}[\w.]*)+$/i, '')
    .trim();
}

function getPathTitle(url: string): string | null {
  const segments = (URL.parse(url)?.pathname ?? '').slice(0, MAX_PATH_LENGTH).split('/');
  const [slugText] = segments
    .filter((_, index) => !CATEGORY_ROUTE_PATTERN.test(segments[index - 1] ?? ''))
    .map(getSlugText)
    .filter((text) => countWords(text) >= 2 && !text.includes('=') && !ROUTE_PATTERN.test(text))
    .filter((text) => !/^[\da-f ]+$/i.test(text))
    .reverse()
    .sort((first, second) => countWords(second) - countWords(first));
  return slugText ? normalizeTitle(slugText.charAt(0).toUpperCase() + slugText.slice(1)) : null;
}

/** Returns a title for a page that could not be read: from `pastedText`, else from `url`. */
export function suggestTitle(pastedText: string, url: string): string | null {
  return getSharedTitle(pastedText) ?? getPathTitle(url);
}
