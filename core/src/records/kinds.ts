import { z } from 'zod';
import { daySchema } from '../calendar/index.ts';
import { idSchema } from './fields.ts';
import { journalEntrySchema, type JournalEntry } from './journal.ts';
import { profileRecordSchema, type ProfileRecord } from './profile.ts';
import {
  checkSchema,
  reminderSchema,
  slotSchema,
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

const byId = z.object({ id: idSchema });

/** The fields that tell a record from the others of its kind. An account has one profile. */
export const KEY_SCHEMAS: Record<RecordKind, z.ZodObject<Record<string, z.ZodType<string>>>> = {
  profile: z.object({}),
  steps: byId,
  reminders: z.object({ slot: slotSchema }),
  checks: z.object({ stepId: idSchema, date: daySchema }),
  journal: byId,
  scans: byId,
  suggestions: byId,
};

export const keyFieldsOf = (kind: RecordKind): string[] => Object.keys(KEY_SCHEMAS[kind].shape);

/** A record's key, which is also its path under the kind's: an id, a slot or "stepId/date". */
export const keyOf = (kind: RecordKind, record: object): string =>
  keyFieldsOf(kind)
    .map((field) => (record as Record<string, string>)[field])
    .join('/');

/** Tells a record from every other of its account. */
export const pathOf = (kind: RecordKind, key: string): string => `${kind}/${key}`;

export const PROFILE_KEY = keyOf('profile', {});
