import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;

export const idSchema = z.guid('An id must be a UUID').toLowerCase();

/** Always millisecond UTC once parsed, so that stamps compare as strings. */
export const stampSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Write the time in ISO 8601' })
  .overwrite((stamp) => new Date(Date.parse(stamp) || 0).toISOString());

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const textSchema = (max: number) =>
  z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE, '').trim())
    .max(max, `Use at most ${max} characters`);

export const nameSchema = textSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
export const noteSchema = textSchema(MAX_NOTE_LENGTH);

/** The first thing wrong with some input, and the field that it is in. */
export function describeProblem({ issues: [issue] }: z.ZodError): string {
  const { message = '', path = [] } = issue ?? {};
  return path.length ? `${message} (${path.join('.')})` : message;
}
