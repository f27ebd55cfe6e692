import { z } from 'zod';
import type { Calls, Received } from './call';
import { amount, confirmation, pageOf, PageQuery } from './fields';

/** The coins that will be split, and when. */
const Pool = z.object({ poolCoins: z.number(), splitsAt: z.date() });

/** From other accounts. Each is one point. */
export const Points = z.object({ views: z.number(), likes: z.number(), reactions: z.number() });
export type Points = Received<typeof Points>;

const WeekEarnings = Points.extend({ id: z.string(), endsAt: z.date(), coins: z.number() });

const PoolWeek = z.object({
  id: z.string(),
  endsAt: z.date(),
  poolCoins: z.number(),
  points: z.number(),
  paidCoins: z.number(),
  paidCreators: z.number(),
});

export const earningCalls = {
  'GET /earnings': {
    summary: 'Read the creator pool, your points this week and what earlier weeks paid you',
    access: 'member',
    query: PageQuery,
    reply: pageOf(WeekEarnings).extend({ ...Pool.shape, thisWeek: Points }),
  },
  'GET /admin/pool': {
    summary: 'Read the creator pool and its earlier splits',
    access: 'admin',
    query: PageQuery,
    reply: pageOf(PoolWeek).extend(Pool.shape),
  },
  'POST /admin/pool/fund': {
    summary: 'Move coins from your own wallet into the creator pool',
    access: 'admin',
    body: z.object({ coins: amount('The amount'), ...confirmation }),
    reply: Pool,
  },
} satisfies Calls;
