import type { TransferReason } from '@vouch/contract/rules/transfers';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { amount, moment } from '../platform/database/columns';

export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    /** A wallet has its user's id. An escrow or a hold has the id of what it backs. */
    id: uuid().primaryKey(),
    /**
     * - `wallet`: a user's available coins. It turns into `owed` when the user is erased.
     * - `hold`: a pending debit, which still counts in its owner's balance.
     * - `escrow`: a settled debit, kept for one Ask, order or budget.
     * - `payable`: approved cashouts that the bank has not paid yet. `pool`: the creator pool.
     * - `outside`: the far side of real money. Only these can be negative.
     */
    kind: text({ enum: ['wallet', 'owed', 'hold', 'escrow', 'payable', 'pool', 'outside'] }).notNull(),
    /** Whose wallet shows this as pending or in escrow. */
    ownerId: uuid(),
    purpose: text({ enum: ['ask', 'cashout', 'order', 'collab'] }),
    balance: amount().notNull().default(0),
    ending: text({ enum: ['paid', 'returned'] }),
  },
  (table) => [
    check('no_negative_balance', sql`${table.balance} >= 0 or ${table.kind} = 'outside'`),
    check(
      'ended_account_is_empty',
      sql`${table.ending} is null or (${table.balance} = 0 and ${table.kind} in ('hold', 'escrow'))`,
    ),
    index()
      .on(table.ownerId, table.id)
      .where(sql`${table.ending} is null and ${table.ownerId} is not null`),
    index()
      .on(table.id)
      .where(sql`${table.kind} = 'owed'`),
  ],
);

/** A row is both entries: a debit of one account and an equal credit of another. A trigger keeps it append-only. */
export const ledgerTransfers = pgTable(
  'ledger_transfers',
  {
    id: uuid().primaryKey(),
    fromId: uuid().notNull(),
    toId: uuid().notNull(),
    coins: amount().notNull(),
    reason: text().$type<TransferReason>().notNull(),
    refId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check('transfer_moves_coins', sql`${table.coins} > 0 and ${table.fromId} <> ${table.toId}`),
    index().on(table.fromId, table.id),
    index().on(table.toId, table.id),
    index('ledger_rewards_given')
      .on(table.fromId, table.coins)
      .where(sql`${table.reason} = 'referrerReward'`),
  ],
);
