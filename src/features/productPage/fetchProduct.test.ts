import { buildProductPage, SAMPLE_PRODUCT_URL } from '../../../test/fakes/sampleShop';
import { createSeededServices } from '../../../test/helpers/createTestContext';
import { fetchProduct } from './fetchProduct';

const html = buildProductPage({ title: 'Kettle', price: '29.99' });

test('limits the request to 10 seconds and 8 MB', async () => {
  const services = createSeededServices();
  services.http.pages.set(SAMPLE_PRODUCT_URL, { html });
  const getPage = jest.spyOn(services.http, 'getPage');
  await fetchProduct(services, SAMPLE_PRODUCT_URL);
  expect(getPage).toHaveBeenCalledWith(SAMPLE_PRODUCT_URL, {
    timeoutMs: 10_000,
    maxBytes: 8_388_608,
  });
});

test('returns the final URL and no product for an HTTP error', async () => {
  const services = createSeededServices();
  services.http.pages.set('https://short.example/k', {
    html,
    status: 403,
    finalUrl: SAMPLE_PRODUCT_URL,
  });
  expect(await fetchProduct(services, 'https://short.example/k')).toEqual({
    product: null,
    finalUrl: SAMPLE_PRODUCT_URL,
  });
});

test('ignores a page that was redirected to a local host', async () => {
  const services = createSeededServices();
  services.http.pages.set(SAMPLE_PRODUCT_URL, { html, finalUrl: 'https://router.local/' });
  expect(await fetchProduct(services, SAMPLE_PRODUCT_URL)).toEqual({
    product: null,
    finalUrl: SAMPLE_PRODUCT_URL,
  });
});
