export const COIN_TXN_KINDS = ['reward', 'send', 'receive', 'purchase', 'cashout', 'escrow', 'refund'] as const;
export type CoinTxnKind = (typeof COIN_TXN_KINDS)[number];

/** What a transfer's `refId` names. For `user` it is the other party. */
export type TransferSource = 'user' | 'payment' | 'ask' | 'cashout' | 'order' | 'collab' | 'pool' | 'restore';

export interface WalletLine {
  kind: CoinTxnKind;
  label: string;
}

export interface TransferMeaning {
  source: TransferSource;
  /** The line in the wallet that the coins leave. */
  payer?: WalletLine;
  /** The line in the wallet that the coins reach. */
  payee?: WalletLine;
}

/**
 * Every reason that coins move for, and how each side's wallet shows it. The release of a hold has no line:
 * the line that placed the hold turns from pending to failed.
 */
export const TRANSFER_REASONS = {
  topUp: { source: 'payment', payee: { kind: 'receive', label: 'Coins added' } },
  paymentReversed: { source: 'payment', payer: { kind: 'refund', label: 'Payment reversed' } },
  send: { source: 'user', payer: { kind: 'send', label: 'Sent' }, payee: { kind: 'receive', label: 'Received' } },
  referrerReward: {
    source: 'user',
    payer: { kind: 'send', label: 'Reward given' },
    payee: { kind: 'reward', label: 'Reward from a business' },
  },

  askEscrow: { source: 'ask', payer: { kind: 'escrow', label: 'Reward held in escrow' } },
  askReward: { source: 'ask', payee: { kind: 'reward', label: 'Referral reward' } },
  askRefund: { source: 'ask', payee: { kind: 'refund', label: 'Reward returned' } },

  cashoutHold: { source: 'cashout', payer: { kind: 'cashout', label: 'Cashout' } },
  cashoutReleased: { source: 'cashout' },
  cashoutApproved: { source: 'cashout' },
  cashoutPaid: { source: 'cashout' },
  cashoutBounced: { source: 'cashout', payee: { kind: 'refund', label: 'Cashout returned by the bank' } },
  payoutRestored: { source: 'restore', payer: { kind: 'cashout', label: 'Earlier payout, recorded again' } },
  owedPaid: { source: 'cashout', payer: { kind: 'cashout', label: 'Paid after deletion' } },

  orderHold: { source: 'order', payer: { kind: 'purchase', label: 'Purchase' } },
  orderReleased: { source: 'order' },
  orderEscrow: { source: 'order' },
  orderCardPayment: { source: 'order' },
  orderRefund: { source: 'order', payee: { kind: 'refund', label: 'Order refunded' } },
  sale: { source: 'order', payee: { kind: 'receive', label: 'Sale' } },
  cashback: { source: 'order', payee: { kind: 'reward', label: 'Cashback' } },
  commission: { source: 'order', payee: { kind: 'reward', label: 'Referral commission' } },

  collabEscrow: { source: 'collab', payer: { kind: 'escrow', label: 'Budget held in escrow' } },
  collabPay: { source: 'collab', payee: { kind: 'reward', label: 'Collaboration pay' } },
  collabRefund: { source: 'collab', payee: { kind: 'refund', label: 'Budget returned' } },

  poolFunded: { source: 'pool', payer: { kind: 'send', label: 'Creator pool funded' } },
  creatorPay: { source: 'pool', payee: { kind: 'reward', label: 'Creator earnings' } },
} as const satisfies Record<string, TransferMeaning>;

export type TransferReason = keyof typeof TRANSFER_REASONS;
