import { escapeUTF8 as escapeHtml } from 'entities/escape';

import { createUrgencyClassifier } from '@/features/returns/deadline';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatDate } from '@/lib/formatDate';
import { memoize } from '@/lib/memoize';
import { formatCount } from '@/lib/text';
import { PRINT_STYLES } from '@/theme/printStyles';

import { EXPORT_COLUMNS } from './exportColumns';

const STATUS_LABELS = { urgent: 'Urgent', later: 'Open', missed: 'Missed', done: 'Done' };
/** The PDF library renders in a WebView with JavaScript and, on Android, file access. */
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

export function buildPdfHtml(
  items: readonly ReturnItem[],
  today: CalendarDate,
  locale: string,
): string {
  const classifyDeadline = createUrgencyClassifier(today);
  const formatCellDate = memoize((date: CalendarDate) => formatDate(date, locale, 'shortWithYear'));

  function buildRow(item: ReturnItem): string {
    const group = item.status === 'done' ? 'done' : classifyDeadline(item.deadline);
    const readableValues: Record<string, string> = {
      purchaseDate: formatCellDate(item.purchaseDate),
      deadline: formatCellDate(item.deadline),
      status: STATUS_LABELS[group],
    };
    const cells = EXPORT_COLUMNS.map(
      ({ name, getValue }) =>
        `<td class="${name}">${escapeHtml(readableValues[name] ?? getValue(item))}</td>`,
    );
    return `<tr class="${group}">${cells.join('')}</tr>`;
  }

  const headerCells = EXPORT_COLUMNS.map(
    ({ name, heading }) => `<th class="${name}">${heading}</th>`,
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<title>Keepby returns</title><style>${PRINT_STYLES}</style></head><body>
<header><h1>Keepby</h1><span>${formatCount(items.length, 'return')} · Exported ${escapeHtml(formatDate(today, locale, 'long'))}</span></header>
<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>
${items.map(buildRow).join('\n')}
</tbody></table>
<footer>Return windows are typical values. Confirm each date on your order.</footer>
</body></html>`;
}
