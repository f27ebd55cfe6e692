import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytewiseText, moment } from './database/columns';

/** One row: what this database was made as. */
export const deployment = pgTable(
  'deployment',
  {
    isOnlyRow: boolean().primaryKey().default(true),
    mode: text({ enum: ['demo', 'live'] }).notNull(),
    currency: text().notNull(),
    secretCheck: text().notNull(),
    /** How far the demo's clock has been moved. */
    clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
    /** Set by a restore, and cleared when the operator confirms that they have checked the bank. */
    payoutsPausedAt: moment(),
  },
  (table) => [check('deployment_has_one_row', sql`${table.isOnlyRow}`)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** The user's id and then their key, so that one person's keys are one range of the index. */
    id: bytewiseText().primaryKey(),
    fingerprint: text().notNull(),
    resultId: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey(),
    contactHash: text().notNull(),
    sealedMessage: text().notNull(),
    attempts: integer().notNull().default(0),
    nextAttemptAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.nextAttemptAt), index().on(table.expiresAt, table.id), index().on(table.contactHash)],
);

/** Counts within a window of time, shared by all server processes. */
export const tallies = pgTable(
  'tallies',
  { name: text().primaryKey(), count: integer().notNull(), endsAt: moment().notNull() },
  (table) => [index().on(table.endsAt)],
);
