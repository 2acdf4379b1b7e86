import type {
  Category,
  ScanStage,
  ScanStatus,
  ScanSummary,
  ShelfStatus,
} from '@dewprint/core/records';
import type { Container, Report } from '@dewprint/core/report';
import type { Origin } from '@dewprint/core/sync';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '#server/global/columns.ts';
import { ownerId } from '../account/tables.ts';
import type { Label } from '../label/types.ts';

export interface ScanPhoto {
  key: string;
  /** Tells a photo that is sent again from a new one. */
  digest: string;
  /** The scan's report was made from it. */
  reported: boolean;
}

/** What the user has told us about the product. It outlasts any later reading. */
export interface Corrections {
  category?: Category;
  container?: Container | null;
  /** Ingredient keys. */
  added?: string[];
  removed?: string[];
}

export const scans = pgTable(
  'scans',
  {
    id: uuid('id').primaryKey(),
    userId: ownerId(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    createdAt: moment('created_at').notNull(),
    /** The time of the owner's last edit. The server's own changes move only the revision. */
    updatedAt: moment('updated_at').notNull(),
    clamped: json('clamped').$type<Origin[]>().notNull().default([]),
    /** A deleted scan stays as a blank row, so that other devices learn of it. */
    deletedAt: moment('deleted_at'),

    givenName: text('given_name'),
    shelf: text('shelf').$type<ShelfStatus>(),
    note: text('note').notNull().default(''),
    corrections: json('corrections').$type<Corrections>().notNull().default({}),
    photos: json('photos').$type<ScanPhoto[]>().notNull().default([]),

    status: text('status').$type<ScanStatus>().notNull(),
    stage: text('stage').$type<ScanStage>(),
    failReason: text('fail_reason'),
    failTip: text('fail_tip'),
    /** The phone's date when it asked for the reading. */
    today: text('today'),
    /** Names the one attempt that may write the result. */
    attemptId: uuid('attempt_id'),
    attempts: integer('attempts').notNull().default(0),
    /** The last sign of life of a scan in progress, and otherwise null. */
    heartbeatAt: moment('heartbeat_at'),

    label: json('label').$type<Label>(),
    report: json('report').$type<Report>(),
    // Copied from the two above, so that a list needs neither.
    readName: text('read_name'),
    category: text('category').$type<Category>().notNull().default('other'),
    summary: json('summary').$type<ScanSummary>(),
  },
  (table) => [
    index().on(table.userId, table.revision),
    index()
      .on(table.heartbeatAt)
      .where(sql`${table.heartbeatAt} is not null`),
  ],
);

export type ScanRow = typeof scans.$inferSelect;

/** One row for each scan that counts toward the limit, deleted or not. */
export const scanLedger = pgTable(
  'scan_ledger',
  {
    scanId: uuid('scan_id').primaryKey(),
    userId: ownerId(),
    countedAt: moment('counted_at').notNull(),
  },
  (table) => [index().on(table.userId, table.countedAt)],
);
