import { DAY_SECONDS } from './time';

export const WEEK_SECONDS = 7 * DAY_SECONDS;
/** The running week's figures stop here. The split counts everything. */
export const MAX_RUNNING_COUNT = 10_000;

const WEEK_MS = WEEK_SECONDS * 1000;
const A_MONDAY_MS = Date.UTC(1970, 0, 5);

/** A week of the pool ends as Monday begins, in UTC. */
export function endOfPoolWeek(moment: Date): Date {
  return new Date(A_MONDAY_MS + (Math.floor((moment.getTime() - A_MONDAY_MS) / WEEK_MS) + 1) * WEEK_MS);
}

/** Rounds down, so the shares never add up to more than the pool. */
export function shareOfPool(poolCoins: number, points: number, totalPoints: number): number {
  return Number((BigInt(poolCoins) * BigInt(points)) / BigInt(totalPoints));
}
