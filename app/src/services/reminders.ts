import type { Slot } from '@dewprint/core/records';

export interface DailyReminder {
  slot: Slot;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'undecided' | 'refused';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces the whole schedule. */
  schedule(reminders: DailyReminder[]): Promise<void>;
  /** Returns the function that stops listening. */
  onTap(listener: () => void): () => void;
}
