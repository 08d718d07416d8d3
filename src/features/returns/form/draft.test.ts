import { SAMPLE_PRODUCT_URL, SAMPLE_SHOP } from '../../../../test/fakes/sampleShop';
import { TODAY } from '../../../../test/helpers/createReturnItem';
import { buildDraft, getLinkDetails } from './draft';

const environment = {
  today: TODAY,
  locale: 'en-US',
  deviceCurrency: 'USD',
  presets: [SAMPLE_SHOP],
};
const link = { url: SAMPLE_PRODUCT_URL, text: SAMPLE_PRODUCT_URL };
const product = { title: 'Kettle', price: 30, currency: 'EUR', imageUrl: null };
const details = getLinkDetails(link, { product, finalUrl: link.url }, [SAMPLE_SHOP]);

test('takes the price and its currency from the page', () => {
  expect(buildDraft({}, details, environment).draft).toMatchObject({
    priceText: '30.00',
    currency: 'EUR',
  });
});

test('omits the page price when the user chose another currency', () => {
  expect(buildDraft({ currency: 'GBP' }, details, environment).draft.priceText).toBe('');
});

test('keeps a chosen window over that of the store', () => {
  expect(buildDraft({ windowDays: 14 }, details, environment).draft.windowDays).toBe(14);
});

test('applies the window of a typed store name', () => {
  expect(buildDraft({ storeName: 'sample shop' }, null, environment).draft.windowDays).toBe(30);
});

test('keeps the link and its store when a failed read ends on another host', () => {
  const result = { product: null, finalUrl: 'https://queue.example/wait' };
  expect(getLinkDetails(link, result, [SAMPLE_SHOP])).toMatchObject({
    url: link.url,
    store: SAMPLE_SHOP,
  });
});

test('omits a page price whose currency is unknown', () => {
  const result = { product: { ...product, currency: null }, finalUrl: link.url };
  expect(getLinkDetails(link, result, []).price).toBeNull();
});

test.each([
  ['2027-01-03', 28],
  ['2027-01-09', 22],
  ['2025-01-01', null],
])('keeps an exact return-by date when the purchase date is %s', (purchaseDate, expected) => {
  const edits = { purchaseDate, returnByDate: '2027-01-31' };
  expect(buildDraft(edits, details, environment).draft.windowDays).toBe(expected);
});
