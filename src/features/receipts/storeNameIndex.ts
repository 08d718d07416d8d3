import type { StorePreset } from '@/services/storePreset';

import { normalizeReceiptText } from './normalizeReceiptText';

/** A key is the words of one spelling of a store name, joined without spaces. */
export interface StoreNameIndex {
  presetsByKey: ReadonlyMap<string, readonly StorePreset[]>;
  keyPrefixes: ReadonlySet<string>;
}

/** Text that identifies a store whose name is printed only as a logo, by the key of an alias. */
const SLOGANS_BY_KEY = new Map([
  ['target', ['Expect More. Pay Less.', 'Target Circle', 'Target Run', 'informtarget.com']],
  ['homedepot', ['How doers get more done', 'More saving. More doing.']],
  ['walmart', ['Save money. Live better.']],
  ['ross', ['Dress for Less']],
]);

const APOSTROPHE = /['’`]/g;
const WORD_OR_AMPERSAND = /[\p{L}\d]+|&/gu;
const THREE_LETTERS = /[a-z].*[a-z].*[a-z]/;
const MAX_WORD_LENGTH = 40;

function normalizeWord(word: string): string {
  if (word === 'and') return '&';
  const canContainMisreadLetter = word.length <= MAX_WORD_LENGTH && THREE_LETTERS.test(word);
  return canContainMisreadLetter ? word.replace(/0/g, 'o') : word;
}

/** Splits a normalized `line` into words without punctuation; "and" becomes "&". */
export function splitNameWords(line: string): string[] {
  return (line.replace(APOSTROPHE, '').match(WORD_OR_AMPERSAND) ?? []).map(normalizeWord);
}

export function toNameKey(name: string): string {
  return splitNameWords(normalizeReceiptText(name)).join('');
}

function listKeys(preset: StorePreset): Set<string> {
  const nameKeys = [preset.name, ...(preset.receiptAliases ?? [])].map(toNameKey);
  const slogans = nameKeys.flatMap((key) => SLOGANS_BY_KEY.get(key) ?? []);
  return new Set([
    ...nameKeys,
    ...nameKeys.map((key) => key.replace(/&/g, '')),
    ...[...preset.domains, ...slogans].map(toNameKey),
  ]);
}

function buildStoreNameIndex(presets: readonly StorePreset[]): StoreNameIndex {
  const presetsByKey = new Map<string, StorePreset[]>();
  const keyPrefixes = new Set<string>();
  for (const preset of presets) {
    for (const key of listKeys(preset)) {
      presetsByKey.set(key, [...(presetsByKey.get(key) ?? []), preset]);
      for (let length = 1; length <= key.length; length++) keyPrefixes.add(key.slice(0, length));
    }
  }
  return { presetsByKey, keyPrefixes };
}

const indexCache = new WeakMap<readonly StorePreset[], StoreNameIndex>();

export function getStoreNameIndex(presets: readonly StorePreset[]): StoreNameIndex {
  const index = indexCache.get(presets) ?? buildStoreNameIndex(presets);
  indexCache.set(presets, index);
  return index;
}
