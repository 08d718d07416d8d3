import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeCrashReporter } from '../../../test/fakes/fakeDevice';
import { createScheduler } from './scheduler';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const mockNotifee = jest.mocked(notifee);
const date = new Date(Date.now() + 86_400_000);
const expectedTrigger = {
  type: TriggerType.TIMESTAMP,
  timestamp: date.getTime(),
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
};
let crashReporter = createFakeCrashReporter();
let scheduler = createScheduler(crashReporter);

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType, id: string) {
  return mockNotifee[source].mock.lastCall![0]({ type, detail: { notification: { id } } });
}

function setLaunchNotification(id: string): void {
  mockNotifee.getInitialNotification.mockResolvedValue({
    notification: { id },
    pressAction: { id: 'default' },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  crashReporter = createFakeCrashReporter();
  scheduler = createScheduler(crashReporter);
});

describe('schedule', () => {
  test('passes escaped text and an inexact alarm on Android', async () => {
    await scheduler.schedule('id1', date, 'H&M <b>', 'First\nSecond');
    expect(mockNotifee.createTriggerNotification).toHaveBeenCalledWith(
      {
        id: 'id1',
        title: 'H&amp;M &lt;b&gt;',
        body: 'First<br>Second',
        android: {
          channelId: 'reminders',
          smallIcon: 'ic_notification',
          sound: 'default',
          importance: AndroidImportance.HIGH,
          style: { type: AndroidStyle.BIGTEXT, text: 'First<br>Second' },
          pressAction: { id: 'default' },
        },
      },
      expectedTrigger,
    );
  });

  test('passes plain text and a sound on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await scheduler.schedule('id1', date, 'H&M <b>', 'First\nSecond');
    expect(mockNotifee.createTriggerNotification).toHaveBeenCalledWith(
      { id: 'id1', title: 'H&M <b>', body: 'First\nSecond', ios: { sound: 'default' } },
      expectedTrigger,
    );
  });

  test('creates the channel once, with a sound', async () => {
    await scheduler.schedule('id1', date, 'Title', 'Body');
    await scheduler.schedule('id2', date, 'Title', 'Body');
    expect(mockNotifee.createChannel.mock.calls).toEqual([
      [
        {
          id: 'reminders',
          name: 'Return reminders',
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
      ],
    ]);
  });

  test('creates no trigger when the channel cannot be created', async () => {
    mockNotifee.createChannel.mockRejectedValueOnce(new Error('channel failed'));
    await expect(scheduler.schedule('id1', date, 'Title', 'Body')).rejects.toThrow('channel');
    expect(mockNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test.each([-1_000, 0, 3_000])('skips a trigger %i ms away', async (delayMs) => {
    await scheduler.schedule('id1', new Date(Date.now() + delayMs), 'Title', 'Body');
    expect(mockNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('waits for a pending cancellation', async () => {
    mockNotifee.cancelTriggerNotifications.mockReturnValueOnce(new Promise(() => undefined));
    void scheduler.cancel(['id1']);
    void scheduler.schedule('id1', date, 'Title', 'Body');
    await flushPromises();
    expect(mockNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('pending notifications', () => {
  test('cancel passes only the given ids', async () => {
    await scheduler.cancel(['id1', 'id2']);
    expect(mockNotifee.cancelTriggerNotifications.mock.calls).toEqual([[['id1', 'id2']]]);
  });

  test('cancel with no ids cancels nothing', async () => {
    await scheduler.cancel([]);
    expect(mockNotifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  test('cancelAll cancels every trigger', async () => {
    await scheduler.cancelAll();
    expect(mockNotifee.cancelTriggerNotifications.mock.calls).toEqual([[]]);
  });

  test('getScheduledIds returns the trigger ids', async () => {
    mockNotifee.getTriggerNotificationIds.mockResolvedValueOnce(['id1']);
    expect(await scheduler.getScheduledIds()).toEqual(['id1']);
  });
});

describe('permission', () => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorizationStatus %i to %s', async (authorizationStatus, expected) => {
    const settings = { authorizationStatus } as NotificationSettings;
    mockNotifee.getNotificationSettings.mockResolvedValueOnce(settings);
    mockNotifee.requestPermission.mockResolvedValueOnce(settings);
    expect(await scheduler.getPermission()).toBe(expected);
    expect(await scheduler.requestPermission()).toBe(expected);
  });

  test('is denied when the channel is blocked', async () => {
    mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await scheduler.getPermission()).toBe('denied');
  });

  test('openSettings opens the notification settings on Android', async () => {
    await scheduler.openSettings();
    expect(mockNotifee.openNotificationSettings).toHaveBeenCalledWith();
  });

  test('openSettings opens the app settings on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await scheduler.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('addPressListener', () => {
  const listener = jest.fn();

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'delivers a press from %s',
    async (source) => {
      scheduler.addPressListener(listener);
      await emitEvent(source, EventType.PRESS, 'id1');
      expect(listener.mock.calls).toEqual([['id1']]);
    },
  );

  test('delivers the press that launched the app', async () => {
    setLaunchNotification('id1');
    scheduler.addPressListener(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([['id1']]);
  });

  test('delivers a press once when every source reports it', async () => {
    setLaunchNotification('id1');
    await emitEvent('onBackgroundEvent', EventType.PRESS, 'id1');
    scheduler.addPressListener(listener);
    await emitEvent('onForegroundEvent', EventType.PRESS, 'id1');
    await flushPromises();
    expect(listener.mock.calls).toEqual([['id1']]);
  });

  test('holds a press for the next listener after an unsubscribe', async () => {
    const removedListener = jest.fn();
    scheduler.addPressListener(removedListener)();
    await emitEvent('onBackgroundEvent', EventType.PRESS, 'id1');
    scheduler.addPressListener(listener);
    expect(removedListener).not.toHaveBeenCalled();
    expect(listener.mock.calls).toEqual([['id1']]);
  });

  test('ignores an event that is not a press', async () => {
    scheduler.addPressListener(listener);
    await emitEvent('onForegroundEvent', EventType.DELIVERED, 'id1');
    expect(listener).not.toHaveBeenCalled();
  });

  test('records a failure to read the launch notification', async () => {
    const error = new Error('native failure');
    mockNotifee.getInitialNotification.mockRejectedValue(error);
    scheduler.addPressListener(listener);
    await flushPromises();
    expect(crashReporter.events).toEqual([{ error, operation: 'getInitialNotification' }]);
  });
});
