import { getProductKey } from './getProductKey';

const KETTLE_URL = 'https://shop.example/p/kettle?color=red&size=2';

describe('getProductKey', () => {
  it.each([
    ['www', 'https://www.shop.example/p/kettle?color=red&size=2'],
    ['a mobile subdomain', 'https://m.shop.example/p/kettle?color=red&size=2'],
    ['a trailing slash', 'https://shop.example/p/kettle/?color=red&size=2'],
    ['a fragment', `${KETTLE_URL}#reviews`],
    ['tracking parameters', `${KETTLE_URL}&utm_source=mail&gclid=1&_pos=2`],
    ['parameter order', 'https://shop.example/p/kettle?size=2&color=red'],
  ])('ignores %s', (_description, url) => {
    expect(getProductKey(KETTLE_URL)).toBe(getProductKey(url));
  });

  it.each([
    ['variant', 'https://shop.example/p/kettle?color=blue&size=2'],
    ['path', 'https://shop.example/p/toaster?color=red&size=2'],
    ['store', 'https://other.example/p/kettle?color=red&size=2'],
  ])('distinguishes another %s', (_description, url) => {
    expect(getProductKey(KETTLE_URL)).not.toBe(getProductKey(url));
  });

  it.each([
    ['https://smile.amazon.com/gp/aw/d/B000000001?psc=1', true],
    ['https://www.amazon.com/Kettle/dp/B000000002', false],
    ['https://www.amazon.de/Kettle/dp/B000000001', false],
  ])('compares %s by marketplace and ASIN', (url, expected) => {
    const kettleKey = getProductKey('https://amazon.com/Kettle/dp/B000000001/ref=sr');
    expect(getProductKey(url) === kettleKey).toBe(expected);
  });

  it('returns null for an invalid URL', () => {
    expect(getProductKey('kettle')).toBeNull();
  });
});
