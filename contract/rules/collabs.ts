import { formatCoins } from './coins';
import { DAY_SECONDS } from './time';

export const PAYOUT_MODELS = ['fixed', 'engagement', 'conversion'] as const;
export type PayoutModel = (typeof PAYOUT_MODELS)[number];

export const PAYOUT_MODEL_NAMES: Record<PayoutModel, string> = {
  fixed: 'Fixed',
  engagement: 'Per engagement',
  conversion: 'Per conversion',
};

export const DEFAULT_COLLAB_DAYS = 30;
export const MAX_COLLAB_DAYS = 180;
export const REVIEW_DAYS = 7;
export const REVIEW_SECONDS = REVIEW_DAYS * DAY_SECONDS;
const VIEWS_FOR_RATE = 1000;
/** Applications that are waiting or under way. A collaboration ends in one transaction, so this bounds its work. */
export const MAX_LIVE_APPLICATIONS = 200;

interface PayTerms {
  model: PayoutModel;
  rate: number;
  /** The most that one creator earns, which accepting them reserves. For a fixed one it is the rate. */
  capCoins: number;
}

/** A creator's whole pay for `count` unique views or fulfilled orders. */
export function earnedCoins({ model, rate, capCoins }: PayTerms, count: number): number {
  const uncapped = { fixed: rate, engagement: Math.floor((rate * count) / VIEWS_FOR_RATE), conversion: rate * count };
  return Math.min(uncapped[model], capCoins);
}

export function findTermsProblem(
  { model, rate, capCoins }: PayTerms,
  budgetCoins: number,
): { field: 'budgetCoins' | 'capCoins'; message: string } | undefined {
  const least = Math.max(capCoins, model === 'engagement' ? 0 : rate);
  if (budgetCoins < least) {
    return { field: 'budgetCoins', message: `The budget must cover one creator, which takes ${formatCoins(least)}.` };
  }
  return model === 'conversion' && capCoins < rate
    ? { field: 'capCoins', message: `The most for a creator must cover one order, which pays ${formatCoins(rate)}.` }
    : undefined;
}

/** Follows the rate: "300 coins" "for a post". */
export const RATE_UNITS: Record<PayoutModel, string> = {
  fixed: 'for a post',
  engagement: 'per 1,000 views',
  conversion: 'per order',
};

export const PAYOUT_RULES: Record<PayoutModel, string> = {
  fixed: 'Paid when the post is approved.',
  engagement: 'Paid at the end date for the approved post’s unique views, rounded down to whole coins.',
  conversion: 'Paid for each order through the creator’s link, when that order is complete.',
};
