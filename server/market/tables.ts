import { LISTING_TYPES, REVIEW_TARGETS } from '@vouch/contract/rules/market';
import { ORDER_ACTORS, ORDER_STAGES, ORDER_STATUSES } from '@vouch/contract/rules/order-steps';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, moment } from '../platform/database/columns';
import { searchColumn, searchIndex } from '../platform/database/text-search';

/** A deleted listing keeps its row, because orders point to it. */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: LISTING_TYPES }).notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    imageUrls: text().array().notNull().default([]),
    priceCents: amount().notNull(),
    acceptsCoins: boolean().notNull(),
    /** Units that can still be ordered. Null means no limit. */
    stock: integer(),
    cashbackPercent: integer().notNull().default(0),
    commissionPercent: integer().notNull().default(0),
    status: text({ enum: ['active', 'paused', 'deleted'] })
      .notNull()
      .default('active'),
    createdAt: moment().notNull(),
    search: searchColumn({ title: ['title'], body: ['description'] }),
  },
  (table) => [
    check('no_negative_stock', sql`${table.stock} >= 0`),
    searchIndex(table.search),
    index().on(table.sellerId, table.id),
    index()
      .on(table.type, table.id)
      .where(sql`${table.status} = 'active'`),
  ],
);

export const coupons = pgTable(
  'coupons',
  {
    id: uuid().primaryKey(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null covers all of the seller's listings. */
    listingId: uuid().references(() => listings.id),
    code: text().notNull(),
    percentOff: integer().notNull(),
    expiresAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [unique('one_coupon_for_a_code').on(table.sellerId, table.code), index().on(table.listingId)],
);

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: REVIEW_TARGETS }).notNull(),
    /** A listing's id, or a user's id for a user and for a business. */
    targetId: uuid().notNull(),
    /** The reviewed account, or the seller of the reviewed listing. */
    targetOwnerId: uuid()
      .notNull()
      .references(() => users.id),
    rating: integer().notNull(),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique('one_review_for_a_target').on(table.authorId, table.targetId),
    // The author and the rating are in it so that a summary is counted from the index alone.
    index('reviews_of_a_target').on(table.targetId, table.id, table.authorId, table.rating),
    index().on(table.targetOwnerId),
  ],
);

/** The listing that a referral carries. */
export const referralListings = pgTable(
  'referral_listings',
  {
    /** No foreign key, so that Asks can erase a referral without knowing of this table. */
    referralId: uuid().primaryKey(),
    askId: uuid().notNull(),
    referrerId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    /** The listing's, so that a business's leads are read without going through its listings. */
    sellerId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.askId),
    index().on(table.listingId),
    index().on(table.sellerId, table.referralId),
    index().on(table.referrerId),
  ],
);

/** The escrow of a paid order has the order's id. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    /** The listing's title as it was bought. */
    title: text().notNull(),
    priceCents: amount().notNull(),
    /** The price less the coupon: coins and card together. */
    amountCents: amount().notNull(),
    coinsUsed: amount().notNull(),
    /** The ledger account that holds `coinsUsed` while the order is pending. */
    holdId: uuid().notNull(),
    tookStock: boolean().notNull(),
    couponId: uuid(),
    /** Set only when the link is another user's, and is for this listing or its coupon. */
    shareLinkId: uuid(),
    referralId: uuid(),
    referrerId: uuid().references(() => users.id),
    cashbackCoins: amount().notNull().default(0),
    commissionCoins: amount().notNull().default(0),
    deliveryDetails: text().notNull().default(''),
    problem: text().notNull().default(''),
    stage: text({ enum: ORDER_STAGES }).notNull(),
    status: text({ enum: ORDER_STATUSES })
      .notNull()
      .generatedAlwaysAs(sql`case when stage in ('sent', 'disputed') then 'paid' else stage end`),
    /** Who took the latest step. */
    movedBy: text({ enum: ORDER_ACTORS }).notNull(),
    /** When the timer takes its step. Null when no timer runs. */
    dueAt: moment(),
    createdAt: moment().notNull(),
    paidAt: moment(),
    sentAt: moment(),
    disputedAt: moment(),
    fulfilledAt: moment(),
    /** When it was cancelled or refunded. */
    undoneAt: moment(),
  },
  (table) => [
    check('nobody_buys_from_themselves', sql`${table.buyerId} <> ${table.sellerId}`),
    check(
      'order_parts_fit_its_amount',
      sql`${table.coinsUsed} between 0 and ${table.amountCents} and ${table.cashbackCoins} + ${table.commissionCoins} <= ${table.amountCents}`,
    ),
    index().on(table.buyerId, table.id),
    index('orders_unpaid_index')
      .on(table.buyerId)
      .where(sql`${table.stage} = 'pending'`),
    index().on(table.sellerId, table.id),
    // Holds all that the business dashboard reads of an order.
    index('orders_from_referrals')
      .on(table.sellerId, table.referralId, table.cashbackCoins, table.commissionCoins)
      .where(sql`${table.referralId} is not null and ${table.stage} = 'fulfilled'`),
    index().on(table.listingId, table.buyerId),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index()
      .on(table.stage, table.id)
      .where(sql`${table.stage} in ('paid', 'sent', 'disputed')`),
    index()
      .on(table.shareLinkId, table.fulfilledAt)
      .where(sql`${table.shareLinkId} is not null`),
    index()
      .on(table.referrerId)
      .where(sql`${table.referrerId} is not null`),
  ],
);

export type ListingRow = Omit<typeof listings.$inferSelect, 'search'>;
export type CouponRow = typeof coupons.$inferSelect;
export type ReviewRow = typeof reviews.$inferSelect;
export type OrderRow = typeof orders.$inferSelect;
