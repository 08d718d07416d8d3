import { URL } from 'whatwg-url-minimum';

import { getAmazonMarketplace, getAsin } from './amazonLink';

const DEVICE_SUBDOMAIN_PATTERN = /^(?:(?:www\d?|m|mobile|smile)\.)+(?=.+\.)/;
const TRACKING_PREFIX_PATTERN =
  /^(?:utm_|_|mc_|pd_rd_|pf_rd_|cm_|aff_|gad_|ga_|hsa_|pk_|mtm_|pr_|share_|refer_|ath[a-z]|itm[mp])/;
const TRACKING_PARAMETERS = new Set(
  `gclid gclsrc gbraid wbraid dclid fbclid msclkid ttclid twclid yclid igshid igsh srsltid epik
  irclickid irgwc clickid cjevent awc ranmid raneaid ransiteid affid afid affiliate tag cmpid cmp
  campaign campid customid toolid mkcid mkevt mkrid ssspo sssrc ssuid widget_ver media amdata hash
  ref ref_ referrer source src from spm scm lnk frs sr qid keywords social_share share smtt
  click_key click_sum wmlspartner adsredirect classtype`.split(/\s+/),
);
/** The only `_`-prefixed parameters that select a product. */
const IDENTIFIER_PATTERN = /^_(?:id|sku)$/;

function isTrackingParameter(name: string): boolean {
  if (IDENTIFIER_PATTERN.test(name)) return false;
  return TRACKING_PARAMETERS.has(name) || TRACKING_PREFIX_PATTERN.test(name);
}

/**
 * Returns a string that is equal for two links to the same product and variant. Ignores the scheme,
 * device subdomains, fragments, tracking parameters and parameter order.
 */
export function getProductKey(link: string): string | null {
  const url = URL.parse(link);
  if (!url) return null;

  const marketplace = getAmazonMarketplace(url);
  const asin = getAsin(url);
  if (marketplace && asin) return `amazon.${marketplace} ${asin}`;

  const hostname = url.hostname.replace(DEVICE_SUBDOMAIN_PATTERN, '');
  const path = url.pathname.replace(/\/$/, '');
  const parameters = [...url.searchParams]
    .filter(([name]) => !isTrackingParameter(name.toLowerCase()))
    .map(([name, value]) => `${name}=${value}`)
    .sort();
  return JSON.stringify([hostname, url.port, path, parameters]);
}
