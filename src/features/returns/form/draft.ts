import type { ProductFetchResult } from '@/features/productPage/fetchProduct';
import { parseProductLink } from '@/features/productPage/parseProductLink';
import { suggestTitle } from '@/features/productPage/suggestTitle';
import { windowDaysSchema } from '@/features/storage/returnItemSchema';
import { matchStore } from '@/features/stores/matchStore';
import { findStoreByName } from '@/features/stores/searchStores';
import { type CalendarDate, countDaysBetween } from '@/lib/calendarDate';
import { formatPriceInput, parsePriceInput } from '@/lib/priceInput';
import type { StorePreset } from '@/services/storePreset';

import type { ReturnFields } from '../returnActions';
import { parsePurchaseDate, parseStoreName, parseTitle } from './fieldParsers';

/** The values that the Add form shows. */
export interface Draft {
  linkText: string;
  title: string;
  storeName: string;
  priceText: string;
  currency: string;
  purchaseDate: CalendarDate;
  windowDays: number | null;
}

export interface DraftEdits extends Partial<Draft> {
  /** An exact last day. It replaces `windowDays` and stays put when the purchase date changes. */
  returnByDate?: CalendarDate;
}

export type DraftErrors = Partial<Record<keyof Draft, string>>;

export interface SubmittedLink {
  url: string;
  /** The pasted text, which may hold the product's name beside the link. */
  text: string;
}

/** What a submitted link contributes to the draft. */
export interface LinkDetails {
  url: string;
  store: StorePreset | null;
  storeName: string;
  title: string | null;
  price: number | null;
  currency: string | null;
  imageUrl: string | null;
}

export interface DraftEnvironment {
  today: CalendarDate;
  locale: string;
  deviceCurrency: string;
  presets: readonly StorePreset[];
}

/** `result` is undefined while the page is being read. */
export function getLinkDetails(
  link: SubmittedLink,
  result: ProductFetchResult | undefined,
  presets: readonly StorePreset[],
): LinkDetails {
  const product = result?.product;
  const finalUrl = result?.finalUrl ?? link.url;
  // A failed read may have been redirected to a sign-in or challenge page on another host.
  const url = product ? finalUrl : link.url;
  const store = matchStore(finalUrl, presets) ?? matchStore(url, presets);
  return {
    url,
    store,
    storeName: store?.name ?? parseProductLink(url)?.hostname ?? '',
    title: product?.title ?? (result ? suggestTitle(link.text, link.url) : null),
    // A price whose currency is unknown would be labelled with the device currency.
    price: product?.currency ? product.price : null,
    currency: product?.currency ?? null,
    imageUrl: product?.imageUrl ?? null,
  };
}

/** Several regional presets share a name, so `preferredStore` wins when it has `storeName`. */
export function resolveStore(
  storeName: string,
  preferredStore: StorePreset | null,
  { presets, locale }: Pick<DraftEnvironment, 'presets' | 'locale'>,
): StorePreset | null {
  const namedStore = findStoreByName(storeName, presets, locale);
  return namedStore && namedStore.name === preferredStore?.name ? preferredStore : namedStore;
}

/** Lays the user's `edits` over the link's details, so a late response overwrites no edit. */
export function buildDraft(
  edits: DraftEdits,
  details: LinkDetails | null,
  environment: DraftEnvironment,
): { draft: Draft; store: StorePreset | null } {
  const linkStore = details?.store ?? null;
  const store =
    edits.storeName === undefined
      ? linkStore
      : (resolveStore(edits.storeName, linkStore, environment) ?? linkStore);
  const pageCurrency = details?.currency ?? environment.deviceCurrency;
  const currency = edits.currency ?? pageCurrency;
  const pagePrice = currency === pageCurrency ? (details?.price ?? null) : null;
  const purchaseDate = edits.purchaseDate ?? environment.today;
  const windowDays = edits.returnByDate
    ? windowDaysSchema.safeParse(countDaysBetween(purchaseDate, edits.returnByDate)).data
    : (edits.windowDays ?? store?.windowDays);
  const draft = {
    linkText: edits.linkText ?? '',
    title: edits.title ?? details?.title ?? '',
    storeName: edits.storeName ?? details?.storeName ?? '',
    priceText: edits.priceText ?? formatPriceInput(pagePrice, currency, environment.locale),
    currency,
    purchaseDate,
    windowDays: windowDays ?? null,
  };
  return { draft, store };
}

/** `fields` is null when `errors` has an entry. */
export function validateDraft(
  draft: Draft,
  { today, locale }: Pick<DraftEnvironment, 'today' | 'locale'>,
): { fields: Omit<ReturnFields, 'storeId' | 'url'> | null; errors: DraftErrors } {
  const title = parseTitle(draft.title);
  const storeName = parseStoreName(draft.storeName);
  const price = parsePriceInput(draft.priceText, draft.currency, locale);
  const purchaseDate = parsePurchaseDate(draft.purchaseDate, today);
  if (
    title.error === undefined &&
    storeName.error === undefined &&
    price.error === undefined &&
    purchaseDate.error === undefined &&
    draft.windowDays !== null
  ) {
    const fields = {
      title: title.value,
      storeName: storeName.value,
      price: price.value,
      currency: draft.currency,
      purchaseDate: purchaseDate.value,
      windowDays: draft.windowDays,
    };
    return { fields, errors: {} };
  }
  const errors = {
    title: title.error,
    storeName: storeName.error,
    priceText: price.error,
    purchaseDate: purchaseDate.error,
    windowDays: draft.windowDays === null ? 'Pick a return window' : undefined,
  };
  return { fields: null, errors };
}
