import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../account/tables.ts';

export const journalPhotos = pgTable(
  'journal_photos',
  {
    userId: ownerId(),
    entryId: uuid('entry_id').notNull(),
    photoId: uuid('photo_id').notNull(),
    imageKey: text('image_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entryId, table.photoId] })],
);
