import type { Slot } from '@dewprint/core/records';

export interface DailyReminder {
  slot: Slot;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

/** Once it is `refused`, only the system's settings can change it. */
export type ReminderPermission = 'granted' | 'undecided' | 'refused';

export interface Reminders {
  /** The system may deliver them late, unless the user allows exact alarms in its settings. */
  mayBeLate?: boolean;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces the whole schedule. Of several calls at once, the last decides. */
  schedule(reminders: DailyReminder[]): Promise<void>;
  /** Returns the function that stops listening. */
  onTap(listener: () => void): () => void;
}
