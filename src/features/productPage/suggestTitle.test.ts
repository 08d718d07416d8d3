import fc from 'fast-check';

import { suggestTitle } from './suggestTitle';

const SHORT_URL = 'https://shp.co/d/Ab12';

describe('suggestTitle', () => {
  it.each([
    `Steel Kettle 1.7 l ${SHORT_URL}`,
    `${SHORT_URL}\nSteel Kettle 1.7 l`,
    `Check out this Steel Kettle 1.7 l on eBay! ${SHORT_URL}`,
    `Look what I found on Etsy: Steel Kettle 1.7 l ${SHORT_URL}`,
    `I just found this on Shop:\n€9.99 | Steel Kettle 1.7 l\n${SHORT_URL}`,
    `Limited-time deal: Steel Kettle 1.7 l ${SHORT_URL}`,
    `【店】${SHORT_URL} X1 「Steel Kettle 1.7 l」`,
  ])('takes the product name from %j', (text) => {
    expect(suggestTitle(text, SHORT_URL)).toBe('Steel Kettle 1.7 l');
  });

  it.each([
    '/products/steel-kettle',
    '/Steel_kettle/dp/B000000001/ref=sr_1_1',
    '/p/steel-kettle-30263844/',
    '/steel-kettle-p04387251.html',
    '/collections/hot-drink-makers/products/steel%20kettle',
  ])('takes the product name from the path %s', (path) => {
    const url = `https://shop.example${path}`;
    expect(suggestTitle(url, url)).toBe('Steel kettle');
  });

  it('prefers the shared text to the path', () => {
    const url = 'https://shop.example/p/steel-kettle';
    expect(suggestTitle(`Copper Kettle ${url}`, url)).toBe('Copper Kettle');
  });

  it.each(['Check this out!', 'Check out this item on Amazon:', 'Should I keep this?'])(
    'returns null for the message "%s"',
    (message) => {
      expect(suggestTitle(`${message} ${SHORT_URL}`, SHORT_URL)).toBeNull();
    },
  );

  it.each(['/itm/1234567890', '/en-gb/product-detail', '/p/dead-beef-0000', '/%E0%A4-bad-slug'])(
    'returns null for the path %s',
    (path) => {
      const url = `https://shop.example${path}`;
      expect(suggestTitle(url, url)).toBeNull();
    },
  );

  it('truncates to 200 code points', () => {
    const title = suggestTitle(`Mug ${'🍵'.repeat(250)} ${SHORT_URL}`, SHORT_URL);
    expect(title).toBe(`Mug ${'🍵'.repeat(196)}`);
  });

  it('returns null or a non-empty title for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.webUrl(), (text, url) => {
        expect(suggestTitle(`${text} ${url}`, url)).not.toBe('');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
