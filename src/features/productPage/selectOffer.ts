import type { Page } from './page';
import { selectDisplayedPrice } from './price/findDisplayedPrices';
import { findPricesNearHeading } from './price/findPricesNearHeading';
import type { Offer } from './price/offer';
import type { Reading } from './readers/reading';

/** Common VAT and GST rates, in percent. */
const TAX_RATES = [5, 5.5, 6, 7, 7.7, 8.1, 9, 10, 15, 19, 20, 21, 22, 23, 24, 25, 25.5, 27];

function isPriceWithTax(netOffer: Offer, { price, currency }: Offer): boolean {
  return (
    netOffer.currency === currency &&
    TAX_RATES.some((rate) => Math.abs(netOffer.price * (1 + rate / 100) - price) < 0.011)
  );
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

  const isListPrice =
    roles.includes('former') &&
    displayed.price < offer.price &&
    displayed.currency === offer.currency;
  const isNetPrice = offers.some((netOffer) => isPriceWithTax(netOffer, displayed));
  const isInMinorUnits = Math.round(displayed.price * 100) === offer.price;
  return isListPrice || isNetPrice || isInMinorUnits ? displayed : offer;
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
