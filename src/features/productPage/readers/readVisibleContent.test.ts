import { buildMetaTags, PAGE_URL } from '../__fixtures__/pageMarkup';
import { extractProduct, type ProductDetails } from '../extractProduct';

const PRICE = '<p class="price">$30.50</p>';

function extractAfterHeading(content: string, url = PAGE_URL): ProductDetails | null {
  const metaTags = buildMetaTags({ 'og:type': 'product' });
  return extractProduct(`${metaTags}<p>Cart: $0.99</p><h1>Steel Kettle</h1>${content}`, url);
}

describe('visible content', () => {
  it.each([
    ['a marked element', PRICE],
    ['an unmarked element', '<div class="text-xl">$30.50</div>'],
    ['superscript cents', '<p class="price">$30<sup>50</sup></p>'],
    [
      'cents in a plain element',
      '<p class="price"><span>$</span><span>30</span><span>50</span></p>',
    ],
    ['a struck price before it', '<p class="price"><del>$40.00</del> <ins>$30.50</ins></p>'],
    ['a labelled list price before it', `<p><span>Was</span> <b>$40.00</b></p>${PRICE}`],
    ['a shipping threshold before it', `<p>Free shipping over <b>$50</b></p>${PRICE}`],
    ['instalments before it', `<p>4 interest-free payments of <b>$7.63</b></p>${PRICE}`],
    ['a saving before it', `<p class="price-saving">$9.50</p>${PRICE}`],
    ['a hidden price before it', `<p class="price" hidden>$1.00</p>${PRICE}`],
    ['a sale class', '<p class="price"><b>$40.00</b> <b class="price--sale">$30.50</b></p>'],
  ])('reads a price with %s', (_description, content) => {
    expect(extractAfterHeading(content)).toMatchObject({ price: 30.5, currency: 'USD' });
  });

  it.each([
    ['a range', '<p class="price"><b>$30.50</b> – <b>$45.00</b></p>'],
    ['an amount without a currency', '<p class="price">30.50</p>'],
    ['a price in a link', `<a href="/tray">${PRICE}</a>`],
    ['a related-products section', `<div class="related-products">${PRICE}</div>`],
    ['a price under a recommendations heading', `<h2>You may also like</h2>${PRICE}`],
  ])('returns no price for %s', (_description, content) => {
    expect(extractAfterHeading(content)).toMatchObject({ title: 'Steel Kettle', price: null });
  });

  it.each([
    ['$30', 'https://acme.ca/kettle', 'CAD'],
    ['$30', 'https://acme.com/en-au/kettle', 'AUD'],
    ['$30 NZD', 'https://acme.com/kettle', 'NZD'],
    ['US $30', 'https://acme.ca/kettle', 'USD'],
    ['£30', 'https://acme.de/kettle', 'GBP'],
    ['30 kr', 'https://acme.se/kettle', 'SEK'],
    ['30 kr', 'https://acme.com/kettle', null],
  ])('resolves the currency of %s on %s', (price, url, currency) => {
    expect(extractAfterHeading(`<p>${price}</p>`, url)).toMatchObject({ price: 30, currency });
  });

  it('reads the image whose alternative text names the product', () => {
    const images = '<img src="/t.jpg" alt="Oak Tray"><img src="/k.jpg" alt="Steel Kettle">';
    expect(extractAfterHeading(images)?.imageUrl).toBe('https://acme.example/k.jpg');
  });
});
