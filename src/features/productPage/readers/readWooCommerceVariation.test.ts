import {
  buildJsonLd,
  createOfferNode,
  createProductNode,
  PAGE_URL,
} from '../__fixtures__/pageMarkup';
import { extractProduct } from '../extractProduct';

function buildPage(pricesBySize: Record<string, number>): string {
  const variations = Object.entries(pricesBySize).map(([size, price]) => ({
    attributes: { attribute_size: size },
    display_price: price,
  }));
  const attribute = JSON.stringify(variations).replaceAll('"', '&quot;');
  const jsonLd = buildJsonLd(createProductNode({ offers: createOfferNode(30) }));
  return `${jsonLd}<h1>Steel Kettle</h1><form data-product_variations="${attribute}"></form>`;
}

describe('WooCommerce variations', () => {
  it('prefers the linked variation to the structured price', () => {
    const html = buildPage({ small: 30, large: 45 });
    expect(extractProduct(html, `${PAGE_URL}?attribute_size=large`)).toMatchObject({
      price: 45,
      currency: 'USD',
    });
  });

  it('prefers the price that all variations share', () => {
    expect(extractProduct(buildPage({ small: 33, large: 33 }), PAGE_URL)?.price).toBe(33);
  });
});
