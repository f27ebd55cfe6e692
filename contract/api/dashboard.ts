import { z } from 'zod';
import { MAX_NAME_CHARACTERS } from '../rules/accounts';
import { REFERRAL_STATUSES } from '../rules/asks-states';
import { parseBusinessCategory } from '../rules/dashboard';
import { Person, Score } from './accounts';
import type { Calls, Received } from './call';
import { amount, confirmation, id, line, pageOf, PageQuery, typed } from './fields';

export const BusinessProfile = z.object({
  userId: z.string(),
  name: z.string(),
  category: z.string(),
  verified: z.boolean(),
});
export type BusinessProfile = Received<typeof BusinessProfile>;

/** A referral as the business that it names may see it: never with a referee's name, note or contact. */
export const Lead = z.object({
  /** The referral's id. */
  id: z.string(),
  referrer: Person,
  /** Null when the business cannot see the Ask. */
  ask: z.object({ id: z.string(), text: z.string() }).nullable(),
  /** The business is the one referred, and so can open the referral and answer it. */
  namesYou: z.boolean(),
  listingTitle: z.string().nullable(),
  status: z.enum(REFERRAL_STATUSES),
  /** The asker chose it, or completed an order from it. */
  isConverted: z.boolean(),
  createdAt: z.date(),
});
export type Lead = Received<typeof Lead>;

export const RankedReferrer = z.object({
  ...Person.shape,
  ...Score.shape,
  leadCount: z.number(),
  conversionCount: z.number(),
});
export type RankedReferrer = Received<typeof RankedReferrer>;

export const Dashboard = z.object({
  business: BusinessProfile.nullable(),
  leadCount: z.number(),
  conversionCount: z.number(),
  /** There are older leads than the counts and the ranking cover. */
  hasOlderLeads: z.boolean(),
  spentCoins: z.number(),
  spending: z.object({ collabCoins: z.number(), rewardCoins: z.number(), referralCoins: z.number() }),
  referrers: z.array(RankedReferrer),
});
export type Dashboard = Received<typeof Dashboard>;

export const dashboardCalls = {
  'PUT /me/business': {
    summary: 'Set your business profile. A new name is no longer verified',
    access: 'member',
    body: z.object({
      name: line('The business name', MAX_NAME_CHARACTERS),
      category: typed('The category', parseBusinessCategory),
    }),
    reply: BusinessProfile,
  },
  'GET /dashboard': {
    summary: 'Read your business’s leads, conversions, coins spent and best referrers',
    access: 'member',
    reply: Dashboard,
  },
  'GET /dashboard/leads': {
    summary: 'List the referrals that name your business or its listings, newest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(Lead),
  },
  'POST /dashboard/rewards': {
    summary: 'Give coins to someone who referred your business',
    access: 'member',
    body: z.object({ referrerId: id, coins: amount('The reward'), ...confirmation }),
    reply: z.object({ id: z.string(), referrerId: z.string(), coins: z.number() }),
  },
} satisfies Calls;
