import { MAX_TITLE_LENGTH } from '@/features/productPage/normalizeTitle';
import { parseProductLink } from '@/features/productPage/parseProductLink';
import {
  MAX_STORE_NAME_LENGTH,
  MAX_WINDOW_DAYS,
  titleSchema,
  windowDaysSchema,
} from '@/features/storage/returnItemSchema';
import type { CalendarDate } from '@/lib/calendarDate';
import type { ParseResult } from '@/lib/parseResult';
import { collapseWhitespace } from '@/lib/text';

export const INVALID_LINK_MESSAGE = 'That isn’t a store link. It should look like store.com/item.';

export function parseTitle(text: string): ParseResult<string> {
  const title = collapseWhitespace(text);
  if (title === '') return { error: 'Enter what you bought' };
  return titleSchema.safeParse(title).success
    ? { value: title }
    : { error: `Use ${MAX_TITLE_LENGTH} characters or fewer` };
}

export function parseStoreName(text: string): ParseResult<string> {
  const storeName = collapseWhitespace(text);
  return storeName.length <= MAX_STORE_NAME_LENGTH
    ? { value: storeName }
    : { error: `Use ${MAX_STORE_NAME_LENGTH} characters or fewer` };
}

/** Empty text is no link. */
export function parseLink(text: string): ParseResult<string | null> {
  if (text.trim() === '') return { value: null };
  const link = parseProductLink(text);
  return link ? { value: link.url } : { error: INVALID_LINK_MESSAGE };
}

export function parsePurchaseDate(
  date: CalendarDate,
  today: CalendarDate,
): ParseResult<CalendarDate> {
  return date <= today ? { value: date } : { error: 'The purchase date can’t be in the future' };
}

/** Reads "45" or "45 days". */
export function parseWindowDays(text: string): ParseResult<number> {
  const digits = /^\s*(\d+)\s*(?:days?)?\s*$/i.exec(text)?.[1];
  const result = windowDaysSchema.safeParse(Number(digits));
  return result.success
    ? { value: result.data }
    : { error: `Enter a whole number of days from 1 to ${MAX_WINDOW_DAYS}` };
}
