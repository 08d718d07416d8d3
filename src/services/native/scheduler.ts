import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serialQueue';
import type { CrashReporter } from '@/services/device';
import type { NotificationPermission, Scheduler } from '@/services/scheduler';

import { createPressDispatcher } from './pressDispatcher';

/** Android fixes the sound and importance at creation; changing them requires a new `id`. */
const CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Return reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Notifee throws when `timestamp <= Date.now()`, so a nearer trigger is skipped. */
const MIN_TRIGGER_DELAY_MS = 5_000;

function convertTextToHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildNotification(id: string, title: string, body: string): Notification {
  if (Platform.OS === 'ios') return { id, title, body, ios: { sound: 'default' } };

  // Android parses the title and the body as HTML.
  const bodyHtml = convertTextToHtml(body);
  return {
    id,
    title: convertTextToHtml(title),
    body: bodyHtml,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      // Android 7 has no channels and reads the sound and importance from the notification.
      sound: CHANNEL.sound,
      importance: CHANNEL.importance,
      // Without this style the body is cut to one line.
      style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
      // Without this action a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

async function resolvePermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
}

/**
 * Registers Notifee's background and foreground handlers, so call it once, while the entry point
 * loads: Android runs background events without a React tree, and iOS emits the launch press one
 * second after the library loads.
 */
export function createScheduler(crashReporter: CrashReporter): Scheduler {
  const enqueue = createSerialQueue();
  const presses = createPressDispatcher();
  let isChannelCreated = false;

  function handleEvent({ type, detail }: Event): void {
    const id = detail.notification?.id;
    if (type === EventType.PRESS && id) presses.dispatchPress(id);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  async function dispatchLaunchPress(): Promise<void> {
    const id = (await notifee.getInitialNotification())?.notification.id;
    if (id) presses.dispatchPress(id);
  }

  return {
    schedule: (id, date, title, body) =>
      enqueue(async () => {
        if (!isChannelCreated) await notifee.createChannel(CHANNEL);
        isChannelCreated = true;
        if (date.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) return;
        await notifee.createTriggerNotification(buildNotification(id, title, body), {
          type: TriggerType.TIMESTAMP,
          timestamp: date.getTime(),
          // An inexact alarm needs no permission and, unlike WorkManager, fires during Doze.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }),
    async cancel(ids) {
      if (ids.length > 0) await enqueue(() => notifee.cancelTriggerNotifications([...ids]));
    },
    cancelAll: () => enqueue(() => notifee.cancelTriggerNotifications()),
    getScheduledIds: () => enqueue(() => notifee.getTriggerNotificationIds()),
    requestPermission: async () => resolvePermission(await notifee.requestPermission()),
    getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
    // Notifee's method does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    addPressListener(listener) {
      dispatchLaunchPress().catch((error: unknown) =>
        crashReporter.recordError(error, 'getInitialNotification'),
      );
      return presses.addListener(listener);
    },
  };
}
