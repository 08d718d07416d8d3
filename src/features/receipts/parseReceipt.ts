import type { CalendarDate } from '@/lib/calendarDate';
import { getRegion } from '@/lib/locale';
import type { StorePreset } from '@/services/storePreset';

import { findPurchaseDate } from './findPurchaseDate';
import { findReceiptStore } from './findReceiptStore';

export interface OcrSuggestion {
  /** The `name` of the matched preset. */
  storeName: string | null;
  purchaseDate: CalendarDate | null;
  rawText: string;
}

export interface ParseReceiptOptions {
  today: CalendarDate;
  /** A BCP 47 tag. Its region selects the day and month order, and among presets of one chain. */
  locale: string;
  presets: readonly StorePreset[];
}

const ENGLISH_LANGUAGE = /^en\b/i;

/** Returns the ISO 3166-1 code of `locale`: US for English without one, otherwise ''. */
function getReceiptRegion(locale: string): string {
  const defaultRegion = ENGLISH_LANGUAGE.test(locale) ? 'US' : '';
  return getRegion(locale) || defaultRegion;
}

/** Suggests a store and a purchase date for recognized text whose lines run top to bottom. */
export function parseReceipt(
  rawText: string,
  { today, locale, presets }: ParseReceiptOptions,
): OcrSuggestion {
  const region = getReceiptRegion(locale);
  return {
    storeName: findReceiptStore(rawText, presets, region)?.name ?? null,
    purchaseDate: findPurchaseDate(rawText, today, region),
    rawText,
  };
}
