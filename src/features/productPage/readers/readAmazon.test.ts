import { extractProduct, type ProductDetails } from '../extractProduct';

const TITLE = '<h1 id="title"><span id="productTitle">\n Steel Kettle \n</span></h1>';
const SPLIT_PRICE = `<span class="a-price priceToPay"><span class="a-offscreen"> </span><span><span
  class="a-price-symbol">$</span><span class="a-price-whole">30<span class="a-price-decimal"
  >.</span></span><span class="a-price-fraction">50</span></span></span>`;
const LIST_PRICE = '<span class="a-price a-text-price"><span>$40.00</span></span>';

function extractAmazonProduct(content: string, domain = 'amazon.com'): ProductDetails | null {
  return extractProduct(TITLE + content, `https://www.${domain}/dp/B000000001`);
}

describe('Amazon markup', () => {
  it.each([
    ['desktop', `<div id="corePriceDisplay_desktop_feature_div">${LIST_PRICE}${SPLIT_PRICE}</div>`],
    ['mobile', `<div id="corePriceDisplay_mobile_feature_div">${SPLIT_PRICE}</div>`],
    ['price block', '<span id="priceblock_ourprice">$30.50</span>'],
    [
      'other sellers',
      '<div id="olp_feature_div">New (7) <b class="a-color-price">$30.50</b></div>',
    ],
  ])('reads the %s layout', (_description, content) => {
    expect(extractAmazonProduct(content)).toMatchObject({
      title: 'Steel Kettle',
      price: 30.5,
      currency: 'USD',
    });
  });

  it.each([
    ['amazon.ca', '$30.50', 'CAD'],
    ['amazon.com.au', '$30.50', 'AUD'],
    ['amazon.co.jp', '￥3,050', 'JPY'],
    ['amazon.com', 'EUR 30.50', 'EUR'],
  ])('reads the currency on %s of %s', (domain, price, expectedCurrency) => {
    const product = extractAmazonProduct(`<span id="price_inside_buybox">${price}</span>`, domain);
    expect(product?.currency).toBe(expectedCurrency);
  });

  it('returns no price for an unavailable product beside other products', () => {
    const content = `<div id="outOfStock">Currently unavailable.</div>${SPLIT_PRICE}`;
    expect(extractAmazonProduct(content)).toMatchObject({ title: 'Steel Kettle', price: null });
  });

  it('falls back to the large image when src is inline data', () => {
    const image = '<img id="landingImage" src="data:," data-old-hires="https://cdn.example/k.jpg">';
    expect(extractAmazonProduct(image)?.imageUrl).toBe('https://cdn.example/k.jpg');
  });
});
