import { URL } from 'whatwg-url-minimum';

export const MAX_URL_LENGTH = 4096;
const LABEL_PATTERN = /^[a-z0-9_-]{1,63}$/;
const TOP_LEVEL_DOMAIN_PATTERN = /^(?:[a-z]{2,}|xn--[a-z0-9-]+)$/;
const PRIVATE_TOP_LEVEL_DOMAINS = ['local', 'localhost', 'localdomain', 'internal', 'lan', 'arpa'];

/** The URL parser rewrites every IPv4 notation to dotted decimal, whose last label fails here. */
function isPublicHostname(hostname: string): boolean {
  const labels = hostname.split('.');
  const topLevelDomain = labels.at(-1) ?? '';
  return (
    labels.length >= 2 &&
    hostname.length <= 253 &&
    labels.every((label) => LABEL_PATTERN.test(label)) &&
    TOP_LEVEL_DOMAIN_PATTERN.test(topLevelDomain) &&
    !PRIVATE_TOP_LEVEL_DOMAINS.includes(topLevelDomain)
  );
}

/**
 * Resolves `text` against `baseUrl` and upgrades it to https. Returns null for other schemes,
 * user info, IP literals, local hostnames and results longer than MAX_URL_LENGTH.
 */
export function parseRequestableUrl(text: string, baseUrl?: string): URL | null {
  if (text.length > MAX_URL_LENGTH) return null;
  const url = URL.parse(text) ?? URL.parse(text, baseUrl);
  if (!url || (url.protocol !== 'https:' && url.protocol !== 'http:')) return null;
  if (url.username !== '' || url.password !== '') return null;

  const hostname = url.hostname.replace(/\.$/, '');
  if (!isPublicHostname(hostname)) return null;
  url.hostname = hostname;
  url.protocol = 'https:';
  return url.href.length <= MAX_URL_LENGTH ? url : null;
}
