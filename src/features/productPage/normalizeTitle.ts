import { collapseWhitespace, truncateText } from '@/lib/text';

export const MAX_TITLE_LENGTH = 200;
const MAX_SCANNED_LENGTH = 2_000;
/** Control characters, lone surrogates and U+FFFD, which a wrong charset produces. */
const INVALID_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\ufffd]/gu;
/** Soft hyphens, zero-width spaces and bidirectional controls. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` as one storable line, or null when it has no letter or digit. */
export function normalizeTitle(text: string, maxLength: number = MAX_TITLE_LENGTH): string | null {
  const line = collapseWhitespace(
    text
      .trim()
      .slice(0, MAX_SCANNED_LENGTH)
      .replace(INVALID_CHARACTER_PATTERN, ' ')
      .replace(INVISIBLE_CHARACTER_PATTERN, ''),
  );
  return /[\p{L}\p{N}]/u.test(line) ? truncateText(line, maxLength).trim() : null;
}
