import { POST_KINDS } from '@vouch/contract/rules/posts';
import type { Feed } from '@vouch/contract/rules/topics';
import { sql } from 'drizzle-orm';
import { requireUser } from '../accounts/people';
import { requireReadableGroup } from '../groups/membership';
import type { UserContext } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { LAST_ID } from '../platform/ids';
import { PAGE_FETCH } from '../platform/paging';
import { isPostVisibleTo } from '../posts/visibility';

export interface Picked {
  id: string;
}

const viewerId = sql.placeholder('viewerId');
const before = sql.placeholder('before');
const feed = sql.placeholder('feed');
const subjectId = sql.placeholder('subjectId');
const newestPage = sql.raw(`order by 1 desc limit ${PAGE_FETCH}`);

// Every source gives its newest page from an index, and those are merged. Hidden posts are left out inside each
// source, before its limit, so they leave no gap and cannot end the feed early.
const selectFeed = preparedSql<Picked>(sql`
  select newest.id
  from (select followee_id as id from follows where follower_id = ${viewerId} union all select ${viewerId}::uuid) as author,
    lateral (
      select posts.id from posts
      where posts.author_id = author.id and posts.feed = ${feed} and posts.id < ${before}
        and ${isPostVisibleTo(viewerId, sql`author.id`)}
      ${newestPage}) as newest
  union
  select newest.id
  from users as viewer,
    unnest(case when ${feed} = 'pro' then viewer.interests_pro else viewer.interests_social end) as interest,
    lateral (
      select tagged.post_id as id from post_topics as tagged
      where tagged.feed = ${feed} and tagged.topic = interest and tagged.post_id < ${before}
        and (select ${isPostVisibleTo(viewerId)} from posts where posts.id = tagged.post_id)
      ${newestPage}) as newest
  where viewer.id = ${viewerId}
  ${newestPage}`);

const selectOfGroup = preparedSql<Picked>(sql`
  select posts.id from posts
  where posts.group_id = ${subjectId} and posts.id < ${before} and ${isPostVisibleTo(viewerId)}
  ${newestPage}`);

const selectOfAuthor = preparedSql<Picked>(sql`
  select newest.id
  from unnest(${sql.placeholder('kinds')}::text[]) as wanted,
    lateral (
      select posts.id from posts
      where posts.author_id = ${subjectId} and posts.kind = wanted and posts.id < ${before}
        and ${isPostVisibleTo(viewerId, sql`${subjectId}::uuid`)}
      ${newestPage}) as newest
  ${newestPage}`);

export function pickFeed(ctx: UserContext, chosen: Feed, cursor = LAST_ID): Promise<Picked[]> {
  return selectFeed(ctx, { viewerId: ctx.user.id, feed: chosen, before: cursor });
}

export async function pickOfGroup(ctx: UserContext, groupId: string, cursor = LAST_ID): Promise<Picked[]> {
  await requireReadableGroup(ctx, groupId);
  return selectOfGroup(ctx, { viewerId: ctx.user.id, subjectId: groupId, before: cursor });
}

export async function pickOfAuthor(
  ctx: UserContext,
  authorId: string,
  tab: 'post' | 'clip',
  cursor = LAST_ID,
): Promise<Picked[]> {
  await requireUser(ctx, authorId);
  const kinds = POST_KINDS.filter((kind) => (kind === 'clip') === (tab === 'clip'));
  return selectOfAuthor(ctx, { viewerId: ctx.user.id, subjectId: authorId, kinds, before: cursor });
}
