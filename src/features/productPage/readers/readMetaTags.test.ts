import { buildMetaTags, PAGE_URL } from '../__fixtures__/pageMarkup';
import { extractProduct } from '../extractProduct';

function extractPrice(amount: string, currency: string): object | null {
  const tags = { 'product:price:amount': amount, 'product:price:currency': currency };
  return extractProduct(buildMetaTags({ 'og:title': 'Kettle', ...tags }), PAGE_URL);
}

describe('meta tags', () => {
  it('reads a page without og:type', () => {
    const html = buildMetaTags({
      'og:title': 'Kettle',
      'og:image': 'https://acme.example/k.jpg',
      'product:price:amount': '29.99',
      'product:price:currency': 'USD',
    });
    expect(extractProduct(html, PAGE_URL)).toEqual({
      title: 'Kettle',
      price: 29.99,
      currency: 'USD',
      imageUrl: 'https://acme.example/k.jpg',
    });
  });

  it('prefers the sale price', () => {
    const html = buildMetaTags({ 'product:price:amount': '40', 'product:sale_price:amount': '30' });
    expect(extractProduct(html, PAGE_URL)?.price).toBe(30);
  });

  it('reads reordered, single-quoted and upper-case tags', () => {
    const html = "<META CONTENT='12,50 €' NAME='og:price:amount'>";
    expect(extractProduct(html, PAGE_URL)).toMatchObject({ price: 12.5, currency: 'EUR' });
  });

  it.each([
    ['a comment', '<!-- ', ' -->'],
    ['a script', '<script>const html = `', '`</script>'],
  ])('ignores tags in %s', (_description, opening, closing) => {
    const hiddenTag = opening + buildMetaTags({ 'og:price:amount': '1' }) + closing;
    const html = hiddenTag + buildMetaTags({ 'og:price:amount': '2' });
    expect(extractProduct(html, PAGE_URL)?.price).toBe(2);
  });

  it.each([
    ['19.990', 'CLP', 19990],
    ['19.990', 'KWD', 19.99],
    ['19.990', 'USD', 19.99],
    ['19.833332', 'EUR', 19.83],
  ])('reads %s in %s', (amount, currency, price) => {
    expect(extractPrice(amount, currency)).toMatchObject({ price, currency });
  });

  it.each(['0.00', '-5', '1e21', '1000000000', 'Call us'])('rejects the price "%s"', (amount) => {
    expect(extractPrice(amount, 'USD')).toMatchObject({ price: null, currency: null });
  });

  it('rejects a currency that is not in ISO 4217', () => {
    expect(extractPrice('5', 'ABC')).toMatchObject({ price: 5, currency: null });
  });
});
