import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { planReminders } from '#app/reminders/plan.ts';
import { createReminders } from './reminders.ts';

const calls = vi.hoisted((): unknown[][] => []);

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-notifications', () => {
  const recorded = (name: string) =>
    vi.fn(async (...given: unknown[]) => {
      calls.push([name, ...given]);
      return { status: 'granted' };
    });
  return {
    AndroidImportance: { HIGH: 6 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    addNotificationResponseReceivedListener: vi.fn(),
    getPermissionsAsync: vi.fn(),
    setNotificationHandler: vi.fn(),
    cancelScheduledNotificationAsync: recorded('cancel'),
    requestPermissionsAsync: recorded('request'),
    scheduleNotificationAsync: recorded('schedule'),
    setNotificationChannelAsync: recorded('channel'),
  };
});

const CHANNEL_CALL = ['channel', 'routine', { name: 'Routine reminders', importance: 6 }];
const CANCEL_ALL = ['morning', 'evening', 'night'].map((slot) => ['cancel', slot]);
const EVENING_AT_NINE = planReminders([
  { slot: 'morning', time: '07:05', enabled: false, updatedAt: '' },
  { slot: 'evening', time: '21:00', enabled: true, updatedAt: '' },
]);

function remindersOn(OS: string, Version: number | string) {
  Object.assign(Platform, { OS, Version });
  return createReminders();
}

beforeEach(() => {
  calls.length = 0;
});

test.each([
  ['android', 34, [CHANNEL_CALL]],
  ['ios', '18.0', []],
])('%s gets one daily notification under the slot’s id', async (OS, version, channel) => {
  await remindersOn(OS, version).schedule(EVENING_AT_NINE);
  expect(calls).toEqual([
    ['cancel', 'morning'],
    ['cancel', 'night'],
    ...channel,
    [
      'schedule',
      {
        identifier: 'evening',
        content: {
          title: 'Evening routine',
          body: 'A moment for your skin. Tap to see your steps.',
          sound: true,
        },
        trigger: { type: 'daily', channelId: 'routine', hour: 21, minute: 0 },
      },
    ],
  ]);
});

test('clearing at sign-out comes after a rebuild that is under way', async () => {
  const reminders = remindersOn('android', 34);
  await Promise.all([reminders.schedule(EVENING_AT_NINE), reminders.schedule([])]);
  expect(calls.slice(-3)).toEqual(CANCEL_ALL);
});

test('a failed rebuild is reported and does not block the next', async () => {
  const reminders = remindersOn('ios', '18.0');
  vi.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('Busy'));
  await expect(reminders.schedule(EVENING_AT_NINE)).rejects.toThrow('Busy');
  await reminders.schedule([]);
  expect(calls.slice(-3)).toEqual(CANCEL_ALL);
});

test('Android gets its channel before the permission prompt', async () => {
  expect(await remindersOn('android', 34).requestPermission()).toBe('granted');
  expect(calls).toEqual([
    CHANNEL_CALL,
    ['request', { ios: { allowAlert: true, allowSound: true } }],
  ]);
});

test.each([
  ['granted', { status: 'granted' }],
  ['granted', { status: 'undetermined', ios: { status: 3 } }],
  ['undecided', { status: 'undetermined', canAskAgain: true, ios: { status: 0 } }],
  ['undecided', { status: 'denied', canAskAgain: true, granted: true }],
  ['refused', { status: 'denied', canAskAgain: false }],
])('permission is %s for %j', async (expected, reply) => {
  vi.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce(reply as never);
  expect(await remindersOn('ios', '18.0').permission()).toBe(expected);
});

test('a reminder shows while the app is open', async () => {
  remindersOn('ios', '18.0');
  const handler = vi.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  expect(await handler?.handleNotification({} as never)).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('taps are listened for until told to stop', () => {
  const [listener, remove] = [vi.fn(), vi.fn()];
  const listen = vi.mocked(Notifications.addNotificationResponseReceivedListener);
  listen.mockReturnValueOnce({ remove });
  const stop = remindersOn('ios', '18.0').onTap(listener);
  expect(listen).toHaveBeenLastCalledWith(listener);
  stop();
  expect(remove).toHaveBeenCalledOnce();
});

test('only Android 12 and later may be late', () => {
  const phones = [remindersOn('android', 30), remindersOn('android', 31), remindersOn('ios', '32')];
  expect(phones.map(({ mayBeLate }) => mayBeLate)).toEqual([false, true, false]);
});
