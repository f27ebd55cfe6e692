import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';
import { searchColumn, searchIndex } from '../platform/database/text-search';

/** A row outlives erasure with nothing personal in it, so that financial records still have an id to point to. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    contact: text().unique(),
    handle: text().unique(),
    /** Admins are not stored: they are whoever the setting lists. */
    type: text({ enum: ['member', 'business'] })
      .notNull()
      .default('member'),
    displayName: text().notNull().default(''),
    bio: text().notNull().default(''),
    avatarUrl: text(),
    interestsSocial: text().array().notNull().default([]),
    interestsPro: text().array().notNull().default([]),
    conversionScore: integer().notNull().default(0),
    referralsMade: integer().notNull().default(0),
    referralsConverted: integer().notNull().default(0),
    convertedAskers: integer().notNull().default(0),
    followerCount: integer().notNull().default(0),
    followingCount: integer().notNull().default(0),
    search: searchColumn({ title: ['display_name', 'handle'], body: ['bio'] }),
    isSample: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    termsAcceptedAt: moment(),
    onboardedAt: moment(),
    /** Stays set through a deletion request, so that restoring does not lift a freeze. */
    frozenReason: text(),
    /** Set from a deletion request on, and still after erasure. */
    purgeAt: moment(),
    erasedAt: moment(),
    status: text({ enum: ['active', 'frozen', 'deleted'] })
      .notNull()
      .generatedAlwaysAs(
        sql`case when purge_at is not null then 'deleted' when frozen_reason is not null then 'frozen' else 'active' end`,
      ),
  },
  (table) => [
    index()
      .on(table.id)
      .where(sql`${table.frozenReason} is not null`),
    index('users_awaiting_erasure_index')
      .on(table.id)
      .where(sql`${table.purgeAt} is not null and ${table.erasedAt} is null`),
    index().on(table.type, table.id),
    index().on(table.followerCount, table.id),
    searchIndex(table.search),
  ],
);

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The live codes of one contact or one signed-in user, and the counts that limit them. One row, so one lock. */
export const codeHolders = pgTable(
  'code_holders',
  {
    id: text().primaryKey(),
    codes: jsonb()
      .$type<Partial<Record<string, { hash: string; salt: string; expiresAtMs: number }>>>()
      .notNull()
      .default({}),
    sentAtMs: jsonb().$type<number[]>().notNull().default([]),
    wrongAtMs: jsonb().$type<number[]>().notNull().default([]),
    wrongInARow: integer().notNull().default(0),
    lockedUntil: moment(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** Keyed hashes of the contacts of accounts that were erased while frozen. */
export const frozenContacts = pgTable('frozen_contacts', { hash: text().primaryKey() });

export const follows = pgTable(
  'follows',
  {
    followerId: uuid()
      .notNull()
      .references(() => users.id),
    followeeId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.followerId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const businessProfiles = pgTable(
  'business_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    name: text().notNull(),
    category: text().notNull(),
    verified: boolean().notNull().default(false),
    search: searchColumn({ title: ['name'], body: ['category'] }),
  },
  (table) => [searchIndex(table.search)],
);

export const adminActions = pgTable(
  'admin_actions',
  {
    id: uuid().primaryKey(),
    adminId: uuid()
      .notNull()
      .references(() => users.id),
    /** In words: "Approved a cashout". */
    action: text().notNull(),
    /** The account that it concerns, if any. */
    userId: uuid().references(() => users.id),
    targetId: uuid(),
    reason: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);
