import type { URL } from 'whatwg-url-minimum';

import { normalizeTitle } from './normalizeTitle';

const MAX_COMPARED_LENGTH = 400;
const MIN_PARTIAL_NAME_LENGTH = 4;
const MAX_STORE_PART_WORD_COUNT = 5;
/** Splits a title into alternating parts and separators. */
const SEPARATOR_PATTERN = /( ?\| ?| [-–—·•»:/]+ |: | (?:at|from|bei|chez) (?=[A-Z]))/;
const GENERIC_LABEL_PATTERN = /^(?:www\d?|m|shop|store|com?|net|org|[a-z]{2})$/;
const STORE_SUFFIX_PATTERN =
  /^(?:com|co|net|shop|store|online|official|site|usa|canada|australia|[a-z]{2})$/;

function splitWords(text: string): string[] {
  return text
    .slice(0, MAX_COMPARED_LENGTH)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u2bff\u3000-\u303f]+/)
    .filter((word) => word !== '');
}

function getNameKey(text: string): string {
  return splitWords(text).join('').replace(/^the/, '');
}

/**
 * Returns the share of the words of `name` that occur in `title`, from 0 to 1. Extra words in
 * `title` lower it slightly, so that of two contained names the longer one scores higher.
 */
export function getTitleSimilarity(name: string, title: string): number {
  const nameWords = new Set(splitWords(name));
  const titleWords = new Set(splitWords(title));
  const sharedCount = [...nameWords].filter((word) => titleWords.has(word)).length;
  if (sharedCount === 0) return 0;
  return (0.7 * sharedCount) / nameWords.size + (0.3 * sharedCount) / titleWords.size;
}

/** Returns the normalized names by which a page can refer to its store. */
export function getStoreNames(url: URL | null, siteName: string | null): string[] {
  const labels = url?.hostname.split('.').slice(0, -1) ?? [];
  const distinctiveLabels = labels.filter((label) => !GENERIC_LABEL_PATTERN.test(label));
  return [...(distinctiveLabels.length > 0 ? distinctiveLabels : labels.slice(-1)), siteName ?? '']
    .map(getNameKey)
    .filter((name) => name !== '');
}

/** Matches "Amazon.co.uk" and "Thomann UK", but not a product that starts with the brand. */
function isStoreName(text: string, storeNames: readonly string[]): boolean {
  const words = splitWords(text).filter((word, index) => index > 0 || word !== 'the');
  return words.some(
    (_, index) =>
      storeNames.includes(words.slice(0, index + 1).join('')) &&
      words.slice(index + 1).every((word) => STORE_SUFFIX_PATTERN.test(word)),
  );
}

/** After a separator, a short phrase with the store's name is a suffix: "Shop at Acme today". */
function isStoreSuffix(text: string, storeNames: readonly string[]): boolean {
  const key = getNameKey(text);
  const isShort = splitWords(text).length <= MAX_STORE_PART_WORD_COUNT;
  const overlapsName = storeNames.some(
    (name) =>
      Math.min(name.length, key.length) >= MIN_PARTIAL_NAME_LENGTH &&
      (key.includes(name) || name.startsWith(key)),
  );
  return isStoreName(text, storeNames) || (isShort && overlapsName);
}

/** Drops the store's name from either end of `text`. Returns null when nothing else is left. */
export function removeStoreName(text: string, storeNames: readonly string[]): string | null {
  const pieces = (normalizeTitle(text, MAX_COMPARED_LENGTH) ?? '').split(SEPARATOR_PATTERN);
  const startIndex = isStoreName(pieces[0] ?? '', storeNames) ? 2 : 0;
  const suffixIndex = pieces.findIndex(
    (piece, index) => index > startIndex && index % 2 === 0 && isStoreSuffix(piece, storeNames),
  );
  const endIndex = suffixIndex < 0 ? pieces.length : suffixIndex - 1;
  return normalizeTitle(pieces.slice(startIndex, endIndex).join(''));
}
