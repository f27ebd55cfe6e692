import { z } from 'zod';
import { ASK_STATUSES } from '../rules/asks-states';
import { FEEDS } from '../rules/topics';
import { Person } from './accounts';
import type { Received } from './call';

/** What everyone may see of an Ask, and what a post's card shows in its strip. */
export const AskSummary = z.object({
  id: z.string(),
  postId: z.string(),
  ownerId: z.string(),
  category: z.string(),
  area: z.string(),
  isJob: z.boolean(),
  /** Money for the work itself, in units of the currency. It is never held in escrow. */
  budget: z.number().nullable(),
  rewardCoins: z.number(),
  status: z.enum(ASK_STATUSES),
  expiresAt: z.date(),
  closedReferralId: z.string().nullable(),
  referralCount: z.number(),
});
export type AskSummary = Received<typeof AskSummary>;

export const AskCard = AskSummary.extend({
  /** False, with no text, once the Ask is removed or hidden from the caller. Those in its referrals still see the rest. */
  isAvailable: z.boolean(),
  text: z.string(),
  feed: z.enum(FEEDS),
  author: Person,
  createdAt: z.date(),
});
export type AskCard = Received<typeof AskCard>;
