import { formatCoinsWithWorth } from './coins';
import { countOf } from './text';
import { DAY_SECONDS, secondsAfter } from './time';

export const ASK_LIMITS = {
  defaultOpenDays: 14,
  defaultJobOpenDays: 60,
  maxOpenDays: 180,
  reminderDays: [7, 1],
  asksPerDay: 20,
  referralsPerDay: 50,
  referralsPerAsk: 5,
  areaCharacters: 80,
  noteCharacters: 500,
  /** How long contacts and notes outlive their Ask. */
  keepDetailsDays: 30,
} as const;

export function defaultOpenDays(isJob: boolean): number {
  return isJob ? ASK_LIMITS.defaultJobOpenDays : ASK_LIMITS.defaultOpenDays;
}

export function daysAfter(moment: Date, days: number): Date {
  return secondsAfter(moment, days * DAY_SECONDS);
}

/** When the owner is next reminded. Null once the last reminder's time has passed. */
export function nextReminderAt(expiresAt: Date, now: Date): Date | null {
  return ASK_LIMITS.reminderDays.map((days) => daysAfter(expiresAt, -days)).find((moment) => moment > now) ?? null;
}

export function conversionScoreOf(converted: number, made: number): number {
  return Math.round((100 * converted) / Math.max(made, 5));
}

export function describeReward(rewardCoins: number, currency: string): string {
  return rewardCoins === 0 ? 'No reward' : formatCoinsWithWorth(rewardCoins, currency);
}

/** Of the ended Asks with a reward on which the owner took a contact, how many they paid. */
export interface PayRecord {
  contactAsks: number;
  paidAsks: number;
}

export function describePayRecord({ contactAsks, paidAsks }: PayRecord): string {
  if (contactAsks === 0) return 'No pay record yet';
  return `Paid on ${paidAsks.toLocaleString('en-US')} of ${countOf(contactAsks, 'Ask')} where they took a contact`;
}
