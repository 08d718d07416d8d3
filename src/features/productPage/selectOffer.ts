import type { Page } from './page';
import {
  type DisplayedPrice,
  findDisplayedPrices,
  selectDisplayedPrice,
} from './price/findDisplayedPrices';
import type { Offer } from './price/offer';
import { isAmazonPage } from './readers/readAmazon';
import type { Reading } from './readers/reading';

const LENGTH_BEFORE_HEADING = 4_000;
const LENGTH_AFTER_HEADING = 8_000;
/** Standard VAT and GST rates, in percent. */
const TAX_RATES = [7.7, 8.1, 10, 15, 19, 20, 21, 22, 23, 24, 25, 25.5, 27];

function findPricesNearHeading(page: Page): DisplayedPrice[] {
  if (!page.heading || isAmazonPage(page)) return [];
  const { markup, market } = page;
  const { index } = page.heading;
  const pricesAfter = findDisplayedPrices(
    markup.slice(index, index + LENGTH_AFTER_HEADING),
    market,
  );
  if (pricesAfter.length > 0) return pricesAfter;
  const startIndex = markup.indexOf('<', index - LENGTH_BEFORE_HEADING);
  return findDisplayedPrices(markup.slice(startIndex, index), market);
}

function isPriceWithTax(netPrice: number, price: number): boolean {
  return TAX_RATES.some((rate) => Math.abs(netPrice * (1 + rate / 100) - price) < 0.015);
}

/** Corrects the declared `offers` where the page shows that another price is the one to pay. */
function reconcileWithDisplay(offers: readonly Offer[], page: Page): Offer | undefined {
  const [offer] = offers;
  if (!offer) return undefined;
  const displayedPrices = findPricesNearHeading(page);
  const displayed = selectDisplayedPrice(displayedPrices);
  const roles = displayedPrices
    .filter(({ price }) => price === offer.price)
    .map(({ role }) => role);
  if (!displayed || roles.some((role) => role !== 'former')) return offer;

  const displayedOffer = offers.find(({ price }) => price === displayed.price);
  if (displayedOffer) return displayedOffer;

  const isListPrice = roles.includes('former') && displayed.price < offer.price;
  const isNetPrice = offers.some(({ price }) => isPriceWithTax(price, displayed.price));
  const isCorrected = displayed.currency === offer.currency && (isListPrice || isNetPrice);
  return isCorrected ? { price: displayed.price, currency: displayed.currency } : offer;
}

/** Returns the linked variant's price, else the first one in `readings` that the page confirms. */
export function selectOffer(readings: readonly Reading[], page: Page): Offer | null {
  const offers = readings.flatMap((reading) => reading.offers ?? []);
  const linkedOffer = readings.find((reading) => reading.isLinkedVariant && reading.offers?.length)
    ?.offers?.[0];
  const offer = linkedOffer ?? reconcileWithDisplay(offers, page);
  if (!offer) return null;

  // A source that omits the currency takes it from one that has the same price.
  const samePriceOffers = linkedOffer
    ? offers
    : offers.filter(({ price }) => price === offer.price);
  const currency = offer.currency ?? samePriceOffers.find((other) => other.currency)?.currency;
  return { price: offer.price, currency: currency ?? null };
}
