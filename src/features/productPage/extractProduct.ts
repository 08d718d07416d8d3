import { code as findCurrency } from 'currency-codes';
import { Parser } from 'htmlparser2';

import { MAX_PRICE } from '@/lib/money';

import { normalizeTitle } from './normalizeTitle';
import { parseRequestableUrl } from './parseRequestableUrl';

export interface ProductDetails {
  title: string | null;
  price: number | null;
  currency: string | null;
  imageUrl: string | null;
}

const MAX_HEAD_LENGTH = 100_000;

/** Reads the Open Graph tags of `html`. Returns null for a page that shows no product. */
export function extractProduct(html: string, pageUrl: string): ProductDetails | null {
  const tags = new Map<string, string>();
  new Parser({
    onopentag(name, { property, content }) {
      if (name === 'meta' && property && content) tags.set(property, content);
    },
  }).end(html.slice(0, MAX_HEAD_LENGTH));

  const title = normalizeTitle(tags.get('og:title') ?? '');
  if (title === null) return null;
  const amount = Number(tags.get('product:price:amount'));
  const price = amount > 0 && amount <= MAX_PRICE ? amount : null;
  const image = tags.get('og:image');
  return {
    title,
    price,
    currency: findCurrency(tags.get('product:price:currency') ?? '')?.code ?? null,
    imageUrl: image ? (parseRequestableUrl(image, pageUrl)?.href ?? null) : null,
  };
}
