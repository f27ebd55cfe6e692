import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';

/** A row is written before its file and deleted after it, so that no crash loses track of a file. */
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
    /** Of the file as it was sent, to tell a replay from another file under the same idempotency key. */
    sentDigest: text().notNull(),
    /** False until the file is stored, and again once it is discarded. */
    isServed: boolean().notNull().default(false),
    /** How often it was attached to something, less the times that it was let go. */
    useCount: integer().notNull().default(0),
    /** When the sweep removes the file and this row. Null while it is in use. */
    discardAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index()
      .on(table.discardAt)
      .where(sql`${table.discardAt} is not null`),
  ],
);
