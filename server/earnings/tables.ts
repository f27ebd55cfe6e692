import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, moment } from '../platform/database/columns';

/** A week that has ended goes through these in order, a bounded batch at a time. */
export const WEEK_STAGES = ['running', 'views', 'likes', 'reactions', 'paying', 'split'] as const;

/** The first funding makes the first row, and each split makes the next. */
export const poolWeeks = pgTable(
  'pool_weeks',
  {
    id: uuid().primaryKey(),
    endsAt: moment().notNull().unique(),
    stage: text({ enum: WEEK_STAGES }).notNull().default('running'),
    /** The time, post and user of the last row that the present stage has counted. */
    countedTo: jsonb().$type<[string, string, string]>(),
    /** What the pool held when the week ended. */
    poolCoins: amount().notNull().default(0),
    points: amount().notNull().default(0),
    paidCoins: amount().notNull().default(0),
    paidCreators: integer().notNull().default(0),
  },
  (table) => [
    check('week_pays_no_more_than_its_pool', sql`${table.paidCoins} <= ${table.poolCoins}`),
    uniqueIndex('one_unsplit_week')
      .on(sql`(true)`)
      .where(sql`${table.stage} <> 'split'`),
  ],
);

export const poolShares = pgTable(
  'pool_shares',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    weekId: uuid()
      .notNull()
      .references(() => poolWeeks.id),
    views: integer().notNull().default(0),
    likes: integer().notNull().default(0),
    reactions: integer().notNull().default(0),
    /** Null until it is paid. */
    coins: amount(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.weekId] }),
    index()
      .on(table.weekId, table.userId)
      .where(sql`${table.coins} is null`),
  ],
);

/** The likes and reactions that have earned their point, so that one taken back and given again earns no other. */
export const poolPoints = pgTable(
  'pool_points',
  {
    /** No foreign key, so that a post can be erased without knowing of this table. */
    postId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    source: text({ enum: ['likes', 'reactions'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId, table.source] }), index().on(table.userId)],
);

export type WeekRow = typeof poolWeeks.$inferSelect;
