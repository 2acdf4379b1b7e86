import * as Notifications from 'expo-notifications';
import type { ReminderPermission, Reminders } from '#app/services/reminders.ts';

const CHANNEL = 'routine';

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission =>
  granted ? 'granted' : canAskAgain ? 'undecided' : 'refused';

export function createReminders(): Reminders {
  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Routine reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async schedule(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { slot, hour, minute, title, body } of reminders) {
        await Notifications.scheduleNotificationAsync({
          identifier: slot,
          content: { title, body },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DAILY,
            channelId: CHANNEL,
            hour,
            minute,
          },
        });
      }
    },
    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
