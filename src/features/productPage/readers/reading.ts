import type { Page } from '../page';
import type { Offer } from '../price/offer';

/** What one source says about the page's product. */
export interface Reading {
  title?: string | null;
  /** The prices that the product can have, most likely first. */
  offers?: readonly Offer[];
  /** Set when `offers` belong to the variant that the page URL selects. */
  isLinkedVariant?: boolean;
  /** As written in the page, best first. */
  imageUrls?: readonly string[];
  /** Set when the source declares that the page shows a product. */
  declaresProduct?: boolean;
}

/** Returns null when the page does not have the reader's source. */
export type Reader = (page: Page) => Reading | null;
