import { SLOTS } from '@dewprint/core/records';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DailyReminder, ReminderPermission, Reminders } from '#app/services/reminders.ts';

const CHANNEL = 'routine';
/** Android 12, from which exact alarms need the user's leave. Nothing tells us if we have it. */
const FIRST_INEXACT_API_LEVEL = 31;

function permissionOf({
  status,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  // On Android `granted` stays true when notifications are switched off, and `status` does not.
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'undecided' : 'refused';
}

/** Android shows neither a notification nor the permission prompt without a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Routine reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Scheduling under a slot's id replaces its reminder, so one that stays on is never missing. */
async function replaceSchedule(reminders: DailyReminder[]): Promise<void> {
  const off = SLOTS.filter((slot) => !reminders.some((reminder) => reminder.slot === slot));
  for (const slot of off) await Notifications.cancelScheduledNotificationAsync(slot);
  if (reminders.length) await createChannel();
  for (const { slot, hour, minute, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: slot,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL,
        hour,
        minute,
      },
    });
  }
}

export function createReminders(): Reminders {
  // Without a handler nothing shows while the app is open; without sound Android hides the banner.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  let lastChange = Promise.resolve();

  return {
    mayBeLate: Platform.OS === 'android' && Platform.Version >= FIRST_INEXACT_API_LEVEL,
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return permissionOf(await Notifications.requestPermissionsAsync({ ios }));
    },
    schedule(reminders) {
      const replace = () => replaceSchedule(reminders);
      lastChange = lastChange.then(replace, replace);
      return lastChange;
    },
    // A tap that launches the app needs no listener, since the app opens on Today.
    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
