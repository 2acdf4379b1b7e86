import type { z } from 'zod';
import { journalEntrySchema, type JournalEntry } from './journal.ts';
import { profileRecordSchema, type ProfileRecord } from './profile.ts';
import {
  checkSchema,
  reminderSchema,
  stepSchema,
  type RoutineStep,
  type SlotReminder,
  type StepCheck,
} from './routine.ts';
import { scanPatchSchema, type Scan } from './scan.ts';
import { suggestionSchema, type CoachSuggestion } from './suggestion.ts';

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

export type AnyRecord = RecordsByKind[RecordKind];

/** What an owner may write of each kind: all of a record, but only part of a scan. */
export const WRITABLE_SCHEMAS = {
  profile: profileRecordSchema,
  steps: stepSchema,
  reminders: reminderSchema,
  checks: checkSchema,
  journal: journalEntrySchema,
  scans: scanPatchSchema,
  suggestions: suggestionSchema,
} as const;

export type Written<Kind extends RecordKind = RecordKind> = z.output<
  (typeof WRITABLE_SCHEMAS)[Kind]
>;

/** A record as a screen hands it over: unstamped, and free to leave out what has a default. */
export type RecordInput<Kind extends RecordKind> = Omit<
  z.input<(typeof WRITABLE_SCHEMAS)[Kind]>,
  'updatedAt'
>;

/** The fields that tell a record from the others of its kind. An account has one profile. */
export const KEY_FIELDS = {
  profile: [],
  steps: ['id'],
  reminders: ['slot'],
  checks: ['stepId', 'date'],
  journal: ['id'],
  scans: ['id'],
  suggestions: ['id'],
} as const satisfies { [Kind in RecordKind]: readonly (keyof RecordsByKind[Kind])[] };

export type KeyField = (typeof KEY_FIELDS)[RecordKind][number];

/** A record's key, which is also its path under the kind's: an id, a slot or "stepId/date". */
export function keyOf(kind: RecordKind, record: object): string {
  const values: Partial<Record<KeyField, string>> = record;
  return KEY_FIELDS[kind].map((field) => values[field]).join('/');
}

export const PROFILE_KEY = keyOf('profile', {});
