import type { BodyOf } from '@vouch/contract/api';
import { defaultOpenDays } from '@vouch/contract/rules/asks';
import { ASK_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { sql } from 'drizzle-orm';
import { daysAfter } from '@vouch/contract/rules/time';
import { post } from '../ledger/post';
import type { UserContext } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { insertPost } from '../posts/insert-post';
import { requireOwnUploads } from '../uploads/own-uploads';
import { countNewAsk } from './daily-limits';
import { openingOf } from './escrow';
import { readCategory, readDeadline, toCents } from './terms';

const value = sql.placeholder;

const insertAsk = preparedSql(sql`
  insert into asks (id, owner_id, feed, category, area, is_job, budget_cents, reward_coins, status, created_at, expires_at, remind_at)
  values (
    ${value('id')}, ${value('ownerId')}, ${value('feed')}, ${value('category')}, ${value('area')}, ${value('isJob')},
    ${value('budgetCents')}, ${value('rewardCoins')}, ${ASK_TRANSITIONS.post.to},
    ${value('now')}, ${value('expiresAt')}, ${value('remindAt')})`);

export async function postAsk(ctx: UserContext, body: BodyOf<'POST /asks'>): Promise<string> {
  const { feed, text, mediaUrls = [], isJob, rewardCoins, openDays = defaultOpenDays(isJob) } = body;
  const category = readCategory(feed, body.category);
  const deadline = readDeadline(ctx, body.expiresAt ?? daysAfter(ctx.now, openDays));
  await countNewAsk(ctx);

  const photos = await requireOwnUploads(ctx, mediaUrls, 'image', 'mediaUrls');
  const media = photos.map(({ url, width, height }) => ({ url, width, height }));
  const id = await insertPost(ctx, { authorId: ctx.user.id, kind: 'ask', feed, text, topics: [category], media });
  const ask = { id, ownerId: ctx.user.id };
  await insertAsk(ctx, { ...body, ...ask, ...deadline, category, budgetCents: toCents(body.budget), now: ctx.now });
  await post(ctx, openingOf(ask, rewardCoins));
  return id;
}
