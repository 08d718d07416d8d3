import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { CalendarDate } from '@/lib/calendarDate';
import { fromMinorUnits, toMinorUnits } from '@/lib/money';
import { compareStrings } from '@/lib/text';

import { createUrgencyClassifier } from './deadline';

export interface Split {
  urgent: number;
  later: number;
}

export interface CurrencyTotal extends Split {
  currency: string;
  amount: number;
}

export interface Totals {
  /** The device currency first, then by code. Empty when no returnable item has a price. */
  byCurrency: CurrencyTotal[];
  itemCounts: Split;
}

/** Sums the open, unexpired items in minor units. Currencies are never converted. */
export function computeTotals(
  items: readonly ReturnItem[],
  today: CalendarDate,
  deviceCurrency: string,
): Totals {
  const classifyDeadline = createUrgencyClassifier(today);
  const itemCounts = { urgent: 0, later: 0 };
  const minorUnitsByCurrency = new Map<string, Split>();
  for (const { status, deadline, price, currency } of items) {
    const urgency = classifyDeadline(deadline);
    if (status === 'done' || urgency === 'missed') continue;
    itemCounts[urgency] += 1;
    if (price === null) continue;
    const minorUnits = minorUnitsByCurrency.get(currency) ?? { urgent: 0, later: 0 };
    minorUnits[urgency] += toMinorUnits(price, currency);
    minorUnitsByCurrency.set(currency, minorUnits);
  }

  const getSortKey = ({ currency }: CurrencyTotal): string =>
    currency === deviceCurrency ? '' : currency;
  const byCurrency = Array.from(minorUnitsByCurrency, ([currency, { urgent, later }]) => ({
    currency,
    amount: fromMinorUnits(urgent + later, currency),
    urgent: fromMinorUnits(urgent, currency),
    later: fromMinorUnits(later, currency),
  })).sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)));
  return { byCurrency, itemCounts };
}
