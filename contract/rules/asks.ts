import type { Rejection } from './asks-states';
import { formatCoinsWithWorth } from './coins';
import { countOf, formatCount } from './text';
import { daysAfter } from './time';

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
  /** A score counts at least this many referrals, so that one lucky referral is not 100. */
  minScoredReferrals: 5,
} as const;

export function defaultOpenDays(isJob: boolean): number {
  return isJob ? ASK_LIMITS.defaultJobOpenDays : ASK_LIMITS.defaultOpenDays;
}

/** When the owner is next reminded. Null once the last reminder's time has passed. */
export function nextReminderAt(expiresAt: Date, now: Date): Date | null {
  return ASK_LIMITS.reminderDays.map((days) => daysAfter(expiresAt, -days)).find((moment) => moment > now) ?? null;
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
  return `Paid on ${formatCount(paidAsks)} of ${countOf(contactAsks, 'Ask')} where they took a contact`;
}

export const REJECTION_WORDS: Record<Rejection, string> = {
  byAsker: 'The asker turned it down.',
  withdrawn: 'It was withdrawn.',
  declined: 'The person referred is not interested.',
  detailsRemoved: 'The person referred had their details removed.',
  anotherChosen: 'Another was chosen.',
  askClosed: 'The Ask was closed with nobody chosen.',
  askExpired: 'The Ask expired with nobody chosen.',
  askRemoved: 'The Ask was taken down.',
};
