import { screen } from '@testing-library/react-native';

import { SAMPLE_PRODUCT_URL } from '../../test/fakes/sampleShop';
import { createReturnItem, createReturnItems, TODAY } from '../../test/helpers/createReturnItem';
import { createSeededServices } from '../../test/helpers/createTestContext';
import {
  emitEvent,
  fillField,
  getField,
  listNotificationTimes,
  pressButtons,
  pressControl,
  readItems,
  renderApp,
  resumeAfterDays,
} from '../../test/helpers/renderApp';

async function openDetail(
  overrides?: Parameters<typeof createReturnItem>[0],
  otherItems = createReturnItems(0),
) {
  const item = createReturnItem({ title: 'Kettle', url: SAMPLE_PRODUCT_URL, ...overrides });
  const services = await renderApp(createSeededServices({ items: [item, ...otherItems] }));
  await emitEvent(() => services.scheduler.pressNotification(`return:${item.id}:${TODAY}`));
  return services;
}

test.each([
  ['Edit item name', 'Item', ' Steel  kettle ', { title: 'Steel kettle' }],
  ['Store', 'Store', 'Corner shop', { storeName: 'Corner shop', storeId: null }],
  ['Price', 'Price', '$1,299.50', { price: 1299.5 }],
  ['Price', 'Price', '', { price: null }],
  ['Link', 'Product link', 'other.example/k', { url: 'https://other.example/k' }],
  ['Link', 'Product link', '', { url: null }],
])('%s saves the %s text %j', async (buttonName, label, text, expected) => {
  const services = await openDetail();
  await pressButtons(buttonName);
  await fillField(label, text);
  await pressButtons('Save');
  expect(await readItems(services)).toMatchObject([expected]);
});

test('saves a new currency with the price', async () => {
  const services = await openDetail();
  await pressButtons('Price', 'Currency');
  await pressControl('Euro', 'radio');
  await pressButtons('Save');
  expect(await readItems(services)).toMatchObject([{ price: 20, currency: 'EUR' }]);
});

test('offers the window of a new store', async () => {
  const services = await openDetail({ storeId: null, storeName: '', windowDays: 90 });
  await pressButtons('Store');
  await fillField('Store', 'sample');
  await pressButtons('Sample Shop', 'Apply');
  expect(await readItems(services)).toMatchObject([{ storeId: 'sampleshop', windowDays: 30 }]);
});

test('promises no reminder after scheduling failed', async () => {
  const services = await openDetail();
  jest.spyOn(services.scheduler, 'schedule').mockRejectedValue(new Error('trigger refused'));
  await resumeAfterDays(services, 0);
  expect(screen.getByText('Reminders couldn’t be set')).toBeOnTheScreen();
});

test('refuses an empty title', async () => {
  await openDetail();
  await pressButtons('Edit item name');
  await fillField('Item', ' ');
  await pressButtons('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter what you bought');
});

test('asks before closing an editor with changes', async () => {
  await openDetail();
  await pressButtons('Price');
  await fillField('Price', '5');
  await pressButtons('Close Edit price', 'Keep editing');
  expect(getField('Price')).toHaveDisplayValue('5');
});

test('reschedules after the window changes', async () => {
  const services = await openDetail();
  await pressButtons('Return window');
  await fillField('Days from purchase', '22');
  await pressButtons('Set window');
  expect(listNotificationTimes(services)).toEqual(['2027-01-11T14:00:00.000Z']);
});

test('reschedules after the purchase date changes', async () => {
  const services = await openDetail();
  await pressButtons('Purchase date');
  await pressControl('Today', 'radio');
  expect(listNotificationTimes(services)[0]).toBe('2027-02-02T14:00:00.000Z');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'saving the shown date again keeps it in %s',
  async (timeZone) => {
    const services = await openDetail({ purchaseDate: '2026-12-31' });
    services.clock.timeZone = timeZone;
    await resumeAfterDays(services, 0);
    await pressButtons('Purchase date', 'December 31, 2026', 'Purchase date', 'December 31, 2026');
    expect(await readItems(services)).toMatchObject([
      { purchaseDate: '2026-12-31', deadline: '2027-01-30' },
    ]);
  },
);

test('shows the next reminder', async () => {
  await openDetail();
  expect(screen.getByText(/^Jan 13, 9:00\sAM$/)).toBeOnTheScreen();
});

test('opens the product page', async () => {
  const { links } = await openDetail();
  const openUrl = jest.spyOn(links, 'openUrl');
  await pressControl('Open product page', 'link');
  expect(openUrl).toHaveBeenCalledWith(SAMPLE_PRODUCT_URL);
});

test('Reopen schedules the reminders again', async () => {
  const services = await openDetail({ status: 'done' });
  await pressButtons('Reopen');
  expect(listNotificationTimes(services)).toHaveLength(3);
});

test('Reopen opens the Paywall at the limit', async () => {
  await openDetail({ status: 'done' }, createReturnItems(5));
  await pressButtons('Reopen');
  expect(screen.getByText('Track every return')).toBeOnTheScreen();
});

test('Delete returns to the list', async () => {
  await openDetail();
  await pressButtons('Delete', 'Delete');
  expect(screen.getByText('No returns yet — paste a product link')).toBeOnTheScreen();
});
