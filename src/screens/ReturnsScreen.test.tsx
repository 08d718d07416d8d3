import { act, screen } from '@testing-library/react-native';

import { AccessibilityInfo } from 'react-native';

import * as returnCardModule from '@/features/returns/components/ReturnCard';

import { createReturnItem, createReturnItems } from '../../test/helpers/createReturnItem';
import { createSeededServices } from '../../test/helpers/createTestContext';
import {
  fillField,
  flushTasks,
  listCardLabels,
  listNotificationTimes,
  pressButtons,
  readItems,
  renderApp,
  resumeAfterDays,
  runCardAction,
} from '../../test/helpers/renderApp';

const createKettle = (daysLeft = 10) => createReturnItem({ title: 'Kettle', daysLeft });

describe('cards', () => {
  test.each([
    [4, 'Kettle, Sample Shop, $20.00, 4 days left, Return by Thu, Jan 14'],
    [1, 'Kettle, Sample Shop, $20.00, Urgent, 1 day left, Return by Mon, Jan 11'],
    [0, 'Kettle, Sample Shop, $20.00, Urgent, Last day, Return by today'],
    [-1, 'Kettle, Sample Shop, $20.00, Missed yesterday, Closed Sat, Jan 9'],
  ])('a card with %i days left reads as one sentence', async (daysLeft, expected) => {
    await renderApp(createSeededServices({ items: [createKettle(daysLeft)] }));
    expect(listCardLabels()).toEqual([expected]);
  });

  test('mounts only the first cards of 1,000', async () => {
    await renderApp(createSeededServices({ items: createReturnItems(1000), isPro: true }));
    expect(listCardLabels().length).toBeLessThan(50);
  });

  test('renders one card again after one edit', async () => {
    const items = [createKettle(5), ...createReturnItems(30)];
    await renderApp(createSeededServices({ items, isPro: true }));
    await runCardAction('Kettle', 'activate');
    const renderCard = jest.spyOn(returnCardModule, 'ReturnCard');
    await pressButtons('Edit item name');
    await fillField('Item', 'Teapot');
    await pressButtons('Save');
    expect(new Set(renderCard.mock.calls.map(([{ item }]) => item.title))).toEqual(
      new Set(['Teapot']),
    );
    renderCard.mockRestore();
  });
});

describe('total', () => {
  test('splits the amount into urgent and later', async () => {
    await renderApp(
      createSeededServices({ items: [createKettle(3), createReturnItem({ price: 5.5 })] }),
    );
    expect(screen.getByTestId('total')).toHaveTextContent(
      '$25.50still returnable$20.00 due within 3 days$5.50 later',
    );
  });

  test('lists other currencies after the device currency', async () => {
    const items = [createReturnItem({ currency: 'EUR' }), createReturnItem({ price: 7 })];
    await renderApp(createSeededServices({ items }));
    expect(screen.getByTestId('total')).toHaveTextContent(/^\$7\.00still returnable\+\s€20\.00/);
  });

  test('counts an urgent item that has no price', async () => {
    await renderApp(
      createSeededServices({
        items: [createReturnItem({ daysLeft: 1, price: null }), createKettle()],
      }),
    );
    expect(screen.getByText('1 item due within 3 days')).toBeOnTheScreen();
  });
});

describe('clock', () => {
  test('moves a card to Missed at local midnight', async () => {
    const services = createSeededServices({ items: [createKettle(0)] });
    services.clock.now = new Date('2027-01-11T04:59:59Z');
    await renderApp(services);
    services.clock.now = new Date('2027-01-11T05:00:00Z');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('Missed · 1')).toBeOnTheScreen();
  });

  test('moves a card to Urgent on resume', async () => {
    await resumeAfterDays(await renderApp(createSeededServices({ items: [createKettle()] })), 7);
    expect(screen.getByText('Urgent · 1')).toBeOnTheScreen();
  });

  test('reschedules after a time-zone change in the foreground', async () => {
    const services = await renderApp(createSeededServices({ items: [createKettle(2)] }));
    services.clock.timeZone = 'America/Los_Angeles';
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushTasks();
    expect(listNotificationTimes(services)).toEqual(['2027-01-11T17:00:00.000Z']);
  });
});

describe('actions', () => {
  test('Undo reopens the item', async () => {
    const services = await renderApp(createSeededServices({ items: [createKettle()] }));
    await runCardAction('Kettle', 'toggleStatus');
    await pressButtons('Undo');
    expect(await readItems(services)).toMatchObject([{ status: 'open', doneAt: null }]);
  });

  test('Undo opens the Paywall when it would exceed the limit', async () => {
    const services = await renderApp(
      createSeededServices({ items: [createKettle(1), ...createReturnItems(5)] }),
    );
    await runCardAction('Kettle', 'toggleStatus');
    await pressButtons('Undo');
    expect(screen.getByText('Track every return')).toBeOnTheScreen();
    expect((await readItems(services))[0]!.status).toBe('done');
  });

  test('opening Add dismisses the Undo toast', async () => {
    await renderApp(createSeededServices({ items: [createKettle()] }));
    await runCardAction('Kettle', 'toggleStatus');
    await pressButtons('Add a return');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('announces the result to a screen reader', async () => {
    await renderApp(createSeededServices({ items: [createKettle()] }));
    await runCardAction('Kettle', 'toggleStatus');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Kettle marked done',
    );
  });

  test('cancelling the confirmation keeps the item', async () => {
    const services = await renderApp(createSeededServices({ items: [createKettle()] }));
    await runCardAction('Kettle', 'delete');
    await pressButtons('Cancel');
    expect(await readItems(services)).toHaveLength(1);
  });

  test('confirming the deletion cancels the reminders', async () => {
    const services = await renderApp(createSeededServices({ items: [createKettle()] }));
    await runCardAction('Kettle', 'delete');
    await pressButtons('Delete');
    expect(listNotificationTimes(services)).toEqual([]);
  });
});

describe('notices', () => {
  test('says that notifications are blocked until permission is granted', async () => {
    const services = createSeededServices({ items: [createKettle()] });
    services.scheduler.permission = 'denied';
    await renderApp(services);
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
    services.scheduler.permission = 'granted';
    await resumeAfterDays(services, 0);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
    expect(listNotificationTimes(services)).toHaveLength(3);
  });

  test('reports a corrupt item and shows the others', async () => {
    const services = createSeededServices({ items: [createKettle()] });
    services.storage.values.set('item:corrupt', '{');
    await renderApp(services);
    expect(screen.getByText(/1 saved return couldn’t be read/)).toBeOnTheScreen();
    expect(listCardLabels()).toHaveLength(1);
  });
});
