import { URL } from 'whatwg-url-minimum';

import type { VariantOffer } from './listVariantOffers';

const MIN_IDENTIFIER_LENGTH = 3;
const MAX_URL_LENGTH = 2_000;

/** The page URL in the forms that variants are compared with. */
interface LinkParts {
  url: URL;
  /** Lower-case query values and path segments, without a file extension. */
  values: Set<string>;
}

/** Counts the query parameters that `variantUrl` shares with the page, plus 1 for the path. */
function getUrlScore(variantUrl: string, pageUrl: URL): number {
  const url = URL.parse(variantUrl.slice(0, MAX_URL_LENGTH).replace(/&amp;/g, '&'), pageUrl);
  if (!url) return 0;
  const comparedParameters = [...url.searchParams].filter(([name]) =>
    pageUrl.searchParams.has(name),
  );
  const isConsistent = comparedParameters.every(
    ([name, value]) => pageUrl.searchParams.get(name) === value,
  );
  return isConsistent ? comparedParameters.length + Number(url.pathname === pageUrl.pathname) : 0;
}

function getLinkScore({ urls, identifiers }: VariantOffer, link: LinkParts): number {
  const hasLinkedIdentifier = identifiers.some(
    (identifier) =>
      identifier.length >= MIN_IDENTIFIER_LENGTH && link.values.has(identifier.toLowerCase()),
  );
  const urlScore = Math.max(0, ...urls.map((url) => getUrlScore(url, link.url)));
  return urlScore + (hasLinkedIdentifier ? 2 : 0);
}

/** Returns the offers that `pageUrl` selects, or none when it does not tell them apart. */
export function findLinkedOffers(offers: readonly VariantOffer[], pageUrl: URL): VariantOffer[] {
  const segments = pageUrl.pathname.split('/').map((segment) => segment.replace(/\.\w+$/, ''));
  const values = [...pageUrl.searchParams.values(), ...segments];
  const link = { url: pageUrl, values: new Set(values.map((value) => value.toLowerCase())) };

  const scores = offers.map((offer) => getLinkScore(offer, link));
  const bestScore = Math.max(...scores);
  const linkedOffers = offers.filter((_, index) => scores[index] === bestScore);
  const isSelective = linkedOffers.length < offers.length || (offers.length === 1 && bestScore > 1);
  return isSelective ? linkedOffers : [];
}
