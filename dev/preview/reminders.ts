import type { DailyReminder, Reminders } from '@dewprint/app/services/reminders.ts';
import { showSystemDialog } from './systemDialog.ts';

export function createReminders(): Reminders {
  let scheduled: DailyReminder[] = [];
  const listeners = new Set<() => void>();
  setInterval(() => {
    const now = new Date();
    for (const { hour, minute, title, body } of scheduled) {
      if (hour !== now.getHours() || minute !== now.getMinutes()) continue;
      void showSystemDialog(title, body, ['Open']).then(
        (tapped) => tapped && listeners.forEach((listener) => listener()),
      );
    }
  }, 60_000);
  return {
    permission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    schedule(reminders) {
      scheduled = reminders;
      return Promise.resolve();
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
