import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '#server/global/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull(),
    passwordHash: text('password_hash'),
    proUntil: moment('pro_until'),
    /** The last revision given to one of this user's records. */
    revision: bigint('revision', { mode: 'number' }).notNull().default(0),
    createdAt: moment('created_at').notNull().defaultNow(),
    deletionRequestedAt: moment('deletion_requested_at'),
  },
  (table) => [
    // An address can sign up afresh while its old account is still being erased.
    uniqueIndex()
      .on(table.email)
      .where(sql`${table.deletionRequestedAt} is null`),
    index()
      .on(table.deletionRequestedAt)
      .where(sql`${table.deletionRequestedAt} is not null`),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** Every table of personal data has this column, so that erasing a user erases all of it. */
export const ownerId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: ownerId(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export type CodePurpose = 'signUp' | 'signIn' | 'deletion';

/** The latest code mailed to each address. */
export const mailedCodes = pgTable('mailed_codes', {
  addressHash: text('address_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  purpose: text('purpose').$type<CodePurpose>().notNull(),
  tries: integer('tries').notNull(),
  expiresAt: moment('expires_at').notNull(),
});

/** All that is kept of a deleted account: enough to tell its owner, and nobody else, that it is gone. */
export const deletionMarkers = pgTable(
  'deletion_markers',
  {
    addressHash: text('address_hash').primaryKey(),
    passwordHash: text('password_hash'),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
