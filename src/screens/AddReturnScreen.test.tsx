import { act, fireEvent, screen } from '@testing-library/react-native';

import { STORE_PRESETS } from '@/features/stores/storePresets';

import {
  buildProductPage,
  SAMPLE_IMAGE_URL,
  SAMPLE_PRODUCT_URL,
  SAMPLE_SHOP,
} from '../../test/fakes/sampleShop';
import { createReturnItem, createReturnItems } from '../../test/helpers/createReturnItem';
import { createSeededServices } from '../../test/helpers/createTestContext';
import {
  addKettlePage,
  listCardLabels,
  emitEvent,
  fillField,
  fillManualReturn,
  flushTasks,
  getControl,
  getField,
  pasteIntoAdd,
  pressButtons,
  pressControl,
  readItems,
  renderApp,
  restartApp,
} from '../../test/helpers/renderApp';

async function startApp(seedData?: Parameters<typeof createSeededServices>[0]) {
  const services = createSeededServices(seedData);
  services.storePresets = [...STORE_PRESETS, SAMPLE_SHOP];
  addKettlePage(services);
  return renderApp(services);
}

/** Holds the next page response until the returned function is called. */
function delayNextPage({ http }: Awaited<ReturnType<typeof startApp>>) {
  const { getPage } = http;
  let releaseResponse: () => void = () => undefined;
  jest
    .spyOn(http, 'getPage')
    .mockImplementationOnce(
      (url, limits) =>
        new Promise((resolve) => (releaseResponse = () => resolve(getPage(url, limits)))),
    );
  return () => emitEvent(releaseResponse);
}

