import { fireEvent, screen } from '@testing-library/react-native';

import { createReturnItem } from '../helpers/createReturnItem';
import { createSeededServices } from '../helpers/createTestContext';
import {
  fillField,
  fillManualReturn,
  flushTasks,
  listCardLabels,
  listNotificationTimes,
  pressButtons,
  pressControl,
  renderApp,
  runCardAction,
} from '../helpers/renderApp';

async function saveItemDueInTenDays() {
  const services = await renderApp(createSeededServices());
  await fillManualReturn('Lamp');
  await fillField('Price', '40');
  await pressControl('Custom', 'radio');
  await fillField('Days from purchase', '10');
  await pressButtons('Set window', 'Save return', 'Back');
  return services;
}

test('check 5: schedules 9:00 reminders 7, 3 and 1 day before the deadline', async () => {
  expect(listNotificationTimes(await saveItemDueInTenDays())).toEqual([
    '2027-01-13T14:00:00.000Z',
    '2027-01-17T14:00:00.000Z',
    '2027-01-19T14:00:00.000Z',
  ]);
});

describe('check 6: marking done', () => {
  test('cancels the notifications', async () => {
    const services = await saveItemDueInTenDays();
    await runCardAction('Lamp', 'toggleStatus');
    expect(listNotificationTimes(services)).toEqual([]);
  });

  test('moves the card to Done', async () => {
    await saveItemDueInTenDays();
    await runCardAction('Lamp', 'toggleStatus');
    expect(listCardLabels()).toEqual([]);
    await pressControl('Done', 'tab');
    expect(listCardLabels()).toEqual(['Lamp, $40.00, Done Sun, Jan 10']);
  });

  test('subtracts the price from the total', async () => {
    await saveItemDueInTenDays();
    expect(screen.getByTestId('total')).toHaveTextContent(/^\$40\.00still/);
    await runCardAction('Lamp', 'toggleStatus');
    expect(screen.getByTestId('total')).toHaveTextContent(/^\$0still/);
  });
});

test('check 7: schedules a 9:00 summary for tomorrow when an item has 2 days left', async () => {
  const { scheduler } = await renderApp(
    createSeededServices({ items: [createReturnItem({ daysLeft: 2 })] }),
  );
  await pressButtons('Settings');
  fireEvent.press(screen.getByRole('switch', { name: /summary/ }));
  await flushTasks();
  expect(scheduler.listNotifications()).toContainEqual(
    expect.objectContaining({
      title: '1 return due within 3 days',
      date: new Date('2027-01-11T14:00:00Z'),
    }),
  );
});
