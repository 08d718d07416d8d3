import { URLSearchParams } from 'whatwg-url-minimum';

import { collapseWhitespace, truncateText } from '@/lib/text';

const ADD_LINK_PATTERN = /^keepby:\/\/add\/?(?:\?([^#]*)|#|$)/i;
const MAX_SHARED_TEXT_LENGTH = 8192;

/** Reads `keepby://add?text=…`. Returns null for any other URL. */
export function parseDeepLink(url: string): { linkText: string } | null {
  const match = ADD_LINK_PATTERN.exec(url);
  if (!match) return null;
  const text = new URLSearchParams(match[1] ?? '').get('text') ?? '';
  return { linkText: truncateText(collapseWhitespace(text), MAX_SHARED_TEXT_LENGTH) };
}
