import type { RecordsByKind } from '@dewprint/core/records';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { records, type PlainKind } from './tables.ts';

type RecordLists = { [Kind in PlainKind]: RecordsByKind[Kind][] };

/** An account's records that are not deleted and meet a condition, in the order last written. */
export async function readLists(db: Queries, userId: string, where?: SQL): Promise<RecordLists> {
  const rows = await db
    .select({ kind: records.kind, record: records.record })
    .from(records)
    .where(and(eq(records.userId, userId), isNotNull(records.record), where))
    .orderBy(records.revision);
  const lists: Record<PlainKind, unknown[]> = {
    profile: [],
    steps: [],
    reminders: [],
    checks: [],
    journal: [],
    suggestions: [],
  };
  for (const { kind, record } of rows) lists[kind].push(record);
  return lists as RecordLists;
}

export async function listRecords<Kind extends PlainKind>(
  db: Queries,
  userId: string,
  kind: Kind,
): Promise<RecordLists[Kind]> {
  return (await readLists(db, userId, eq(records.kind, kind)))[kind];
}

export async function readRecord<Kind extends PlainKind>(
  db: Queries,
  userId: string,
  kind: Kind,
  key: string,
): Promise<RecordsByKind[Kind] | undefined> {
  const lists = await readLists(db, userId, and(eq(records.kind, kind), eq(records.key, key)));
  return lists[kind][0];
}

export async function exportRecords(db: Queries, userId: string) {
  const { profile, ...others } = await readLists(db, userId);
  return { profile: profile[0] ?? null, ...others };
}
