import { formatCoins, formatCoinsWithWorth } from './coins';
import { DAY_SECONDS } from './time';

export const CASHOUT_STATES = ['requested', 'approved', 'paid', 'rejected'] as const;
export type CashoutState = (typeof CASHOUT_STATES)[number];

/** The ways that a cashout ends as `rejected`: by its owner, by the operator or by the bank. */
export const CASHOUT_REJECTIONS = ['cancelled', 'refused', 'bounced'] as const;
export type CashoutRejection = (typeof CASHOUT_REJECTIONS)[number];

/** Both limits are inclusive. */
export const CASHOUT_LIMITS = { minimumCoins: 500, dailyCoins: 50_000, windowSeconds: DAY_SECONDS } as const;

interface CashoutRoom {
  availableCoins: number;
  /** What the daily limit still allows. */
  leftTodayCoins: number;
}

interface CashoutProblem {
  code: 'below_minimum' | 'over_daily_limit' | 'not_enough_coins';
  message: string;
}

export function findCashoutProblem(
  coins: number,
  { availableCoins, leftTodayCoins }: CashoutRoom,
  currency: string,
): CashoutProblem | undefined {
  const { minimumCoins, dailyCoins } = CASHOUT_LIMITS;
  const minimum = `the minimum ${formatCoinsWithWorth(minimumCoins, currency)} for a cashout`;
  const available = `You have ${formatCoins(availableCoins)} available`;
  if (availableCoins < minimumCoins) return { code: 'below_minimum', message: `${available}, under ${minimum}.` };
  if (coins < minimumCoins) return { code: 'below_minimum', message: `That is under ${minimum}.` };
  if (coins > leftTodayCoins) {
    return {
      code: 'over_daily_limit',
      message: `You can cash out ${formatCoins(dailyCoins)} in 24 hours, and have ${formatCoins(leftTodayCoins)} of that left.`,
    };
  }
  return coins > availableCoins ? { code: 'not_enough_coins', message: `${available}.` } : undefined;
}
