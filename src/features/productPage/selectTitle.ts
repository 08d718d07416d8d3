import type { Page } from './page';
import type { Reading } from './readers/reading';
import { getTitleSimilarity, removeStoreName } from './titleText';

const MIN_HEADING_SIMILARITY = 0.7;
const MIN_TITLE_SIMILARITY = 0.5;

/**
 * Returns the first title in `readings` without the store's name. A later title that the heading
 * confirms replaces a first one that does not name the product, such as a slogan.
 */
export function selectTitle(readings: readonly Reading[], page: Page): string | null {
  const titles = readings.flatMap(
    ({ title }) => removeStoreName(title ?? '', page.storeNames) ?? [],
  );
  const [firstTitle] = titles;
  if (!firstTitle) return null;

  const headingTitle = titles.find(
    (title) => getTitleSimilarity(title, page.heading?.text ?? '') >= MIN_HEADING_SIMILARITY,
  );
  const isSlogan =
    headingTitle && getTitleSimilarity(headingTitle, firstTitle) < MIN_TITLE_SIMILARITY;
  return isSlogan ? headingTitle : firstTitle;
}
