import { isAmazonPage, type Page } from '../page';
import { type DisplayedPrice, findDisplayedPrices } from './findDisplayedPrices';

const LENGTH_BEFORE_HEADING = 4_000;
const LENGTH_AFTER_HEADING = 8_000;

/** Returns the prices just after the heading or, without any, those just before it. */
export function findPricesNearHeading(page: Page): DisplayedPrice[] {
  if (!page.heading || isAmazonPage(page)) return [];
  const { markup, market } = page;
  const { index } = page.heading;
  const pricesAfter = findDisplayedPrices(
    markup.slice(index, index + LENGTH_AFTER_HEADING),
    market,
  );
  if (pricesAfter.length > 0) return pricesAfter;
  const startIndex = markup.indexOf('<', Math.max(0, index - LENGTH_BEFORE_HEADING));
  return findDisplayedPrices(markup.slice(startIndex, index), market);
}
