import type { StorePreset } from '@/services/storePreset';

import { findMisreadKey } from './findMisreadKey';
import { normalizeReceiptText } from './normalizeReceiptText';
import { getStoreNameIndex, splitNameWords, type StoreNameIndex } from './storeNameIndex';

interface ReceiptLine {
  words: string[];
  isHeader: boolean;
  isItem: boolean;
  namesSeller: boolean;
  /** The words that remain without a greeting, a store number and logo debris, joined. */
  standaloneKey: string;
}

const MAX_HEADER_LINE_COUNT = 8;
const MAX_INITIALS_LENGTH = 2;
const MAX_ACRONYM_LENGTH = 3;

/** Names that are also ordinary words, people or towns. They count only alone in the header. */
const ORDINARY_WORD_KEYS = new Set(
  `aboutyou apple bol boots burlington chapters chewy davidjones dell gap habitat hollister indigo
  michaels myer newlook next otto overstock revolve ross samsung saturn staples target theiconic
  very`.split(/\s+/),
);
/** Stores whose products, gift cards or services appear on the receipts of other stores. */
const BRAND_KEY_PREFIX = /^(?:adidas|amazon|amzn|apple|dell|ebay|etsy|homegoods|nike|samsung)/;

const PRICE = /(?<![\d.,])\d{1,6}[.,]\d\d(?![.,]?\d)/;
const PRICE_LINE = /^\W{0,2}\d{1,6}[.,]\d\d(?: ?[a-z]{1,2})?$/;
const ITEM_MARKER = /^\d{6,} [a-z]|gift ?card/;
const SELLER_PHRASE = /(?:shopping|shop) (?:at|with)|welcome to|sold by|for choosing/;
const HEADER_FILLER = /^(?:welcome|to|store|no|inc|ltd|\d+)$/;

function getStandaloneKey(words: readonly string[]): string {
  const nameWords = words.filter((word) => !HEADER_FILLER.test(word));
  // Recognition reads a logo beside the name as one character: "O TARGET".
  const hasLogoCharacter = nameWords.length === 2 && nameWords[0]?.length === 1;
  return nameWords.slice(hasLogoCharacter && nameWords[1]?.length !== 1 ? 1 : 0).join('');
}

function parseLines(rawText: string): ReceiptLine[] {
  const lines = normalizeReceiptText(rawText).split('\n');
  let isHeader = true;
  return lines.map((line, index) => {
    const hasPrice = PRICE.test(line);
    // Recognition often puts the price column on a line of its own.
    const isItem =
      index > 0 && (hasPrice || ITEM_MARKER.test(line) || PRICE_LINE.test(lines[index + 1] ?? ''));
    isHeader &&= index < MAX_HEADER_LINE_COUNT && !hasPrice;
    const words = splitNameWords(line);
    const namesSeller = SELLER_PHRASE.test(line);
    return { words, isHeader, isItem, namesSeller, standaloneKey: getStandaloneKey(words) };
  });
}

/** Returns the keys that consecutive `words` from `startIndex` spell, longest first. */
function matchKeys(words: readonly string[], startIndex: number, index: StoreNameIndex): string[] {
  const keys: string[] = [];
  let prefix = '';
  for (let wordIndex = startIndex; wordIndex < words.length; wordIndex++) {
    prefix += words[wordIndex];
    if (!index.keyPrefixes.has(prefix)) break;
    if (index.presetsByKey.has(prefix)) keys.unshift(prefix);
  }
  return keys;
}

function isStoreMention(key: string, line: ReceiptLine): boolean {
  if (ORDINARY_WORD_KEYS.has(key) || key.length <= MAX_INITIALS_LENGTH) {
    return line.isHeader && line.standaloneKey === key;
  }
  if (BRAND_KEY_PREFIX.test(key) || key.length <= MAX_ACRONYM_LENGTH) {
    return line.isHeader || line.namesSeller;
  }
  return true;
}

function findExactKey(lines: readonly ReceiptLine[], index: StoreNameIndex): string | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    if (line.isItem) continue;
    // A name can continue on the next line.
    const words = [...line.words, ...(lines[lineIndex + 1]?.words ?? [])];
    const key = line.words
      .flatMap((_, wordIndex) => matchKeys(words, wordIndex, index))
      .find((matchedKey) => isStoreMention(matchedKey, line));
    if (key !== undefined) return key;
  }
  return undefined;
}

function findMisreadHeaderKey(
  lines: readonly ReceiptLine[],
  index: StoreNameIndex,
): string | undefined {
  const keys = [...index.presetsByKey.keys()].filter((key) => !ORDINARY_WORD_KEYS.has(key));
  return lines
    .filter((line) => line.isHeader && !line.isItem)
    .map((line) => findMisreadKey(line.words, keys))
    .find((key) => key !== undefined);
}

/** Returns the first store that a line names; of one chain's presets, the one for `region`. */
export function findReceiptStore(
  rawText: string,
  presets: readonly StorePreset[],
  region: string,
): StorePreset | null {
  const index = getStoreNameIndex(presets);
  const lines = parseLines(rawText);
  const key = findExactKey(lines, index) ?? findMisreadHeaderKey(lines, index);
  if (key === undefined) return null;
  const matches = index.presetsByKey.get(key) ?? [];
  return matches.find((preset) => preset.countries?.includes(region)) ?? matches[0] ?? null;
}
