import type { JournalEntry } from './journal.ts';
import type { ProfileRecord } from './profile.ts';
import type { RoutineStep, SlotReminder, StepCheck } from './routine.ts';
import type { Scan } from './scan.ts';
import type { CoachSuggestion } from './suggestion.ts';

export const RECORD_KINDS = [
  'profile',
  'steps',
  'reminders',
  'checks',
  'journal',
  'scans',
  'suggestions',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordsByKind {
  profile: ProfileRecord;
  steps: RoutineStep;
  reminders: SlotReminder;
  checks: StepCheck;
  journal: JournalEntry;
  scans: Scan;
  suggestions: CoachSuggestion;
}
