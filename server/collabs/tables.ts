import { APPLICATION_ENDINGS, APPLICATION_STATUSES } from '@vouch/contract/rules/application-steps';
import { PAYOUT_MODELS } from '@vouch/contract/rules/collabs';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { orders } from '../market/tables';
import { amount, moment } from '../platform/database/columns';
import { posts } from '../posts/tables';

/** The lock on a collaboration's row guards its applications too. */
export const collabs = pgTable(
  'collabs',
  {
    /** Also the id of its escrow. The post holds the brief and the topics. */
    id: uuid()
      .primaryKey()
      .references(() => posts.id),
    businessId: uuid()
      .notNull()
      .references(() => users.id),
    model: text({ enum: PAYOUT_MODELS }).notNull(),
    rate: amount().notNull(),
    capCoins: amount().notNull(),
    /** No foreign key, so that the marketplace can erase a listing without knowing of this table. */
    listingId: uuid(),
    budgetCoins: amount().notNull(),
    /** What accepted creators can still earn. */
    reservedCoins: amount().notNull().default(0),
    paidCoins: amount().notNull().default(0),
    returnedCoins: amount().notNull().default(0),
    status: text({ enum: ['open', 'closed'] }).notNull(),
    createdAt: moment().notNull(),
    endsAt: moment().notNull(),
    /** When its escrow ended: it is closed, and nothing is reserved. */
    settledAt: moment(),
  },
  (table) => [
    check(
      'budget_covers_its_parts',
      sql`${table.reservedCoins} >= 0 and ${table.reservedCoins} + ${table.paidCoins} + ${table.returnedCoins} <= ${table.budgetCoins}`,
    ),
    index().on(table.businessId, table.id),
    index()
      .on(table.id)
      .where(sql`${table.status} = 'open'`),
    index()
      .on(table.endsAt)
      .where(sql`${table.status} = 'open'`),
    index('collabs_paying_for_orders')
      .on(table.id)
      .where(sql`${table.model} = 'conversion' and ${table.reservedCoins} > 0`),
  ],
);

export const applications = pgTable(
  'collab_applications',
  {
    id: uuid().primaryKey(),
    collabId: uuid()
      .notNull()
      .references(() => collabs.id),
    creatorId: uuid()
      .notNull()
      .references(() => users.id),
    postId: uuid()
      .unique()
      .references(() => posts.id),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    ending: text({ enum: APPLICATION_ENDINGS }),
    /** The business's own words for a rejection. */
    reason: text().notNull().default(''),
    paidCoins: amount().notNull().default(0),
    paidCount: integer().notNull().default(0),
    createdAt: moment().notNull(),
    acceptedAt: moment(),
    /** When the timer takes its step. Null when no timer runs. */
    dueAt: moment(),
  },
  (table) => [
    check('application_ends_with_its_cause', sql`(${table.status} = 'rejected') = (${table.ending} is not null)`),
    unique('one_application_of_a_creator').on(table.creatorId, table.collabId),
    index().on(table.collabId, table.id),
    index().on(table.collabId, table.status),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

/** Its key is the order, so that an order pays once, also when two collaborations name its listing. */
export const paidOrders = pgTable(
  'collab_paid_orders',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id),
  },
  (table) => [index().on(table.applicationId)],
);

export type CollabRow = typeof collabs.$inferSelect;
export type ApplicationRow = typeof applications.$inferSelect;
