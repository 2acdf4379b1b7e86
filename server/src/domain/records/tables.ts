import type { RecordKind, RecordsByKind } from '@dewprint/core/records';
import type { Origin } from '@dewprint/core/sync';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../account/tables.ts';

/** Every kind but scans, which have a table of their own. */
export type PlainKind = Exclude<RecordKind, 'scans'>;
export type PlainRecord = RecordsByKind[PlainKind];

export const isKeyedById = sql`kind in ('steps', 'journal', 'suggestions')`;

export const records = pgTable(
  'records',
  {
    userId: ownerId(),
    kind: text('kind').$type<PlainKind>().notNull(),
    key: text('key').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    updatedAt: text('updated_at').notNull(),
    clamped: json('clamped').$type<Origin[]>().notNull().default([]),
    /** Null once the record is deleted. */
    record: json('record').$type<PlainRecord>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key, table.kind] }),
    index().on(table.userId, table.revision),
    index().on(table.userId, table.kind, table.revision),
    // An id belongs to one account.
    uniqueIndex().on(table.key, table.kind).where(isKeyedById),
  ],
);

export type RecordRow = typeof records.$inferSelect;

/**
 * A random mark for each value that an account's revision has stood at. A restored database counts
 * through the same revisions again, but with other marks.
 */
export const revisionMarks = pgTable(
  'revision_marks',
  {
    userId: ownerId(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    mark: uuid('mark').notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.revision] })],
);
