import { screen } from '@testing-library/react-native';

import { SAMPLE_PRODUCT_URL } from '../test/fakes/sampleShop';
import { createReturnItem } from '../test/helpers/createReturnItem';
import { createSeededServices } from '../test/helpers/createTestContext';
import {
  addKettlePage,
  emitEvent,
  getField,
  listCardLabels,
  pressButtons,
  pressControl,
  readItems,
  renderApp,
  resumeAfterDays,
} from '../test/helpers/renderApp';

const createServices = () =>
  createSeededServices({ items: [createReturnItem({ title: 'Kettle' })] });

describe('unreadable storage', () => {
  async function startWithFailedRead() {
    const services = createServices();
    services.files.contents.set('documents/receipts/photo.jpg', 'photo');
    await services.scheduler.schedule(
      'summary:2027-01-11',
      new Date('2027-01-11T14:00:00Z'),
      '',
      '',
    );
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('read failed'));
    return renderApp(services);
  }

  test('shows an error instead of an empty list', async () => {
    await startWithFailedRead();
    expect(screen.getByText('Couldn’t open your returns')).toBeOnTheScreen();
  });

  test('deletes no file and cancels no notification', async () => {
    const services = await startWithFailedRead();
    await resumeAfterDays(services, 0);
    expect(services.files.contents.size).toBe(1);
    expect(await services.scheduler.getScheduledIds()).toEqual(['summary:2027-01-11']);
  });

  test('Retry loads the list', async () => {
    await startWithFailedRead();
    await pressButtons('Retry');
    expect(listCardLabels()).toHaveLength(1);
  });
});

describe('render error', () => {
  async function startWithRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createServices();
    const getLocale = jest
      .spyOn(services.localization, 'getLocale')
      .mockReturnValue('not a locale');
    await renderApp(services);
    getLocale.mockRestore();
    return services;
  }
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('is recorded', async () => {
    const { crashReporter } = await startWithRenderError();
    expect(crashReporter.events).toContainEqual({ error: expect.anything(), operation: 'render' });
  });

  test('has a way back to the list', async () => {
    await startWithRenderError();
    await pressButtons('Back to my returns');
    expect(listCardLabels()).toHaveLength(1);
  });
});

describe('notification press', () => {
  test('opens the return from a cold start', async () => {
    const services = createServices();
    const [item] = await readItems(services);
    services.scheduler.pressNotification(`return:${item!.id}:2027-01-13`);
    await renderApp(services);
    expect(screen.getByRole('header', { name: 'Kettle' })).toBeOnTheScreen();
  });

  test('explains that a deleted return is gone', async () => {
    const { scheduler } = await renderApp(createServices());
    await emitEvent(() => scheduler.pressNotification('return:deleted:2027-01-13'));
    expect(screen.getByText('This return is gone')).toBeOnTheScreen();
  });

  test.each(['summary', 'merged'])('opens the list for a %s notification', async (kind) => {
    const { scheduler } = await renderApp(createServices());
    await pressControl('Done', 'tab');
    await pressButtons('Settings');
    await emitEvent(() => scheduler.pressNotification(`${kind}:2027-01-11`));
    expect(listCardLabels()).toHaveLength(1);
  });
});

describe('shared link', () => {
  async function shareKettleLink() {
    const services = await renderApp(createSeededServices());
    addKettlePage(services);
    await emitEvent(() =>
      services.links.emitUrl(`keepby://add?text=${encodeURIComponent(SAMPLE_PRODUCT_URL)}`),
    );
    return services;
  }

  test('prefills Add without a request', async () => {
    const { http } = await shareKettleLink();
    expect(getField('Product link')).toHaveDisplayValue(SAMPLE_PRODUCT_URL);
    expect(http.requestedUrls).toEqual([]);
  });

  test('reads the page after a tap', async () => {
    await shareKettleLink();
    await pressButtons('Continue');
    expect(getField('Item')).toHaveDisplayValue('Kettle');
  });
});
