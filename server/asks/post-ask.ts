import type { BodyOf } from '@vouch/contract/api';
import { defaultOpenDays } from '@vouch/contract/rules/asks';
import { ASK_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { daysAfter } from '@vouch/contract/rules/time';
import { sql } from 'drizzle-orm';
import { lockActors } from '../accounts/lock-actors';
import { postingWrite } from '../ledger/post';
import type { Caller, Context, UserContext } from '../platform/context';
import { defineWrite } from '../platform/database/writes';
import type { Outcome } from '../platform/http/shared-commit';
import { newId } from '../platform/ids';
import { type IdentifiedPost, postWrites } from '../posts/insert-post';
import { requireOwnUploads } from '../uploads/own-uploads';
import { countNewAsks } from './daily-limits';
import { openingOf } from './escrow';
import type { asks } from './tables';
import { readCategory, readDeadline, toCents } from './terms';

type NewAsk = typeof asks.$inferInsert;

interface PlannedAsk {
  owner: Caller;
  terms: Omit<NewAsk, 'id'>;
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
  const terms: PlannedAsk['terms'] = {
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
  return { owner: ctx.user, terms, text, mediaUrls };
}

/** Posts the Asks of different people, all or none. */
export async function postAsks(ctx: Context, plans: PlannedAsk[]): Promise<Outcome> {
  const ownerIds = plans.map(({ owner }) => owner.id);
  // In this order, which is also the one in which ending an Ask takes these locks.
  await countNewAsks(ctx, ownerIds);
  await lockActors(ctx, ownerIds);

  const newAsks: NewAsk[] = [];
  const posts: IdentifiedPost[] = [];
  for (const { owner, terms, text, mediaUrls } of plans) {
    const photos = await requireOwnUploads({ ...ctx, user: owner }, mediaUrls, 'image', 'mediaUrls');
    const media = photos.map(({ url, width, height }) => ({ url, width, height }));
    const { feed, category, createdAt } = terms;
    const id = newId();
    newAsks.push({ id, ...terms });
    posts.push({ id, authorId: owner.id, kind: 'ask', feed, text, topics: [category], media, createdAt });
  }
  return {
    resultIds: newAsks.map(({ id }) => id),
    writes: [...postWrites(posts), insertAsks(newAsks), postingWrite(openingOf(newAsks))],
  };
}
