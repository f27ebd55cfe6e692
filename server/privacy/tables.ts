import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';

/** One row for each account that asked to be deleted. Restore deletes the row. */
export const deletions = pgTable(
  'deletions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    receipt: text().notNull().unique(),
    requestedAt: moment().notNull(),
    purgeAt: moment().notNull(),
    /** Counted in a commit of its own before each try, so that it outlasts a crash. Above 0, erasure has begun. */
    attempts: integer().notNull().default(0),
    /** Null once erased. */
    nextAttemptAt: moment(),
    erasedAt: moment(),
    /** A keyed hash, by which a fresh code finds what is owed. */
    contactHash: text(),
    hashReviewAt: moment(),
  },
  (table) => [
    index()
      .on(table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
    index()
      .on(table.contactHash)
      .where(sql`${table.contactHash} is not null`),
    index()
      .on(table.hashReviewAt)
      .where(sql`${table.hashReviewAt} is not null`),
  ],
);

export type DeletionRow = typeof deletions.$inferSelect;
