import type { URL } from 'whatwg-url-minimum';

const AMAZON_HOSTNAME_PATTERN = /(?:^|\.)(?:amazon|amzn)\.((?:com?\.)?[a-z]{2,3})$/;
const ASIN_PATH_PATTERN =
  /\/(?:dp(?:\/product)?|gp\/product|gp\/aw\/d|gp\/offer-listing|ASIN)\/([A-Z0-9]{10})(?:\/|$)/i;

/** Returns the domain suffix of an Amazon marketplace ("co.uk"), or null for another host. */
export function getAmazonMarketplace(url: URL): string | null {
  return AMAZON_HOSTNAME_PATTERN.exec(url.hostname)?.[1] ?? null;
}

export function getAsin(url: URL): string | null {
  return ASIN_PATH_PATTERN.exec(url.pathname)?.[1]?.toUpperCase() ?? null;
}
