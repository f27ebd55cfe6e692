import { SUBJECT_TYPES } from '@vouch/contract/rules/activity';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { tokens } from '../accounts/tables';
import { moment } from '../platform/database/columns';

// No foreign keys: they would lock the rows of both users on the path of every transfer.
export const activityItems = pgTable(
  'activity_items',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    actorId: uuid(),
    /** `{actor}` stands for the actor's name, so no copy of a name outlives its account. */
    text: text().notNull(),
    subjectType: text({ enum: SUBJECT_TYPES }).notNull(),
    subjectId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index()
      .on(table.actorId)
      .where(sql`${table.actorId} is not null`),
  ],
);

/** How far each person has read, so that marking a thousand items is one write. */
export const activityMarks = pgTable('activity_marks', {
  userId: uuid().primaryKey(),
  readUpToId: uuid().notNull(),
});

/** A registration goes with its sign-in, so that a device that is signed out is sent nothing. */
export const pushTokens = pgTable('push_tokens', {
  signInHash: text()
    .primaryKey()
    .references(() => tokens.hash, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  createdAt: moment().notNull(),
});
