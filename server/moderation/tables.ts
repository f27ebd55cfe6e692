import { REPORT_OUTCOMES, REPORT_STATES, REPORT_TARGET_TYPES } from '@vouch/contract/rules/moderation';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** Null when there was no such target. Such a report reaches no queue. */
    ownerId: uuid().references(() => users.id),
    /** A copy, so that editing or deleting the target does not hide what was reported. */
    summary: text().notNull(),
    imageUrls: text().array().notNull().default([]),
    clipUrl: text(),
    reason: text().notNull(),
    state: text({ enum: REPORT_STATES }).notNull(),
    outcome: text({ enum: REPORT_OUTCOMES }),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    unique('one_report_for_a_target').on(table.reporterId, table.targetId, table.targetType),
    index()
      .on(table.state, table.id)
      .where(sql`${table.ownerId} is not null`),
    index().on(table.targetId),
    index().on(table.ownerId),
    index().on(table.expiresAt),
  ],
);
