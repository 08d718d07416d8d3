import { findLink } from './findLink';
import { parseRequestableUrl } from './parseRequestableUrl';

export interface ProductLink {
  /** An https URL that the app may request. */
  url: string;
  /** In lower case, without `www.`. */
  hostname: string;
}

/** Returns the first link in `text`, or null when there is none or it may not be requested. */
export function parseProductLink(text: string): ProductLink | null {
  const link = findLink(text);
  if (!link) return null;
  const hasScheme = /^https?:\/\//i.test(link.text);
  const url = parseRequestableUrl(hasScheme ? link.text : `https://${link.text}`);
  return url && { url: url.href, hostname: url.hostname.replace(/^www\.(?=.+\.)/, '') };
}
