import { CASHOUT_REJECTIONS, CASHOUT_STATES } from '@vouch/contract/rules/cashouts';
import { PAYMENT_METHODS, PAYMENT_STATES } from '@vouch/contract/rules/wallet';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, moment } from '../platform/database/columns';

export const walletPins = pgTable('wallet_pins', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  hash: text().notNull(),
  wrongInARow: integer().notNull().default(0),
  lockedUntil: moment(),
  /** No coins go to anyone else before this. Set by a reset. */
  pausedUntil: moment(),
});

export const walletDevices = pgTable(
  'wallet_devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    secretHash: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);

export const bankAccounts = pgTable(
  'bank_accounts',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    sealedPayee: text().notNull(),
    lastFour: text().notNull(),
    /** A keyed hash of the numbers, equal for users who share an account. */
    accountHash: text().notNull(),
    changedAt: moment().notNull(),
    /** False for the first account that the user linked. */
    isReplacement: boolean().notNull().default(false),
  },
  (table) => [index().on(table.accountHash)],
);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    state: text({ enum: PAYMENT_STATES }).notNull().default('pending'),
    coins: amount().notNull(),
    receivedCoins: amount(),
    /** What the gateway says that it charged, when that is not what was asked for: "12.49 EUR". */
    reportedCharge: text(),
    reference: text().notNull().unique(),
    checkoutUrl: text(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
    paidAt: moment(),
    reversedAt: moment(),
  },
  (table) => [
    check('payment_is_positive', sql`${table.coins} > 0 and ${table.receivedCoins} > 0`),
    check(
      'paid_payment_has_amount',
      sql`(${table.state} in ('paid', 'reversed')) = (${table.receivedCoins} is not null)`,
    ),
    index().on(table.userId, table.id),
    index().on(table.state, table.method, table.id),
    index('payments_pending_by_user')
      .on(table.userId)
      .where(sql`${table.state} = 'pending'`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.state} = 'pending'`),
  ],
);

export const payoutBatches = pgTable('payout_batches', {
  id: uuid().primaryKey(),
  createdAt: moment().notNull(),
});

export const cashouts = pgTable(
  'cashouts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    coins: amount().notNull(),
    state: text({ enum: CASHOUT_STATES }).notNull().default('requested'),
    isClosing: boolean().notNull().default(false),
    /** These three are copied from the bank account at the request, and outlive it. */
    sealedPayee: text().notNull(),
    lastFour: text().notNull(),
    accountHash: text().notNull(),
    batchId: uuid().references(() => payoutBatches.id),
    reference: text(),
    rejection: text({ enum: CASHOUT_REJECTIONS }),
    reason: text(),
    createdAt: moment().notNull(),
    approvedAt: moment(),
    paidAt: moment(),
    rejectedAt: moment(),
  },
  (table) => [
    check('cashout_is_positive', sql`${table.coins} > 0`),
    check('rejected_cashout_says_how', sql`(${table.state} = 'rejected') = (${table.rejection} is not null)`),
    index().on(table.userId, table.id),
    index().on(table.userId, table.createdAt),
    index().on(table.state, table.id),
    index().on(table.batchId, table.id),
    index().on(table.accountHash),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
export type CashoutRow = typeof cashouts.$inferSelect;
