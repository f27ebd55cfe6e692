import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().notNull(),
    /** The file's name in the media store. Its address is /media/<name>. */
    name: text().notNull().unique(),
    kind: text({ enum: ['image', 'clip'] }).notNull(),
    mediaType: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.ownerId, table.id)],
);
