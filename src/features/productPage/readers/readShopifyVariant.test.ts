import { buildMetaTags } from '../__fixtures__/pageMarkup';
import { extractProduct } from '../extractProduct';

const PRODUCT_URL = 'https://acme.example/products/kettle';
const SCRIPTS = `<script>Shopify.currency = {"active":"CAD","rate":"1.0"};</script><script>
  var meta = {"product":{"id":1,"variants":[{"id":11,"price":3000},{"id":12,"price":4550}]}};
  </script>`;

describe('Shopify variants', () => {
  it('prefers the linked variant to the meta tags', () => {
    const html = buildMetaTags({ 'og:price:amount': '30.00' }) + SCRIPTS;
    expect(extractProduct(html, `${PRODUCT_URL}?variant=12`)).toMatchObject({
      price: 45.5,
      currency: 'CAD',
    });
  });

  it('reads the first variant when the theme declares no price', () => {
    expect(extractProduct(SCRIPTS, PRODUCT_URL)?.price).toBe(30);
  });
});
