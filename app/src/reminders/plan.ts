import { SLOTS, type Slot, type SlotReminder } from '@dewprint/core/records';
import { SLOT_TITLES } from '@dewprint/core/routine';
import type { DailyReminder } from '#app/services/reminders.ts';

export const USUAL_TIMES: Record<Slot, string> = {
  morning: '08:00',
  evening: '19:00',
  night: '22:00',
};

/** It shows on a locked screen, so it names no product. */
export const wordingOf = (slot: Slot) => ({
  title: `${SLOT_TITLES[slot]} routine`,
  body: 'A moment for your skin. Tap to see your steps.',
});

export function parseTime(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

export const enabledOf = (reminders: readonly SlotReminder[]): SlotReminder[] =>
  SLOTS.flatMap((slot) =>
    reminders.filter((reminder) => reminder.enabled && reminder.slot === slot),
  );

export const planReminders = (reminders: readonly SlotReminder[]): DailyReminder[] =>
  enabledOf(reminders).map(({ slot, time }) => ({ slot, ...parseTime(time), ...wordingOf(slot) }));
