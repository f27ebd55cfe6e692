import type { CashoutRejection, CashoutState } from '@vouch/contract/rules/cashouts';
import type { TransferReason } from '@vouch/contract/rules/transfers';

/** Where a cashout's coins are in each state. */
export const COINS_ARE_IN = {
  requested: 'hold',
  approved: 'payable',
  paid: 'paidOut',
  rejected: 'wallet',
} as const satisfies Record<CashoutState, string>;

export interface Transition {
  from: readonly CashoutState[];
  to: CashoutState;
  /** `otherAdmin` is an admin whose cashout it is not. */
  by: 'owner' | 'admin' | 'otherAdmin';
  /** The coins move, for this reason, from where `from` keeps them to where `to` does. */
  transfer: TransferReason;
  rejection?: CashoutRejection;
  /** Not for a frozen user, nor while payouts are paused. */
  needsClearance?: boolean;
  /** Completes "Your cashout …". */
  news: string;
  /** For the audit log. */
  action?: string;
}

export const CASHOUT_TRANSITIONS = {
  cancel: {
    from: ['requested'],
    to: 'rejected',
    by: 'owner',
    transfer: 'cashoutReleased',
    rejection: 'cancelled',
    news: 'was cancelled',
  },
  approve: {
    from: ['requested'],
    to: 'approved',
    by: 'otherAdmin',
    transfer: 'cashoutApproved',
    needsClearance: true,
    news: 'was approved',
    action: 'Approved a cashout',
  },
  reject: {
    from: ['requested'],
    to: 'rejected',
    by: 'admin',
    transfer: 'cashoutReleased',
    rejection: 'refused',
    news: 'was rejected',
    action: 'Rejected a cashout',
  },
  // This records what the bank has already done, so neither a freeze nor a pause stops it.
  pay: {
    from: ['approved'],
    to: 'paid',
    by: 'admin',
    transfer: 'cashoutPaid',
    news: 'was paid',
    action: 'Marked a cashout paid',
  },
  // A restored backup shows as requested what the bank has since paid.
  reconcile: {
    from: ['requested'],
    to: 'paid',
    by: 'otherAdmin',
    transfer: 'cashoutPaid',
    news: 'was paid',
    action: 'Marked a cashout paid after a restore',
  },
  bounce: {
    from: ['approved', 'paid'],
    to: 'rejected',
    by: 'otherAdmin',
    transfer: 'cashoutBounced',
    rejection: 'bounced',
    news: 'was returned by the bank',
    action: 'Marked a cashout bounced',
  },
} as const satisfies Record<string, Transition>;

export type CashoutMove = keyof typeof CASHOUT_TRANSITIONS;
