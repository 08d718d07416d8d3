import type { Page } from './page';
import type { Reading } from './readers/reading';
import { getTitleSimilarity, removeStoreName } from './titleText';

const MIN_CONFIRMING_SIMILARITY = 0.7;
const MIN_NAMING_SIMILARITY = 0.55;
/** Separators and words that shops add to a product name for search engines. */
const SEARCH_TEXT_PATTERN =
  /\||(?:^| )(?:buy|shop|online|reviews|for sale|kaufen|bestellen|acheter|achat|comprar?|kopen|купить)(?: |$)/i;

/** Returns the product name on which the heading and a second source agree. */
function findConfirmedName(titles: readonly string[], page: Page): string | null {
  const heading = removeStoreName(page.heading?.text ?? '', page.storeNames);
  if (!heading) return null;
  const matchingTitle = titles.find(
    (title) =>
      !SEARCH_TEXT_PATTERN.test(title) &&
      getTitleSimilarity(title, heading) >= MIN_CONFIRMING_SIMILARITY &&
      getTitleSimilarity(heading, title) >= MIN_NAMING_SIMILARITY,
  );
  const isHeadingConfirmed = [...titles, page.documentTitle].some(
    (title) => getTitleSimilarity(heading, title) >= MIN_CONFIRMING_SIMILARITY,
  );
  return matchingTitle ?? (isHeadingConfirmed ? heading : null);
}

/**
 * Returns the first title in `readings` without the store's name. The name that the heading
 * confirms replaces a slogan, an abbreviation or a title written for search engines.
 */
export function selectTitle(readings: readonly Reading[], page: Page): string | null {
  const titles = readings.flatMap(
    ({ title }) => removeStoreName(title ?? '', page.storeNames) ?? [],
  );
  const [firstTitle] = titles;
  if (!firstTitle) return null;
  const name = findConfirmedName(titles, page);
  if (!name) return firstTitle;

  const namesProduct = getTitleSimilarity(name, firstTitle) >= MIN_NAMING_SIMILARITY;
  return namesProduct && !SEARCH_TEXT_PATTERN.test(firstTitle) ? firstTitle : name;
}
