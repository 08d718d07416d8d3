import {
  buildJsonLd,
  buildMetaTags,
  createOfferNode,
  createProductNode,
  PAGE_URL,
} from './__fixtures__/pageMarkup';
import { extractProduct } from './extractProduct';

const META_TAGS = buildMetaTags({ 'og:price:amount': '40.00', 'og:price:currency': 'USD' });
const JSON_LD = buildJsonLd(createProductNode({ offers: createOfferNode(35) }));

describe('price selection', () => {
  it('prefers meta tags to JSON-LD', () => {
    expect(extractProduct(JSON_LD + META_TAGS, PAGE_URL)?.price).toBe(40);
  });

  it.each([
    ['another declared price that is displayed', '$35.00', 35],
    ['the sale price when the declared one is struck through', '<s>$40.00</s> <b>$31.00</b>', 31],
    ['the displayed price when the declared one excludes tax', '$48.00', 48],
    ['the displayed price when the declared one is in cents', '$0.40', 0.4],
    ['the declared price when the displayed one is unrelated', '$12.00', 40],
  ])('returns %s', (_description, displayedPrice, expectedPrice) => {
    const html = `${META_TAGS}${JSON_LD}<h1>Steel Kettle</h1><p>${displayedPrice}</p>`;
    expect(extractProduct(html, PAGE_URL)?.price).toBe(expectedPrice);
  });

  it.each([
    ['35', 'USD'],
    ['40', null],
  ])('takes a missing currency only from a source with the same price (%s)', (amount, expected) => {
    const html = buildMetaTags({ 'og:price:amount': amount }) + JSON_LD;
    expect(extractProduct(html, PAGE_URL)?.currency).toBe(expected);
  });
});
