import { getRegion } from '@/lib/locale';
import type { StorePreset } from '@/services/storePreset';

const MAX_SUGGESTION_COUNT = 3;
const MIN_INFIX_LENGTH = 3;

/** Lower ranks sort first. */
const MATCH_RANK = { exactName: 0, namePrefix: 1, wordPrefix: 2, aliasPrefix: 3, infix: 4 };

/** Splits `text` into lower-case words without accents, punctuation or the conjunction "and". */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word, index) => word !== '' && (word !== 'and' || index === 0));
}

function normalizeName(name: string): string {
  return splitWords(name).join('');
}

function getMatchRank(preset: StorePreset, normalizedQuery: string): number | null {
  const words = splitWords(preset.name);
  const name = words.join('');
  if (name === normalizedQuery) return MATCH_RANK.exactName;
  if (name.startsWith(normalizedQuery)) return MATCH_RANK.namePrefix;
  if (words.some((_, index) => words.slice(index).join('').startsWith(normalizedQuery))) {
    return MATCH_RANK.wordPrefix;
  }
  if (preset.receiptAliases?.some((alias) => normalizeName(alias).startsWith(normalizedQuery))) {
    return MATCH_RANK.aliasPrefix;
  }
  const isInfix = normalizedQuery.length >= MIN_INFIX_LENGTH && name.includes(normalizedQuery);
  return isInfix ? MATCH_RANK.infix : null;
}

/** Returns `presets` with those of the country of `locale` first, otherwise in table order. */
function sortByCountry(presets: readonly StorePreset[], locale: string): StorePreset[] {
  const country = getRegion(locale);
  return [
    ...presets.filter((preset) => preset.countries?.includes(country)),
    ...presets.filter((preset) => !preset.countries?.includes(country)),
  ];
}

/** Returns suggestions for a partly typed store name, best first and one per name. */
export function searchStores(
  query: string,
  presets: readonly StorePreset[],
  locale: string,
): StorePreset[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return [];

  const matches = sortByCountry(presets, locale).flatMap((preset) => {
    const rank = getMatchRank(preset, normalizedQuery);
    return rank === null ? [] : [{ preset, rank }];
  });
  return matches
    .filter(({ preset }, index) =>
      matches.slice(0, index).every((earlier) => earlier.preset.name !== preset.name),
    )
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ preset }) => preset);
}

/** Returns the preset named `name`, ignoring case, accents and punctuation. */
export function findStoreByName(
  name: string,
  presets: readonly StorePreset[],
  locale: string,
): StorePreset | null {
  const normalizedName = normalizeName(name);
  const matches = presets.filter((preset) => normalizeName(preset.name) === normalizedName);
  return sortByCountry(matches, locale)[0] ?? null;
}
