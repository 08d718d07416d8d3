import { screen } from '@testing-library/react-native';

import { createReturnItem } from '../helpers/createReturnItem';
import { createSeededServices } from '../helpers/createTestContext';
import { pressButtons, readItems, renderApp, runCardAction } from '../helpers/renderApp';

describe('check 12: receipt reading', () => {
  async function photographReceipt() {
    const item = createReturnItem({ title: 'Kettle', storeId: null, storeName: 'Market' });
    const services = await renderApp(createSeededServices({ items: [item] }));
    services.ocr.text = 'Sample Shop\n2024-05-02\nTOTAL 29.99';
    services.localization.getLocale = () => 'en-GB';
    await runCardAction('Kettle', 'activate');
    await pressButtons('Add receipt', 'Take a photo');
    return services;
  }

  test('suggests Sample Shop and 2 May 2024', async () => {
    await photographReceipt();
    expect(screen.getByText('Sample Shop')).toBeOnTheScreen();
    expect(screen.getByText('2 May 2024')).toBeOnTheScreen();
  });

  test('updates the deadline when the suggestions are accepted', async () => {
    const services = await photographReceipt();
    await pressButtons('Use these details');
    expect(await readItems(services)).toMatchObject([
      { storeName: 'Sample Shop', purchaseDate: '2024-05-02', deadline: '2024-06-01' },
    ]);
  });
});
