import Papa from 'papaparse';

import type { ReturnItem } from '@/features/storage/returnItemSchema';

import { EXPORT_COLUMNS } from './exportColumns';

/** Excel reads the file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's default pattern misses multi-line cells and leading white space. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** RFC 4180. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function buildCsv(items: readonly ReturnItem[]): string {
  const header = EXPORT_COLUMNS.map((column) => column.name);
  const rows = items.map((item) => EXPORT_COLUMNS.map((column) => column.getValue(item)));
  const csv = Papa.unparse([header, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // Spreadsheets in many locales also split unquoted text at a semicolon or a tab.
    quotes: (value: string) => /[;\t]/.test(value),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
