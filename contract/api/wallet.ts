import { z } from 'zod';
import { MAX_HOLDER_CHARACTERS, parseAccountNumber, parseIban, parseRoutingNumber } from '../rules/bank';
import { COIN_TXN_KINDS } from '../rules/transfers';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { amount, code, confirmation, Done, id, line, pageOf, PageQuery, pin, text, typed } from './fields';

export const CoinTxn = z.object({
  id: z.string(),
  userId: z.string(),
  amount: z.number(),
  kind: z.enum(COIN_TXN_KINDS),
  state: z.enum(['pending', 'settled', 'failed']),
  label: z.string(),
  /** What `refId` names. */
  source: z.enum(['user', 'payment', 'ask', 'cashout', 'order', 'collab', 'pool', 'restore']),
  refId: z.string(),
  /** The other party, when the source is a user. */
  person: Person.nullable(),
  createdAt: z.date(),
});
export type CoinTxn = Received<typeof CoinTxn>;

export const Wallet = z.object({
  balance: z.number(),
  available: z.number(),
  pending: z.number(),
  escrow: z.number(),
  transactions: z.array(CoinTxn),
  nextCursor: z.string().nullable(),
});
export type Wallet = Received<typeof Wallet>;

/** Coins that are out of a wallet's reach for now, and what they are kept for. */
export const Holding = z.object({
  id: z.string(),
  purpose: z.enum(['ask', 'cashout', 'order', 'collab']),
  refId: z.string(),
  /** The text of the Ask or collaboration, or the title of the listing. */
  title: z.string().nullable(),
  coins: z.number(),
  createdAt: z.date(),
});
export type Holding = Received<typeof Holding>;

export const BankAccount = z.object({
  holderName: z.string(),
  kind: z.enum(['iban', 'us']),
  lastFour: z.string(),
  changedAt: z.date(),
});
export type BankAccount = Received<typeof BankAccount>;

export const WalletSecurity = z.object({
  hasPin: z.boolean(),
  /** Set while outgoing coins are paused after a PIN reset. */
  pausedUntil: z.date().nullable(),
  bank: BankAccount.nullable(),
  devices: z.array(z.object({ id: z.string(), name: z.string(), createdAt: z.date() })),
});
export type WalletSecurity = Received<typeof WalletSecurity>;

/** An IBAN, or both US numbers. */
export const BankFields = z.object({
  holderName: line('The account holder’s name', MAX_HOLDER_CHARACTERS),
  iban: typed('The IBAN', parseIban).optional(),
  routingNumber: typed('The routing number', parseRoutingNumber).optional(),
  accountNumber: typed('The account number', parseAccountNumber).optional(),
});

export const walletCalls = {
  'GET /wallet': {
    summary: 'Read your balance and a page of transactions, newest first',
    access: 'member',
    query: PageQuery,
    reply: Wallet,
  },
  'GET /wallet/holdings': {
    summary: 'List what holds your coins in escrow, or as pending',
    access: 'member',
    query: PageQuery.extend({
      kind: z.enum(['escrow', 'hold'], { error: 'The kind is escrow or hold.' }).default('escrow'),
    }),
    reply: pageOf(Holding),
  },
  'POST /wallet/send': {
    summary: 'Send coins to another user',
    access: 'member',
    body: z.object({ toUserId: id, coins: amount('The amount'), ...confirmation }),
    reply: z.object({ id: z.string(), toUserId: z.string(), coins: z.number() }),
  },
  'GET /wallet/security': {
    summary: 'Read whether you have a PIN, your bank account and your biometric devices',
    access: 'member',
    reply: WalletSecurity,
  },
  'PUT /wallet/pin': {
    summary: 'Set your PIN with a fresh code. A reset pauses outgoing coins and revokes device secrets',
    access: 'member',
    body: z.object({ pin, code }),
    reply: WalletSecurity,
  },
  'PUT /wallet/bank': {
    summary: 'Link your bank account, by IBAN or by US routing and account number',
    access: 'member',
    body: BankFields.extend(confirmation),
    reply: BankAccount,
  },
  'POST /wallet/devices': {
    summary: 'Enrol a random secret, which the device keeps behind biometrics, to stand in for the PIN',
    access: 'member',
    body: z.object({
      name: line('The device’s name', 60),
      deviceSecret: text('The device secret', 200).min(32, 'A device secret has 32 characters or more.'),
      pin,
    }),
    reply: z.object({ id: z.string() }),
  },
  'DELETE /wallet/devices/:id': { summary: 'Revoke a device’s secret', access: 'member', reply: Done },
} satisfies Calls;
