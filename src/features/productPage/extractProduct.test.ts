import fc from 'fast-check';

import { buildJsonLd, buildMetaTags, PAGE_URL } from './__fixtures__/pageMarkup';
import { extractProduct } from './extractProduct';

const PRODUCT_URL = 'https://acme.example/products/kettle';
const MARKUP_PIECES = [
  ...['<', '>', '"', '&#', '<!--', '-->', '</script>', '<style>', '</div>', '<h1>', '</h1>'],
  ...['<script type="application/ld+json">', '<meta property="og:title" content="', '\ud83d'],
  ...['<meta property="og:price:amount" content="', '<p class="price">', '$', '1.299', '<del>'],
  ...['<div itemtype="https://schema.org/Product">', '<b itemprop="price">', '<base href="'],
];
const SCHEMA_PROPERTIES =
  '@id @graph name image url sku offers price priceCurrency priceSpecification hasVariant'.split(
    ' ',
  );

function expectStorableResult(html: string, url: string): void {
  const product = extractProduct(html, url);
  expect(product?.title ?? 'title').toMatch(/^[^\p{Cc}\p{Cs}]{1,200}$/u);
  expect(product?.price ?? 1).toBeGreaterThan(0);
  expect(product?.currency ?? 'USD').toMatch(/^[A-Z]{3}$/);
  expect(product?.imageUrl ?? 'https://').toMatch(/^https:\/\//);
}

describe('extractProduct', () => {
  it.each([
    ['a product type', buildMetaTags({ 'og:type': 'product', 'og:title': 'Kettle' }), PAGE_URL],
    ['only an Open Graph title', buildMetaTags({ 'og:title': 'Kettle' }), PAGE_URL],
    ['a product path', '<h1>Kettle</h1>', PRODUCT_URL],
    ['a cart button', '<h1>Kettle</h1><button>Add to bag</button>', PAGE_URL],
  ])('returns a partial result for a page with %s and no price', (_description, html, url) => {
    expect(extractProduct(html, url)).toEqual({
      title: 'Kettle',
      price: null,
      currency: null,
      imageUrl: null,
    });
  });

  it('reads a page whose only product markup is one price after the heading', () => {
    const html = '<h1>Kettle</h1><p class="price">£30</p>';
    expect(extractProduct(html, PAGE_URL)).toMatchObject({ price: 30, currency: 'GBP' });
  });

  it.each([
    'Just a moment...',
    'Robot or human?',
    'Access Denied',
    'Attention Required! | Firewall',
    '404 Not Found',
    'Sorry! Something went wrong!',
    'Acme | Page not found',
  ])('returns null for a page titled "%s"', (title) => {
    const html = `<title>${title}</title>${buildMetaTags({ 'og:title': title })}<h1>${title}</h1>`;
    expect(extractProduct(html, PRODUCT_URL)).toBeNull();
  });

  it('reads past a custom element whose name starts with "style"', () => {
    const html = `<style-picker>${buildMetaTags({ 'og:price': '30' })}</style-picker>`;
    expect(extractProduct(html, PAGE_URL)?.price).toBe(30);
  });

  it('reads a product whose name contains an error phrase', () => {
    const html = '<h1>Access Denied T-Shirt</h1>';
    const url = 'https://acme.example/products/access-denied-t-shirt';
    expect(extractProduct(html, url)?.title).toBe('Access Denied T-Shirt');
  });

  it.each([
    ['an empty page', '', PRODUCT_URL],
    ['a challenge in an unlisted language', '<h1>Oletko ihminen?</h1>', PRODUCT_URL],
    ['a page named only after the store', buildMetaTags({ 'og:title': 'Acme' }), PRODUCT_URL],
    ['a home page', buildMetaTags({ 'og:title': 'Kitchen goods' }), 'https://acme.example/'],
    ['an article', buildMetaTags({ 'og:type': 'article', 'og:title': 'Tea tips' }), PAGE_URL],
    [
      'a listing',
      `<h1>Kettles</h1>${'<p class="price">$5</p><button>Add to cart</button>'.repeat(4)}`,
      PAGE_URL,
    ],
  ])('returns null for %s', (_description, html, url) => {
    expect(extractProduct(html, url)).toBeNull();
  });

  it.each(['<div class="price">', '<meta content="', '<script ', '<!--', '<h1>'])(
    'reads the tags before 100,000 unclosed repetitions of %s',
    (repeatedText) => {
      const html = buildMetaTags({ 'og:price:amount': '30' }) + repeatedText.repeat(100_000);
      expect(extractProduct(html, PAGE_URL)?.price).toBe(30);
    },
  );

  it('returns a storable result for arbitrary markup and URLs', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...MARKUP_PIECES));
    const url = fc.oneof(fc.string(), fc.webUrl(), fc.constant(PRODUCT_URL));
    fc.assert(
      fc.property(fc.array(piece, { size: 'medium' }), url, (pieces, pageUrl) => {
        expectStorableResult(pieces.join(''), pageUrl);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('returns a storable result for arbitrary JSON-LD', () => {
    const key = fc.constantFrom(...SCHEMA_PROPERTIES);
    const node = fc.object({ key, maxDepth: 3, stringUnit: 'binary' });
    fc.assert(
      fc.property(node, (fields) => {
        expectStorableResult(buildJsonLd({ ...fields, '@type': 'Product' }), PAGE_URL);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
