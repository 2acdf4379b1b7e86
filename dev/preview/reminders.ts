import type {
  DailyReminder,
  ReminderPermission,
  Reminders,
} from '@dewprint/app/services/reminders.ts';
import dayjs from 'dayjs';
import { showSystemDialog } from './systemDialog.ts';

const PERMISSION_KEY = 'notification-permission';

const storedPermission = () =>
  (localStorage.getItem(PERMISSION_KEY) ?? 'undecided') as ReminderPermission;

function untilNext({ hour, minute }: DailyReminder): number {
  const now = dayjs();
  const today = now.hour(hour).minute(minute).startOf('minute');
  return (today.isAfter(now) ? today : today.add(1, 'day')).diff(now);
}

/** Dialogs stand in for the permission prompt and for notifications, while the page is open. */
export function createReminders(): Reminders {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<() => void>();

  async function fire(reminder: DailyReminder) {
    arm(reminder);
    const tapped = await showSystemDialog(reminder.title, reminder.body, ['Open']);
    if (tapped) listeners.forEach((listener) => listener());
  }

  function arm(reminder: DailyReminder) {
    const timer = setTimeout(() => void fire(reminder), untilNext(reminder));
    timers.set(reminder.slot, timer);
  }

  return {
    permission: () => Promise.resolve(storedPermission()),
    async requestPermission() {
      const answer = await showSystemDialog(
        'Notifications',
        'Dewprint would like to send you notifications.',
        ['Allow', 'Don’t allow'],
      );
      if (answer) localStorage.setItem(PERMISSION_KEY, answer === 'Allow' ? 'granted' : 'refused');
      return storedPermission();
    },
    schedule(reminders) {
      timers.forEach((timer) => clearTimeout(timer));
      reminders.forEach(arm);
      return Promise.resolve();
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
