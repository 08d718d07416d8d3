import {
  buildJsonLd,
  createOfferNode,
  createProductNode,
  PAGE_URL,
} from '../__fixtures__/pageMarkup';
import { extractProduct } from '../extractProduct';

const OFFER = createOfferNode(30);
const PRODUCT = createProductNode({ offers: OFFER });
const OTHER_PRODUCT = createProductNode({ name: 'Oak Tray', offers: createOfferNode(5) });
const PRODUCT_JSON = JSON.stringify(PRODUCT);
const EXPECTED_PRODUCT = { title: 'Steel Kettle', price: 30, currency: 'USD' };

describe('JSON-LD', () => {
  it.each([
    ['a top-level product', PRODUCT],
    ['an array', [{ '@type': 'WebSite' }, PRODUCT]],
    ['a graph', { '@graph': [PRODUCT] }],
    ['a main entity', { '@type': 'ItemPage', mainEntity: PRODUCT }],
    ['a lower-case type', { ...PRODUCT, '@type': 'product' }],
    ['a list of type URLs', { ...PRODUCT, '@type': ['Thing', 'https://schema.org/Product'] }],
    ['an offered item', createOfferNode(30, { itemOffered: createProductNode() })],
    ['a product group', createProductNode({ '@type': 'ProductGroup', hasVariant: [PRODUCT] })],
    ['a repeated product without offers', [createProductNode(), PRODUCT]],
    [
      'an offer reference',
      [createProductNode({ offers: { '@id': '#offer' } }), { ...OFFER, '@id': '#offer' }],
    ],
  ])('reads %s', (_description, value) => {
    expect(extractProduct(buildJsonLd(value), PAGE_URL)).toMatchObject(EXPECTED_PRODUCT);
  });

  it.each([
    ['a formatted string', createOfferNode('$30.00')],
    ['an aggregate offer', { lowPrice: '30', highPrice: '45', priceCurrency: 'USD' }],
    ['offers inside an aggregate', { lowPrice: 20, priceCurrency: 'USD', offers: [{ price: 30 }] }],
    ['the offer in stock', [createOfferNode(20, { availability: 'OutOfStock' }), OFFER]],
    ['the new item', [createOfferNode(20, { itemCondition: 'UsedCondition' }), OFFER]],
    ['a Salesforce price object', { lowprice: { sales: { value: 30, currency: 'USD' } } }],
    [
      'the specification that is not a list price',
      {
        priceSpecification: [
          { price: 40, priceCurrency: 'USD', priceType: 'https://schema.org/ListPrice' },
          { price: 30, priceCurrency: 'USD' },
        ],
      },
    ],
  ])('takes the price from %s', (_description, offers) => {
    const html = buildJsonLd(createProductNode({ offers }));
    expect(extractProduct(html, PAGE_URL)).toMatchObject(EXPECTED_PRODUCT);
  });

  it.each([
    ['a trailing comma', PRODUCT_JSON.replace(/}$/, ',}')],
    ['a raw line break', PRODUCT_JSON.replace('Steel ', 'Steel\n')],
    ['an invalid escape', PRODUCT_JSON.replace('Steel ', 'Steel\\ ')],
    ['a CDATA wrapper', `//<![CDATA[\n${PRODUCT_JSON}\n//]]>`],
    ['escaped quotation marks', PRODUCT_JSON.replaceAll('"', '&quot;')],
  ])('repairs %s', (_description, json) => {
    const html = `<script type="application/ld+json">${json}</script>`;
    expect(extractProduct(html, PAGE_URL)).toMatchObject(EXPECTED_PRODUCT);
  });

  it.each([
    ['its URL', { url: '/kettle?color=red' }, '?utm_source=mail&color=red'],
    ['its SKU in the query', { sku: 'K-RED' }, '?skuId=K-RED'],
    ['its SKU in the path', { sku: 'K-RED' }, '/k-red.html'],
  ])('selects the linked variant by %s', (_description, fields, urlSuffix) => {
    const offers = [
      createOfferNode(30, { url: '/kettle?color=blue' }),
      createOfferNode(35, fields),
    ];
    const html = buildJsonLd(createProductNode({ offers }));
    expect(extractProduct(html, PAGE_URL + urlSuffix)?.price).toBe(35);
  });

  it('selects the product that the heading names', () => {
    const html = `${buildJsonLd([OTHER_PRODUCT, PRODUCT])}<h1>Steel Kettle</h1>`;
    expect(extractProduct(html, PAGE_URL)).toMatchObject(EXPECTED_PRODUCT);
  });

  it.each([
    ['several products', [OTHER_PRODUCT, PRODUCT]],
    ['an item list', { '@type': 'ItemList', itemListElement: [PRODUCT] }],
  ])('returns null for a listing with %s', (_description, value) => {
    expect(extractProduct(`${buildJsonLd(value)}<h1>Kitchen</h1>`, PAGE_URL)).toBeNull();
  });

  it('reads an ImageObject', () => {
    const html = buildJsonLd(createProductNode({ image: [{ contentUrl: '/k.jpg' }] }));
    expect(extractProduct(html, PAGE_URL)?.imageUrl).toBe('https://acme.example/k.jpg');
  });
});
