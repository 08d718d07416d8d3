import { SAMPLE_PRODUCT_URL } from '../fakes/sampleShop';
import { createReturnItem } from '../helpers/createReturnItem';
import { createSeededServices } from '../helpers/createTestContext';
import { pressButtons, readItems, renderApp, runCardAction } from '../helpers/renderApp';

describe('check 11: backup round trip', () => {
  const items = [
    createReturnItem({ title: 'Kettle', url: SAMPLE_PRODUCT_URL, price: 29.99 }),
    createReturnItem({ title: 'Café mug ☕', daysLeft: 20, price: null }),
    createReturnItem({ title: 'Scarf', daysLeft: 2, currency: 'EUR' }),
  ];

  async function exportDeleteAndImport() {
    const services = await renderApp(createSeededServices({ items }));
    const notificationsBefore = services.scheduler.listNotifications();
    await pressButtons('Settings', 'Back up to a file', 'Share', 'Back');
    for (const { title } of items) {
      await runCardAction(title, 'delete');
      await pressButtons('Delete');
    }
    expect(await readItems(services)).toEqual([]);
    services.documentPicker.pickResult = {
      status: 'picked',
      text: services.shareSheet.sharedFiles[0]!.text,
    };
    await pressButtons('Settings', 'Import from a file');
    return { services, notificationsBefore };
  }

  test('restores identical fields', async () => {
    const { services } = await exportDeleteAndImport();
    expect(await readItems(services)).toEqual(
      items.map((item) => ({ ...item, notificationIds: expect.any(Array) })),
    );
  });

  test('reschedules the reminders', async () => {
    const { services, notificationsBefore } = await exportDeleteAndImport();
    expect(notificationsBefore).toHaveLength(7);
    expect(services.scheduler.listNotifications()).toEqual(notificationsBefore);
  });
});
