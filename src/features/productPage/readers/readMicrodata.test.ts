import { PAGE_URL } from '../__fixtures__/pageMarkup';
import { extractProduct } from '../extractProduct';

function buildScope(content: string): string {
  return `<div itemscope itemtype="https://schema.org/Product">${content}</div>`;
}

const HEADING = '<h1 itemprop="name">Steel Kettle</h1>';
const OTHER_SCOPE = buildScope(
  '<b itemprop="name">Oak Tray</b><meta itemprop="price" content="5">',
);

describe('microdata', () => {
  it.each([
    '<meta itemprop="price" content="30.50"><meta itemprop="priceCurrency" content="EUR">',
    '<span itemProp="price">30,50 €</span>',
    '<span itemprop=price content=30.5>€30<sup>50</sup></span>',
    '<meta itemprop="lowPrice" content="30.50"><b itemprop="priceCurrency">€</b>',
  ])('reads %s', (price) => {
    expect(extractProduct(buildScope(HEADING + price), PAGE_URL)).toMatchObject({
      title: 'Steel Kettle',
      price: 30.5,
      currency: 'EUR',
    });
  });

  it('skips a product that precedes the one in the heading', () => {
    const html = OTHER_SCOPE + buildScope(`${HEADING}<meta itemprop="price" content="30">`);
    expect(extractProduct(html, PAGE_URL)?.price).toBe(30);
  });

  it('returns no price when only another product has one', () => {
    expect(extractProduct(buildScope(HEADING) + OTHER_SCOPE, PAGE_URL)?.price).toBeNull();
  });

  it('reads a single price outside any scope', () => {
    const html = '<h1>Steel Kettle</h1><meta itemprop="price" content="30">';
    expect(extractProduct(html, PAGE_URL)?.price).toBe(30);
  });
});
