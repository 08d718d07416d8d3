import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { getFractionDigits } from '@/lib/money';

export interface ExportColumn {
  /** The CSV header. */
  name: string;
  /** The PDF header. */
  heading: string;
  getValue(item: ReturnItem): string;
}

export const EXPORT_COLUMNS: readonly ExportColumn[] = [
  { name: 'title', heading: 'Item', getValue: (item) => item.title },
  { name: 'store', heading: 'Store', getValue: (item) => item.storeName },
  {
    name: 'price',
    heading: 'Price',
    getValue: (item) => item.price?.toFixed(getFractionDigits(item.currency)) ?? '',
  },
  { name: 'currency', heading: 'Currency', getValue: (item) => item.currency },
  { name: 'purchaseDate', heading: 'Purchased', getValue: (item) => item.purchaseDate },
  { name: 'windowDays', heading: 'Days', getValue: (item) => String(item.windowDays) },
  { name: 'deadline', heading: 'Return by', getValue: (item) => item.deadline },
  { name: 'status', heading: 'Status', getValue: (item) => item.status },
];
