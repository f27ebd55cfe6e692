import { SUBJECT_TYPES } from '@vouch/contract/rules/activity';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  (table) => [index().on(table.userId, table.id)],
);
