import { ASK_LIMITS, nextReminderAt } from '@vouch/contract/rules/asks';
import { daysAfter } from '@vouch/contract/rules/time';
import { type Feed, FEED_NAMES, findTopic, TOPICS } from '@vouch/contract/rules/topics';
import type { Context } from '../platform/context';
import { invalid } from '../platform/refusal';
import type { AskRow } from './tables';

export function readCategory(feed: Feed, typed: string): string {
  const category = findTopic(feed, typed);
  if (category) return category;
  throw invalid(
    'unknown_category',
    `Pick one of the ${FEED_NAMES[feed]} categories: ${TOPICS[feed].join(', ')}.`,
    'category',
  );
}

export function readDeadline({ now }: Context, expiresAt: Date): Pick<AskRow, 'expiresAt' | 'remindAt'> {
  if (expiresAt <= now) throw invalid('expiry_passed', 'The expiry must be in the future.', 'expiresAt');
  if (expiresAt > daysAfter(now, ASK_LIMITS.maxOpenDays)) {
    throw invalid('expiry_too_far', `The expiry can be at most ${ASK_LIMITS.maxOpenDays} days ahead.`, 'expiresAt');
  }
  return { expiresAt, remindAt: nextReminderAt(expiresAt, now) };
}

export function toCents(budget: number | null | undefined): number | null {
  return budget === null || budget === undefined ? null : Math.round(budget * 100);
}
