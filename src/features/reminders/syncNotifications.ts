import { getEffectiveSettings } from '@/features/billing/entitlementActions';
import type { ActionContext } from '@/features/storage/actionContext';

import {
  buildNotificationPlan,
  MAX_PENDING_COUNT,
  type PlannedNotification,
} from './buildNotificationPlan';
import { getNotificationItemId } from './notificationIds';

/** `blocked` means that the user refused the permission; `failed` that a call was rejected. */
export type SyncStatus = 'ok' | 'blocked' | 'failed';

/** Prompts once, when the first return exists. */
async function requestFirstPermission({ repository, scheduler }: ActionContext): Promise<void> {
  const { items, hasRequestedNotifications } = await repository.getData();
  if (hasRequestedNotifications || items.length === 0) return;
  await scheduler.requestPermission();
  await repository.runTransaction(
    ({ commit }) => commit({ hasRequestedNotifications: true }),
    'sync',
  );
}

/** Writes `notificationIds` and `lastSummaryScheduledFor` where they changed. */
function recordSchedule(
  { repository }: ActionContext,
  scheduled: readonly PlannedNotification[],
): Promise<void> {
  const idsByItemId = new Map<string, string[]>();
  for (const { id, itemIds } of scheduled.filter(({ kind }) => kind === 'reminder')) {
    for (const itemId of itemIds)
      idsByItemId.set(itemId, (idsByItemId.get(itemId) ?? []).concat(id));
  }
  const lastSummaryScheduledFor =
    scheduled.filter(({ kind }) => kind === 'summary').at(-1)?.localDate ?? null;

  return repository.runTransaction(async ({ data, commit }) => {
    const items = data.items.flatMap((item) => {
      const notificationIds = idsByItemId.get(item.id) ?? [];
      return notificationIds.join() === item.notificationIds.join()
        ? []
        : [{ ...item, notificationIds }];
    });
    if (lastSummaryScheduledFor !== data.settings.lastSummaryScheduledFor) {
      await commit({ items, settings: { ...data.settings, lastSummaryScheduledFor } });
    } else if (items.length > 0) {
      await commit({ items });
    }
  }, 'sync');
}

/**
 * Makes the pending notifications equal the plan. Calls must not overlap. Every planned
 * notification is created again, because Android can drop an alarm and still list its id.
 */
export async function syncNotifications(context: ActionContext): Promise<SyncStatus> {
  const { repository, scheduler, clock, localization, crashReporter } = context;
  let hasFailed = false;
  function recordFailure(error: unknown): void {
    hasFailed = true;
    crashReporter.recordError(error, 'syncNotifications');
  }

  await requestFirstPermission(context).catch(recordFailure);
  const data = await repository.getData();
  const pendingIds = await scheduler.getScheduledIds();
  // A corrupt item cannot be planned, so its pending reminders stay as they are.
  const retainedIds = pendingIds.filter((id) =>
    data.corruptItemIds.includes(getNotificationItemId(id) ?? id),
  );
  const plan = buildNotificationPlan({
    items: data.items,
    settings: getEffectiveSettings(data),
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    locale: localization.getLocale(),
    capacity: Math.max(0, MAX_PENDING_COUNT - retainedIds.length),
  });

  const keptIds = new Set([...retainedIds, ...plan.map(({ id }) => id)]);
  await scheduler.cancel(pendingIds.filter((id) => !keptIds.has(id))).catch(recordFailure);

  const isGranted = (await scheduler.getPermission()) === 'granted';
  const scheduled: PlannedNotification[] = [];
  for (const notification of isGranted ? plan : []) {
    const { id, date, title, body } = notification;
    await scheduler
      .schedule(id, date, title, body)
      .then(() => scheduled.push(notification), recordFailure);
  }
  // The notifications are in place, so a failure to record them is logged but not shown.
  await recordSchedule(context, scheduled).catch((error: unknown) =>
    crashReporter.recordError(error, 'recordSchedule'),
  );

  if (!isGranted && data.hasRequestedNotifications) return 'blocked';
  return hasFailed ? 'failed' : 'ok';
}
