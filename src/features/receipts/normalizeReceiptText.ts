import { collapseWhitespace } from '@/lib/text';

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
const ACCENTED_LETTER = /[\u00c0-\u024f]/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

/** Returns `text` in lower case, without accents, empty lines or repeated whitespace. */
export function normalizeReceiptText(text: string): string {
  return text
    .toLowerCase()
    .replace(ACCENTED_LETTER, (letter) => letter.normalize('NFD'))
    .replace(COMBINING_ACCENT, '')
    .replace(DASH, '-')
    .split(LINE_BREAK)
    .map(collapseWhitespace)
    .filter((line) => line !== '')
    .join('\n');
}
