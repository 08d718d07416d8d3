import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/features/storage/settingsSchema';

import { OWNED } from '../../test/fakes/fakeBilling';
import { SAMPLE_IMAGE_URL } from '../../test/fakes/sampleShop';
import { createReturnItem, createReturnItems } from '../../test/helpers/createReturnItem';
import { createSeededServices } from '../../test/helpers/createTestContext';
import {
  addKettlePage,
  emitEvent,
  fillField,
  listNotificationTimes,
  pressButtons,
  pressControl,
  readItems,
  renderApp,
  restartApp,
  resumeAfterDays,
} from '../../test/helpers/renderApp';

async function openSettings(seedData?: Parameters<typeof createSeededServices>[0]) {
  const services = await renderApp(
    createSeededServices({ items: createReturnItems(1), ...seedData }),
  );
  await pressButtons('Settings');
  return services;
}

describe('reminders', () => {
  test('turning them off cancels them', async () => {
    const services = await openSettings();
    await pressControl('Reminders', 'switch');
    expect(listNotificationTimes(services)).toEqual([]);
  });

  test('the banner opens the system settings', async () => {
    const services = await openSettings();
    const openSystemSettings = jest.spyOn(services.scheduler, 'openSettings');
    services.scheduler.permission = 'denied';
    await resumeAfterDays(services, 0);
    await pressButtons('Turn on');
    expect(openSystemSettings).toHaveBeenCalled();
  });

  test('saving custom days reschedules', async () => {
    const services = await openSettings({ isPro: true });
    await pressButtons('Reminder days', 'Remove 7 days before', 'Remove 3 days before');
    await fillField('Days before the deadline', '5');
    await pressButtons('Save');
    expect(listNotificationTimes(services)).toEqual([
      '2027-01-15T14:00:00.000Z',
      '2027-01-19T14:00:00.000Z',
    ]);
  });

  test('an empty list of days is refused', async () => {
    await openSettings({ isPro: true, settings: { reminderDays: [2] } });
    await pressButtons('Reminder days', 'Remove 2 days before', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one reminder');
  });

  test('a refund reverts the days to 7, 3 and 1', async () => {
    const services = await openSettings({ isPro: true, settings: { reminderDays: [2] } });
    await emitEvent(() => services.billing.emitOwnership({ status: 'notOwned' }));
    expect(screen.getByText('7, 3 and 1 day before')).toBeOnTheScreen();
    expect(listNotificationTimes(services)).toHaveLength(3);
  });
});

test.each([
  ['Reminder days', 'Get reminded your way'],
  ['PDF', 'Take your list anywhere'],
  ['CSV spreadsheet', 'Take your list anywhere'],
  ['Calendar file', 'Take your list anywhere'],
])('%s opens the Paywall for a free user', async (rowName, expectedHeading) => {
  await openSettings();
  await pressButtons(rowName);
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

describe('exports', () => {
  test.each([
    ['PDF', 'keepby-returns-2027-01-10.pdf', 'application/pdf'],
    ['CSV spreadsheet', 'keepby-returns-2027-01-10.csv', 'text/csv'],
    ['Calendar file', 'keepby-returns-2027-01-10.ics', 'text/calendar'],
  ])('%s opens the share sheet', async (rowName, fileName, mimeType) => {
    const { shareSheet } = await openSettings({ isPro: true });
    await pressButtons(rowName);
    expect(shareSheet.sharedFiles).toMatchObject([{ fileName, mimeType }]);
  });

  test('a calendar needs an open return', async () => {
    await openSettings({ isPro: true, items: createReturnItems(1, { status: 'done' }) });
    await pressButtons('Calendar file');
    expect(screen.getByText('No open returns to put in a calendar.')).toBeOnTheScreen();
  });

  test('the next launch deletes the exported file', async () => {
    const services = await openSettings({ isPro: true });
    await pressButtons('PDF');
    await restartApp(services);
    expect(services.files.contents.size).toBe(0);
  });
});

describe('backup', () => {
  async function importItems(items: ReturnType<typeof createReturnItems>) {
    const services = await openSettings();
    const text = JSON.stringify({
      formatVersion: 1,
      exportedAt: '2027-01-01T00:00:00Z',
      items,
      settings: DEFAULT_SETTINGS,
    });
    services.documentPicker.pickResult = { status: 'picked', text };
    addKettlePage(services);
    await pressButtons('Import from a file');
    return services;
  }

  test('saves a file with a dated name', async () => {
    const { documentPicker } = await openSettings();
    await pressButtons('Back up to a file', 'Save to files');
    expect(documentPicker.savedFiles).toMatchObject([
      { fileName: 'keepby-backup-2027-01-10.json' },
    ]);
  });

  test('a cancelled picker shows no message', async () => {
    await openSettings();
    await pressButtons('Import from a file');
    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  });

  test('writes nothing before the over-limit count is confirmed', async () => {
    const services = await importItems(createReturnItems(6));
    expect(screen.getByText('Import 2 returns as done?')).toBeOnTheScreen();
    expect(await readItems(services)).toHaveLength(1);
  });

  test('reports the counts after the confirmation', async () => {
    await importItems(createReturnItems(6));
    await pressButtons('Import anyway');
    expect(screen.getByText(/^6 returns added, 0 updated\. 2 imported as done/)).toBeOnTheScreen();
  });

  test('restoring the purchase imports every item as open', async () => {
    const services = await importItems(createReturnItems(6));
    services.billing.restoreResult = OWNED;
    await pressButtons('Restore purchase');
    expect((await readItems(services)).filter((item) => item.status === 'open')).toHaveLength(7);
  });

  test('requests only the image URLs that pass the link rules', async () => {
    const imageUrls = ['https://printer.local/a.jpg', SAMPLE_IMAGE_URL];
    const { http } = await importItems(imageUrls.map((imageUrl) => createReturnItem({ imageUrl })));
    expect(http.requestedUrls).toEqual([SAMPLE_IMAGE_URL]);
  });
});

describe('privacy', () => {
  test.each([
    /sends Google its own technical and usage data/,
    /switch doesn’t cover this/,
    /left out of iCloud and Android cloud backup/,
    /photos lose their location/,
    /asks the store for that page and its picture/,
    /no links, item names or receipt text/,
  ])('the note says %s', async (expected) => {
    await openSettings();
    await pressButtons('Your privacy');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shares the crash log', async () => {
    const { crashReporter, shareSheet } = await openSettings();
    crashReporter.recordError(new Error('failure'), 'render');
    await pressButtons('Share crash log');
    expect(shareSheet.sharedFiles).toMatchObject([{ text: 'render' }]);
  });

  test('turning crash reports off deletes the log', async () => {
    const { crashReporter } = await openSettings();
    crashReporter.recordError(new Error('failure'), 'render');
    await pressControl('Crash reports', 'switch');
    expect(await crashReporter.readLog()).toBe('');
  });
});