describe('link', () => {
  test.each([
    ['', /Nothing to paste/],
    ['my password', /has no store link/],
  ])('explains a clipboard that holds %j', async (text, expected) => {
    await pasteIntoAdd(await startApp(), text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows an inline error for an invalid link', async () => {
    await startApp();
    await pressButtons('Add a return');
    await fillField('Product link', 'kettle');
    await pressButtons('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a store link/);
  });

  test('makes no request while the link is typed', async () => {
    const { http } = await startApp();
    await pressButtons('Add a return');
    for (const text of ['sample', 'sampleshop.ex', 'sampleshop.example'])
      await fillField('Product link', text);
    expect(http.requestedUrls).toEqual([]);
  });

  test('reads a link pasted with the system menu', async () => {
    await startApp();
    await pressButtons('Add a return');
    await fillField('Product link', `Look at this ${SAMPLE_PRODUCT_URL}`);
    expect(getField('Item')).toHaveDisplayValue('Kettle');
  });

  test('reads a shorter link pasted over a longer one', async () => {
    await pasteIntoAdd(
      await startApp(),
      'https://www.target.com/p/a-long-product-name/-/A-12345678',
    );
    await fillField('Product link', SAMPLE_PRODUCT_URL);
    expect(getField('Store')).toHaveDisplayValue('Sample Shop');
  });

  test('offers no Save while the link differs from the one that was read', async () => {
    await pasteIntoAdd(await startApp());
    await fillField('Product link', 'sampleshop.example/p/kettle2');
    expect(screen.queryByText('Save return')).toBeNull();
  });

  test('says that a store counts from delivery', async () => {
    await pasteIntoAdd(await startApp(), 'https://www.amazon.com/dp/B000000001');
    expect(screen.getByText(/Amazon usually allows 30 days from delivery/)).toBeOnTheScreen();
  });

  test('selects the store window before the response arrives', async () => {
    const services = await startApp();
    delayNextPage(services);
    await pasteIntoAdd(services, 'https://www.walmart.com/ip/123');
    expect(getControl('90 days', 'radio')).toBeChecked();
  });

  test('shows the store exception', async () => {
    await pasteIntoAdd(await startApp(), 'https://www.walmart.com/ip/123');
    expect(
      screen.getByText(/from purchase\. Electronics and Marketplace: 30 days/),
    ).toBeOnTheScreen();
  });

  test('keeps a field that was edited during the request', async () => {
    const services = await startApp();
    const releaseResponse = delayNextPage(services);
    await pasteIntoAdd(services);
    await fillField('Item', 'My kettle');
    await releaseResponse();
    expect(getField('Item')).toHaveDisplayValue('My kettle');
    expect(getField('Price')).toHaveDisplayValue('29.99');
  });

  test('drops the response to an earlier link', async () => {
    const services = await startApp();
    const releaseResponse = delayNextPage(services);
    await pasteIntoAdd(services);
    services.http.pages.set('https://other.example/mug', {
      html: buildProductPage({ title: 'Mug', price: '8' }),
    });
    services.clipboard.readText = async () => 'other.example/mug';
    await pressButtons('Paste');
    await releaseResponse();
    expect(getField('Item')).toHaveDisplayValue('Mug');
  });

  test('matches the store again after a redirect', async () => {
    const services = await startApp();
    const html = buildProductPage({ title: 'Kettle', price: '9' });
    services.http.pages.set('https://short.example/k', { html, finalUrl: SAMPLE_PRODUCT_URL });
    await pasteIntoAdd(services, 'short.example/k');
    await pressButtons('Save return');
    expect(await readItems(services)).toMatchObject([
      { storeId: 'sampleshop', url: SAMPLE_PRODUCT_URL },
    ]);
  });

  test('uses the hostname and selects no chip for an unknown store', async () => {
    await pasteIntoAdd(await startApp(), 'https://www.northloom.example/p/1');
    expect(getField('Store')).toHaveDisplayValue('northloom.example');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('suggests a title from the path after a failed read', async () => {
    await pasteIntoAdd(await startApp(), 'https://northloom.example/products/linen-duvet-cover');
    expect(getField('Item')).toHaveDisplayValue(/^linen duvet cover$/i);
  });

  test('Retry reads the page again', async () => {
    const services = await startApp();
    jest.spyOn(services.http, 'getPage').mockRejectedValueOnce(new Error('timeout'));
    await pasteIntoAdd(services);
    await pressButtons('Retry');
    expect(getField('Price')).toHaveDisplayValue('29.99');
  });

  test('notes a link that is already open and still saves it', async () => {
    const services = await startApp({
      items: [createReturnItem({ url: `${SAMPLE_PRODUCT_URL}?utm_source=app` })],
    });
    await pasteIntoAdd(services);
    expect(screen.getByText(/already on your list/)).toBeOnTheScreen();
    await pressButtons('Save return');
    expect(await readItems(services)).toHaveLength(2);
  });

  test('downloads the image once, and not at the next launch', async () => {
    const services = await startApp();
    await pasteIntoAdd(services);
    await pressButtons('Save return');
    await restartApp(services);
    expect(screen.getByTestId('product-image', { includeHiddenElements: true })).toBeTruthy();
    expect(services.http.requestedUrls).toEqual([SAMPLE_PRODUCT_URL, SAMPLE_IMAGE_URL]);
  });
});

describe('manual entry', () => {
  test('applies the window of a suggested store', async () => {
    await startApp();
    await fillManualReturn('Lamp');
    await fillField('Store', 'walm');
    await pressButtons('Walmart');
    expect(getControl('90 days', 'radio')).toBeChecked();
  });

  test('requires a title and a window', async () => {
    await startApp();
    await pressButtons('Add a return', 'Skip link', 'Save return');
    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter what you bought',
      'Pick a return window',
    ]);
  });

  test('sets windowDays from an exact return-by date', async () => {
    const services = await startApp();
    await fillManualReturn('Lamp');
    await pressControl('Custom', 'radio');
    await pressControl('By date', 'tab');
    await pressButtons('February 28, 2027', 'Set window', 'Save return');
    expect(await readItems(services)).toMatchObject([{ windowDays: 49, deadline: '2027-02-28' }]);
  });

  test('disables future purchase dates', async () => {
    await startApp();
    await pressButtons('Add a return', 'Skip link', 'Purchase date');
    expect(getControl('January 11, 2027')).toBeDisabled();
  });

  test('warns about a past deadline and still saves it', async () => {
    const services = await startApp();
    await fillManualReturn('Lamp');
    await pressButtons('Purchase date', 'Previous month', 'December 1, 2026');
    expect(screen.getByText(/This deadline has passed/)).toBeOnTheScreen();
    await pressButtons('Save return');
    expect(await readItems(services)).toMatchObject([{ deadline: '2026-12-31' }]);
  });
});

describe('saving', () => {
  test('a saved item keeps its window when the presets change', async () => {
    const services = await startApp();
    await pasteIntoAdd(services);
    await pressButtons('Save return');
    await restartApp({ ...services, storePresets: [{ ...SAMPLE_SHOP, windowDays: 5 }] });
    expect(listCardLabels()).toEqual([expect.stringContaining('30 days left')]);
  });

  test('a double tap creates one item', async () => {
    const services = await startApp();
    await fillManualReturn('Lamp');
    const saveButton = getControl('Save return');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushTasks();
    expect(await readItems(services)).toHaveLength(1);
  });

  test('a second tap that lands on Detail does not mark the item done', async () => {
    const services = await startApp();
    await fillManualReturn('Lamp');
    fireEvent.press(getControl('Save return'));
    await act(() => jest.advanceTimersByTimeAsync(200));
    await pressButtons('Mark done');
    expect(await readItems(services)).toMatchObject([{ status: 'open' }]);
  });

  test('asks for the notification permission at the first save only', async () => {
    const { scheduler } = await startApp();
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');
    await fillManualReturn('Lamp');
    expect(requestPermission).not.toHaveBeenCalled();
    await pressButtons('Save return', 'Back');
    await fillManualReturn('Mug');
    await pressButtons('Save return');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('tells a user at the limit before they type', async () => {
    await startApp({ items: createReturnItems(5) });
    await pressButtons('Add a return');
    expect(screen.getByText(/Your 5 free returns are in use/)).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await startApp();
    await fillManualReturn('Lamp');
    await pressButtons('Close', 'Keep editing');
    expect(getField('Item')).toHaveDisplayValue('Lamp');
  });

  test('closes after the discard is confirmed', async () => {
    await startApp();
    await fillManualReturn('Lamp');
    await pressButtons('Close', 'Discard');
    expect(screen.queryByText('Add return')).toBeNull();
  });
});
