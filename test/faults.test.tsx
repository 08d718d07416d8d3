import { screen } from '@testing-library/react-native';

import { buildNotificationPlan } from '@/features/reminders/buildNotificationPlan';
import { createReceiptFile } from '@/features/storage/filePaths';
import { readStoredData } from '@/features/storage/storageFormat';

import { getFileKey } from './fakes/fakeFileStore';
import { createReturnItem } from './helpers/createReturnItem';
import { createSeededServices } from './helpers/createTestContext';
import {
  addKettlePage,
  fillField,
  pasteIntoAdd,
  pressButtons,
  readItems,
  renderApp,
  restartApp,
  runCardAction,
} from './helpers/renderApp';
import type { FakeServices } from './fakes/fakeServices';
import backup from './fixtures/backup-format-1.json';

const SYNC_FAILED = /reminders couldn’t be updated/;

/** A failing service method, and the message for it. Null means that the user loses nothing. */
type Fault = [method: `${keyof FakeServices}.${string}`, expectedMessage: RegExp | null];

interface Flow {
  prepare(services: FakeServices): Promise<void>;
  /** The buttons that perform the operation. */
  buttonNames: string[];
  faults: Fault[];
}

const SYNC_FAULTS: Fault[] = ['getScheduledIds', 'cancel', 'getPermission', 'schedule'].map(
  (method) => [`scheduler.${method}`, SYNC_FAILED],
);

const FLOWS: Record<string, Flow> = {
  save: {
    prepare: (services) => pasteIntoAdd(services),
    buttonNames: ['Save return'],
    faults: [['storage.setMany', /Couldn’t save/], ['files.copyFile', null], ...SYNC_FAULTS],
  },
  edit: {
    async prepare() {
      await runCardAction('Lamp', 'activate');
      await pressButtons('Return window');
      await fillField('Days from purchase', '45');
    },
    buttonNames: ['Set window'],
    faults: [['storage.setMany', /Couldn’t save/], ...SYNC_FAULTS],
  },
  complete: {
    prepare: () => runCardAction('Lamp', 'activate'),
    buttonNames: ['Mark done'],
    faults: [['storage.setMany', /Couldn’t save/], ...SYNC_FAULTS],
  },
  delete: {
    prepare: () => runCardAction('Mug', 'delete'),
    buttonNames: ['Delete'],
    faults: [['storage.removeItem', /Couldn’t delete/], ['files.deletePath', null], ...SYNC_FAULTS],
  },
  attach: {
    prepare: () => runCardAction('Lamp', 'activate'),
    buttonNames: ['Receipt', 'Replace', 'Take a photo'],
    faults: [
      ['photoPicker.pickPhoto', /Couldn’t add the photo/],
      ['files.copyFile', /Couldn’t add the photo/],
      ['storage.setMany', /Couldn’t add the photo/],
      ['files.deletePath', null],
      ['ocr.recognizeText', /Couldn’t read this receipt/],
    ],
  },
  import: {
    prepare: () => pressButtons('Settings'),
    buttonNames: ['Import from a file'],
    faults: [
      ['documentPicker.pickTextFile', /Couldn’t import/],
      ['files.listFileNames', /Couldn’t import/],
      ['storage.setMany', /Couldn’t import/],
      ['http.downloadImage', null],
      ...SYNC_FAULTS,
    ],
  },
  backup: {
    prepare: () => pressButtons('Settings', 'Back up to a file'),
    buttonNames: ['Share'],
    faults: [
      ['files.writeText', /Couldn’t make the backup/],
      ['shareSheet.shareFile', /Couldn’t make the backup/],
    ],
  },
  purchase: {
    prepare: () => pressButtons('Settings', 'Upgrade'),
    buttonNames: ['Buy for $4.99'],
    faults: [
      ['billing.buy', /didn’t go through/],
      ['storage.setMany', /Couldn’t save your purchase/],
    ],
  },
};

function createServices() {
  const lamp = createReturnItem({ title: 'Lamp' });
  const receiptFile = createReceiptFile(lamp.id);
  const items = [
    { ...lamp, receiptPhotoPath: receiptFile.path },
    createReturnItem({ title: 'Mug' }),
    createReturnItem({ title: 'Rug' }),
  ];
  const services = createSeededServices({ items });
  services.files.contents.set(getFileKey(receiptFile), 'receipt');
  services.documentPicker.pickResult = { status: 'picked', text: JSON.stringify(backup) };
  addKettlePage(services);
  return services;
}

async function runWithFault(flow: Flow, method: Fault[0]) {
  const services = await renderApp(createServices());
  await flow.prepare(services);
  const [serviceName, methodName] = method.split('.') as [keyof FakeServices, never];
  const error = new Error(`${method} failed`);
  const failingMethod: jest.SpyInstance = jest.spyOn(services[serviceName] as object, methodName);
  failingMethod.mockRejectedValue(error);
  await pressButtons(...flow.buttonNames);
  failingMethod.mockRestore();
  return { services, error };
}

describe.each(Object.entries(FLOWS))('%s', (flowName, flow) => {
  test.each(flow.faults)('reports a failure of %s', async (method, expectedMessage) => {
    const { services, error } = await runWithFault(flow, method);
    const loggedErrors = services.crashReporter.events.map(
      (event) => (event.error as Error).cause ?? event.error,
    );
    expect(loggedErrors).toContain(error);
    // The list is hidden under the current screen, and shows scheduling failures.
    const options = { includeHiddenElements: expectedMessage === SYNC_FAILED };
    expect(screen.queryAllByText(expectedMessage ?? /ouldn’t/, options).length > 0).toBe(
      expectedMessage !== null,
    );
  });

  test.each(flow.faults)('is consistent at the launch after %s failed', async (method) => {
    const { services } = await runWithFault(flow, method);
    await restartApp(services);
    const data = await readStoredData(services.storage);

    const isMugDeleted = flowName === 'delete' && method !== 'storage.removeItem';
    expect(data.items.map(({ title }) => title)).toEqual(
      expect.arrayContaining(isMugDeleted ? ['Lamp', 'Rug'] : ['Lamp', 'Mug', 'Rug']),
    );
    expect(await services.files.listFileNames({ root: 'documents', path: 'receipts' })).toEqual([
      data.items[0]!.receiptPhotoPath!.replace('receipts/', ''),
    ]);
    const settings = { ...data.settings, reminderDays: [7, 3, 1] };
    const plan = buildNotificationPlan({ items: data.items, settings, ...services.clock });
    expect(new Set(await services.scheduler.getScheduledIds())).toEqual(
      new Set(plan.map(({ id }) => id)),
    );
  });
});

test('a failed save keeps the form, and saving again succeeds', async () => {
  const { services } = await runWithFault(FLOWS.save!, 'storage.setMany');
  await pressButtons('Save return');
  expect((await readItems(services)).at(-1)).toMatchObject({ title: 'Kettle', price: 29.99 });
});

test('a scheduling failure does not fail the save', async () => {
  const { services } = await runWithFault(FLOWS.save!, 'scheduler.schedule');
  expect(await readItems(services)).toHaveLength(4);
});

test('the next launch recovers a purchase that could not be stored', async () => {
  const { services } = await runWithFault(FLOWS.purchase!, 'storage.setMany');
  await restartApp(services);
  expect((await readStoredData(services.storage)).entitlement.isPro).toBe(true);
});
