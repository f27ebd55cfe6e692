export const DESK_LIMITS = {
  /** Cashouts in one decision. */
  cashoutsAtOnce: 500,
  cashoutsInBatch: 5_000,
  /** A queue's count stops here. */
  counted: 1_000,
  referenceCharacters: 100,
} as const;

export const FLAG_RULES = {
  /** How far before the request card money and rewards count as recent. */
  recentDays: 30,
  repeatedRewards: 3,
  /** How many of a wallet's latest credits are traced. */
  tracedCredits: 200,
} as const;

/** Why a cashout deserves a closer look. */
export const CASHOUT_FLAG_LABELS = {
  sharedBank: 'Bank account shared with another user',
  bankChanged: 'Bank account just changed',
  cardMoney: 'Recent card money',
  passedOnCardMoney: 'Card money through another user',
  repeatedRewards: 'Repeated rewards from one person',
  untraced: 'Too many recent credits to trace',
} as const;
export type CashoutFlag = keyof typeof CASHOUT_FLAG_LABELS;
export const CASHOUT_FLAGS = Object.keys(CASHOUT_FLAG_LABELS) as CashoutFlag[];

export const COIN_ORIGIN_LABELS = {
  bank: 'bank transfers',
  card: 'card top-ups',
  play: 'play coins',
  sent: 'sent by others',
  rewards: 'referral rewards',
  sales: 'sales and cashback',
  creator: 'creator pay',
} as const;
export type CoinOrigin = keyof typeof COIN_ORIGIN_LABELS;
export const COIN_ORIGINS = Object.keys(COIN_ORIGIN_LABELS) as CoinOrigin[];

/** The end of a batch's id, which is its random part: what the operator and the file's name call it. */
export function batchName(id: string): string {
  return id.slice(-6).toUpperCase();
}

export function batchFileName(id: string): string {
  return `payouts-${batchName(id)}.csv`;
}
