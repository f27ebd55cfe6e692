import type { BodyOf } from '@vouch/contract/api';
import { defaultOpenDays } from '@vouch/contract/rules/asks';
import { ASK_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { daysAfter } from '@vouch/contract/rules/time';
import { sql } from 'drizzle-orm';
import { postingWrite } from '../ledger/post';
import type { Caller, Context, UserContext } from '../platform/context';
import { defineWrite, type Write } from '../platform/database/writes';
import { newId } from '../platform/ids';
import { postWrites } from '../posts/insert-post';
import { requireOwnUploads } from '../uploads/own-uploads';
import { countNewAsks } from './daily-limits';
import { openingOf } from './escrow';
import type { asks } from './tables';
import { readCategory, readDeadline, toCents } from './terms';

type NewAsk = typeof asks.$inferInsert;

interface PlannedAsk {
  id: string;
  owner: Caller;
  ask: NewAsk;
  text: string;
  mediaUrls: string[];
}

const insertAsks = defineWrite<NewAsk[]>(
  (rows) => sql`
    insert into asks (id, owner_id, feed, category, area, is_job, budget_cents, reward_coins, status, created_at, expires_at, remind_at)
    select * from jsonb_to_recordset(${rows}) as ask (
      id uuid, "ownerId" uuid, feed text, category text, area text, "isJob" boolean, "budgetCents" bigint, "rewardCoins" bigint,
      status text, "createdAt" timestamptz, "expiresAt" timestamptz, "remindAt" timestamptz)
    returning 1`,
);

export function planAsk(ctx: UserContext, body: BodyOf<'POST /asks'>): PlannedAsk {
  const { feed, text, area, mediaUrls = [], isJob, rewardCoins, openDays = defaultOpenDays(isJob) } = body;
  const id = newId();
  const ask: NewAsk = {
    id,
    ownerId: ctx.user.id,
    feed,
    category: readCategory(feed, body.category),
    area,
    isJob,
    budgetCents: toCents(body.budget),
    rewardCoins,
    status: ASK_TRANSITIONS.post.to,
    createdAt: ctx.now,
    ...readDeadline(ctx, body.expiresAt ?? daysAfter(ctx.now, openDays)),
  };
  return { id, owner: ctx.user, ask, text, mediaUrls };
}

/** Posts the Asks of different people, all or none. */
export async function postAsks(ctx: Context, plans: PlannedAsk[]): Promise<Write[]> {
  const newAsks = plans.map(({ ask }) => ask);
  await countNewAsks(
    ctx,
    plans.map(({ owner }) => owner.id),
  );
  const posts = [];
  for (const { id, owner, ask, text, mediaUrls } of plans) {
    const photos = await requireOwnUploads({ ...ctx, user: owner }, mediaUrls, 'image', 'mediaUrls');
    const media = photos.map(({ url, width, height }) => ({ url, width, height }));
    const { feed, category, createdAt } = ask;
    posts.push({ id, authorId: owner.id, kind: 'ask' as const, feed, text, topics: [category], media, createdAt });
  }
  return [...postWrites(posts), insertAsks(newAsks), postingWrite(openingOf(newAsks))];
}
