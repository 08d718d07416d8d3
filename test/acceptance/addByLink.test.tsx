import { screen } from '@testing-library/react-native';

import { SAMPLE_PRODUCT_URL } from '../fakes/sampleShop';
import { createSeededServices } from '../helpers/createTestContext';
import {
  addKettlePage,
  fillField,
  getControl,
  getField,
  listCardLabels,
  pasteIntoAdd,
  pressButtons,
  readItems,
  renderApp,
} from '../helpers/renderApp';

describe('check 2: link with a known store', () => {
  beforeEach(async () => {
    const services = await renderApp(createSeededServices());
    addKettlePage(services);
    await pasteIntoAdd(services);
  });

  test('fills in the title, price and image', () => {
    expect(getField('Item')).toHaveDisplayValue('Kettle');
    expect(getField('Price')).toHaveDisplayValue('29.99');
    expect(screen.getByTestId('product-image', { includeHiddenElements: true })).toHaveProp(
      'source',
      {
        uri: 'data:image/jpeg;base64,a2V0dGxl',
      },
    );
  });

  test('preselects the 30-day chip', () => {
    expect(getControl('30 days', 'radio')).toBeChecked();
  });

  test('shows a card with 30 days left after saving', async () => {
    await pressButtons('Save return', 'Back');
    expect(listCardLabels()).toEqual([
      'Kettle, Sample Shop, $29.99, 30 days left, Return by Tue, Feb 9',
    ]);
  });
});

describe('check 3: offline fetch', () => {
  async function pasteOffline() {
    const services = await renderApp(createSeededServices());
    services.connectivity.isOffline = async () => true;
    await pasteIntoAdd(services);
    return services;
  }

  test('shows the fallback message without a request', async () => {
    const { http } = await pasteOffline();
    expect(screen.getByText("Couldn't read the page — fill in details")).toBeOnTheScreen();
    expect(http.requestedUrls).toEqual([]);
  });

  test('saves manually entered details with the link', async () => {
    const services = await pasteOffline();
    await fillField('Item', 'Blue kettle');
    await fillField('Price', '12.50');
    await pressButtons('Save return');
    expect(await readItems(services)).toMatchObject([
      { title: 'Blue kettle', price: 12.5, url: SAMPLE_PRODUCT_URL, windowDays: 30 },
    ]);
  });
});
