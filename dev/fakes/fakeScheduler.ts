import { createEmitter } from '@/lib/emitter';
import type { NotificationPermission, Scheduler } from '@/services/scheduler';

export interface ScheduledNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
}

export interface FakeScheduler extends Scheduler {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission;
  /** Returns the pending notifications, earliest first. */
  listNotifications(): ScheduledNotification[];
  pressNotification(id: string): void;
}

export function createFakeScheduler(): FakeScheduler {
  const notifications = new Map<string, ScheduledNotification>();
  const presses = createEmitter<string>();
  let isListening = false;
  let launchNotificationId: string | null = null;

  const scheduler: FakeScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    listNotifications: () =>
      [...notifications.values()].sort((first, second) => +first.date - +second.date),
    pressNotification(id) {
      if (isListening) presses.emit(id);
      else launchNotificationId = id;
    },
    async schedule(id, date, title, body) {
      if (scheduler.permission === 'granted') notifications.set(id, { id, date, title, body });
    },
    cancel: async (ids) => ids.forEach((id) => notifications.delete(id)),
    cancelAll: async () => notifications.clear(),
    getScheduledIds: async () => [...notifications.keys()],
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    getPermission: async () => scheduler.permission,
    openSettings: async () => undefined,
    addPressListener(listener) {
      const removeListener = presses.addListener(listener);
      isListening = true;
      if (launchNotificationId) listener(launchNotificationId);
      launchNotificationId = null;
      return () => {
        isListening = false;
        removeListener();
      };
    },
  };
  return scheduler;
}
