import { createReturnItem, createReturnItems } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { syncNotifications } from './syncNotifications';

test('records the scheduled ids without changing updatedAt', async () => {
  const item = createReturnItem({ daysLeft: 2 });
  const context = createTestContext({ items: [item] });
  await syncNotifications(context);
  expect((await context.repository.getData()).items).toEqual([
    { ...item, notificationIds: [`return:${item.id}:2027-01-11`] },
  ]);
});

test('records the date of the last summary', async () => {
  const context = createTestContext({
    items: [createReturnItem({ daysLeft: 2 })],
    settings: { dailySummaryEnabled: true },
  });
  await syncNotifications(context);
  expect((await context.repository.getData()).settings.lastSummaryScheduledFor).toBe('2027-01-12');
});

test('creates a notification again although its id is listed', async () => {
  const context = createTestContext({ items: createReturnItems(1) });
  await syncNotifications(context);
  const schedule = jest.spyOn(context.scheduler, 'schedule');
  await syncNotifications(context);
  expect(schedule).toHaveBeenCalledTimes(3);
});

test('cancels only the ids that left the plan', async () => {
  const context = createTestContext({ items: createReturnItems(1) });
  await syncNotifications(context);
  await context.scheduler.schedule('summary:2027-01-11', new Date(), '', '');
  const cancel = jest.spyOn(context.scheduler, 'cancel');
  await syncNotifications(context);
  expect(cancel.mock.calls).toEqual([[['summary:2027-01-11']]]);
});

test('keeps the reminders of a corrupt item', async () => {
  const context = createTestContext({ items: createReturnItems(1) });
  context.storage.values.set('item:corrupt', '{');
  await context.scheduler.schedule('return:corrupt:2027-01-11', new Date(), '', '');
  await syncNotifications(context);
  expect(await context.scheduler.getScheduledIds()).toContain('return:corrupt:2027-01-11');
});

test('schedules the remaining notifications after one fails', async () => {
  const context = createTestContext({ items: createReturnItems(1) });
  jest.spyOn(context.scheduler, 'schedule').mockRejectedValueOnce(new Error('trigger refused'));
  expect(await syncNotifications(context)).toBe('failed');
  expect(await context.scheduler.getScheduledIds()).toHaveLength(2);
});

test('reports blocked right after the first prompt is refused', async () => {
  const context = createTestContext();
  context.scheduler.promptAnswer = 'denied';
  await context.repository.runTransaction(({ commit }) => commit({ items: createReturnItems(1) }));
  expect(await syncNotifications(context)).toBe('blocked');
});

test('does not report blocked before the first prompt', async () => {
  const context = createTestContext();
  context.scheduler.permission = 'denied';
  expect(await syncNotifications(context)).toBe('ok');
});
