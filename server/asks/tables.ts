import { ASK_ENDINGS, ASK_STATUSES, REFERRAL_STATUSES, REJECTIONS } from '@vouch/contract/rules/asks-states';
import { FEEDS } from '@vouch/contract/rules/topics';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, moment } from '../platform/database/columns';

export interface AskChange {
  at: string;
  rewardCoins?: number;
  expiresAt?: string;
}

/** The lock on an Ask's row guards its referrals too. */
export const asks = pgTable(
  'asks',
  {
    /** Also the id of its post and of its escrow. The row outlives the post, because ledger entries name it. */
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    feed: text({ enum: FEEDS }).notNull(),
    category: text().notNull(),
    area: text().notNull(),
    isJob: boolean().notNull(),
    budgetCents: amount(),
    rewardCoins: amount().notNull(),
    status: text({ enum: ASK_STATUSES }).notNull(),
    ending: text({ enum: ASK_ENDINGS }),
    closedReferralId: uuid(),
    referralCount: integer().notNull().default(0),
    /** The latest raises and extensions, for the timeline. */
    changes: jsonb().$type<AskChange[]>().notNull().default([]),
    createdAt: moment().notNull(),
    firstReferralAt: moment(),
    firstAcceptAt: moment(),
    expiresAt: moment().notNull(),
    remindAt: moment(),
    endedAt: moment(),
    /** When its referrals' contacts and notes go. Null while it is open, and once they are gone. */
    eraseAt: moment(),
  },
  (table) => [
    check('ask_ends_with_its_cause', sql`(${table.status} = 'open') = (${table.ending} is null)`),
    check(
      'awarded_ask_has_a_winner',
      sql`(${table.ending} is not distinct from 'award') = (${table.closedReferralId} is not null)`,
    ),
    index().on(table.ownerId, table.id),
    index()
      .on(table.feed, table.id)
      .where(sql`${table.status} = 'open'`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} = 'open'`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    index()
      .on(table.eraseAt)
      .where(sql`${table.eraseAt} is not null`),
  ],
);

export const referrals = pgTable(
  'referrals',
  {
    id: uuid().primaryKey(),
    askId: uuid()
      .notNull()
      .references(() => asks.id),
    /** The id of the Ask's earliest referral of the same person, so that duplicates lie together in an index. */
    groupId: uuid().notNull(),
    referrerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null for an outside contact, also when that contact happens to have an account. */
    refereeUserId: uuid().references(() => users.id),
    refereeName: text(),
    /** What the referrer typed for an outside contact, or what a member gave with their Interested. */
    refereeContact: text(),
    /** A keyed hash of that contact's inbox. */
    contactHash: text(),
    inviteHash: text(),
    note: text().notNull(),
    answer: text({ enum: ['interested', 'declined'] }),
    status: text({ enum: REFERRAL_STATUSES }).notNull(),
    rejection: text({ enum: REJECTIONS }),
    /** The owner's own words. */
    rejectionReason: text(),
    createdAt: moment().notNull(),
    acceptedAt: moment(),
    settledAt: moment(),
    erasedAt: moment(),
  },
  (table) => [
    check('no_self_referral', sql`${table.refereeUserId} <> ${table.referrerId}`),
    check('rejection_has_its_cause', sql`(${table.status} = 'rejected') = (${table.rejection} is not null)`),
    uniqueIndex('one_referral_of_a_member')
      .on(table.refereeUserId, table.askId, table.referrerId)
      .where(sql`${table.refereeUserId} is not null`),
    uniqueIndex('one_referral_of_a_contact')
      .on(table.contactHash, table.askId, table.referrerId)
      .where(sql`${table.contactHash} is not null and ${table.refereeUserId} is null`),
    uniqueIndex('one_winner')
      .on(table.askId)
      .where(sql`${table.status} = 'converted'`),
    uniqueIndex()
      .on(table.inviteHash)
      .where(sql`${table.inviteHash} is not null`),
    index('referrals_shortlist').on(table.askId, table.groupId, table.id),
    index('referrals_accepted')
      .on(table.askId, table.groupId, table.id)
      .where(sql`${table.status} = 'accepted'`),
    index().on(table.referrerId, table.id),
    index().on(table.referrerId, table.askId),
    index()
      .on(table.refereeUserId, table.id)
      .where(sql`${table.refereeUserId} is not null`),
    index('referrals_given_contact')
      .on(table.contactHash)
      .where(sql`${table.contactHash} is not null and ${table.refereeUserId} is not null`),
  ],
);

/** One row for each person who has posted an Ask, so that no read goes through their history. */
export const askerRecords = pgTable('asker_records', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  contactAsks: integer().notNull().default(0),
  paidAsks: integer().notNull().default(0),
  /** Newest first, as many as the daily limit needs. */
  postedAt: moment().array().notNull(),
});

/** How often an asker chose a referrer. A first time raises the referrer's count of different askers. */
export const conversionPairs = pgTable(
  'conversion_pairs',
  { referrerId: uuid().notNull(), askerId: uuid().notNull(), conversions: integer().notNull() },
  (table) => [primaryKey({ columns: [table.referrerId, table.askerId] })],
);

export type AskRow = typeof asks.$inferSelect;
export type ReferralRow = typeof referrals.$inferSelect;
