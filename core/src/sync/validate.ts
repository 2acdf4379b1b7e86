import { addDays, utcDay, type Day } from '../calendar/index.ts';
import {
  describeProblem,
  KEY_SCHEMAS,
  keyFieldsOf,
  keyOf,
  WRITABLE_SCHEMAS,
  type RecordKind,
  type Written,
} from '../records/index.ts';
import type { Write, WriteRefusal } from './protocol.ts';

/** No time zone is more than a day ahead of UTC. */
const latestDayOnEarth = (now: Date): Day => addDays(utcDay(now), 1);

function dayOf(record: Written): Day | null {
  if ('date' in record) return record.date;
  return 'createdOn' in record ? record.createdOn : null;
}

function isKey(kind: RecordKind, key: string): boolean {
  const parts = key.split('/');
  const fields = keyFieldsOf(kind).map((field, index) => [field, parts[index]]);
  const { data } = KEY_SCHEMAS[kind].safeParse(Object.fromEntries(fields));
  return data !== undefined && keyOf(kind, data) === key;
}

const invalid = (message: string) => ({ refusal: { code: 'invalid_input', message } as const });

/** A write's content, which is null for a deletion, or why it can't be stored. */
export function validateWrite(
  { kind, key, updatedAt, fields }: Write,
  now: Date,
): { written: Written | null } | { refusal: WriteRefusal } {
  if (!fields) return isKey(kind, key) ? { written: null } : invalid('That key is not valid');
  const { data: written, error } = WRITABLE_SCHEMAS[kind].safeParse({ ...fields, updatedAt });
  if (error) return invalid(describeProblem(error));
  if (keyOf(kind, written) !== key) return invalid('The record does not match its key');
  const day = dayOf(written);
  if (day && day > latestDayOnEarth(now)) return invalid('That date is in the future');
  return { written };
}
