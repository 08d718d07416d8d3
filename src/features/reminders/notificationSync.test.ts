import fc from 'fast-check';

import {
  createReturn,
  deleteReturn,
  setReturnStatus,
  updateReturn,
} from '@/features/returns/returnActions';
import { updateSettings } from '@/features/settings/settingsActions';

import { PROPERTY_OPTIONS } from '../../../test/helpers/arbitraries';
import { createReturnItem } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { buildNotificationPlan } from './buildNotificationPlan';
import { createNotificationSync } from './notificationSync';

type Context = ReturnType<typeof createTestContext>;
type Step = (context: Context, itemId: string) => Promise<void> | void;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  fc.integer({ min: -2, max: 40 }).map(
    (daysLeft): Step =>
      (context) =>
        createReturn(context, createReturnItem({ daysLeft })),
  ),
  fc.integer({ min: 1, max: 90 }).map(
    (windowDays): Step =>
      (context, itemId) =>
        updateReturn(context, { itemId, fields: { windowDays } }),
  ),
  fc.constantFrom('open' as const, 'done' as const).map(
    (status): Step =>
      (context, itemId) =>
        setReturnStatus(context, { itemId, status }),
  ),
  fc.constant<Step>(deleteReturn),
  fc
    .record(
      {
        remindersEnabled: fc.boolean(),
        dailySummaryEnabled: fc.boolean(),
        reminderDays: fc.uniqueArray(fc.integer({ min: 1, max: 60 }), {
          minLength: 1,
          maxLength: 5,
        }),
      },
      { requiredKeys: [] },
    )
    .map(
      (changes): Step =>
        (context) =>
          updateSettings(context, changes),
    ),
  fc
    .tuple(
      fc.integer({ min: -30, max: 200 }),
      fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
    )
    .map(([hourCount, timeZone]): Step => ({ clock, lifecycle }) => {
      clock.now = new Date(clock.now.getTime() + hourCount * 3_600_000);
      clock.timeZone = timeZone;
      lifecycle.emitResume();
    }),
);

test('the scheduled notifications equal the plan after every step', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(stepArbitrary, fc.nat()), { minLength: 5, maxLength: 14 }),
      async (steps) => {
        const items = Array.from({ length: 16 }, (_, index) =>
          createReturnItem({ daysLeft: index * 3 }),
        );
        const context = createTestContext({ items, isPro: true });
        const sync = createNotificationSync(context, () => undefined);
        sync.watchChanges();
        await sync.requestSync();

        for (const [runStep, index] of steps) {
          const { items: currentItems } = await context.repository.getData();
          await runStep(context, currentItems[index % currentItems.length]!.id);
          await flushPromises();
          const plan = buildNotificationPlan({
            ...(await context.repository.getData()),
            now: context.clock.now,
            timeZone: context.clock.timeZone,
          });
          expect(new Set(context.scheduler.listNotifications())).toEqual(
            new Set(plan.map(({ id, date, title, body }) => ({ id, date, title, body }))),
          );
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a write during a synchronization leaves no stale reminder', async () => {
  const item = createReturnItem();
  const context = createTestContext({ items: [item] });
  const { schedule } = context.scheduler;
  jest.spyOn(context.scheduler, 'schedule').mockImplementationOnce(async (...args) => {
    await deleteReturn(context, item.id);
    await schedule(...args);
  });
  const sync = createNotificationSync(context, () => undefined);
  sync.watchChanges();
  await sync.requestSync();
  await flushPromises();
  expect(context.scheduler.listNotifications()).toEqual([]);
});
