import type { InputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { Collaboration, CollabSummary } from '@vouch/contract/api/collabs';
import { and, desc, eq, gt, ne, or, type SQL, sql } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import { shareLinks } from '../links/tables';
import { listings } from '../market/tables';
import type { Context, UserContext } from '../platform/context';
import { isAnyOf } from '../platform/database/queries';
import { olderThan, type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { posts } from '../posts/tables';
import { isPostVisibleTo } from '../posts/visibility';
import { freeCoinsOf } from './budget';
import { applications, type CollabRow, collabs } from './tables';
import { selectApplications, viewApplications } from './view-applications';

type ServedCollab = Served<typeof Collaboration>;
type ListQuery = InputOf<'GET /collabs'>['query'];

/** One that is past its end date reads as closed before the sweep reaches it. */
export function summarise(ctx: Context, collab: CollabRow): Served<typeof CollabSummary> {
  return { ...collab, status: collab.endsAt <= ctx.now ? 'closed' : collab.status };
}

export async function loadCollabSummaries(
  ctx: Context,
  ids: string[],
): Promise<Map<string, Served<typeof CollabSummary>>> {
  const rows = ids.length > 0 ? await ctx.db.select().from(collabs).where(isAnyOf(collabs.id, ids)) : [];
  return new Map(rows.map((collab) => [collab.id, summarise(ctx, collab)]));
}

function countWaitingFor(userId: string): SQL<number> {
  return sql`(select count(*) from collab_applications as waiting where collabs.business_id = ${userId}
    and waiting.collab_id = collabs.id and waiting.status in ('applied', 'submitted'))`;
}

async function viewCollabs(ctx: UserContext, condition: SQL | undefined): Promise<ServedCollab[]> {
  const rows = await ctx.db
    .select({
      collab: collabs,
      brief: posts.text,
      feed: posts.feed,
      topics: posts.topics,
      listingTitle: listings.title,
      waitingCount: countWaitingFor(ctx.user.id),
      link: { clicks: shareLinks.clicks, conversions: shareLinks.conversions },
    })
    .from(collabs)
    .innerJoin(posts, eq(posts.id, collabs.id))
    .leftJoin(listings, and(eq(listings.id, collabs.listingId), eq(listings.status, 'active')))
    .leftJoin(shareLinks, and(eq(shareLinks.sharerId, ctx.user.id), eq(shareLinks.itemId, collabs.listingId)))
    .where(condition)
    .orderBy(desc(collabs.id))
    .limit(PAGE_FETCH);
  const ids = rows.map(({ collab }) => collab.id);
  const own = await viewApplications(
    ctx,
    await selectApplications(ctx, and(eq(applications.creatorId, ctx.user.id), isAnyOf(applications.collabId, ids))),
  );
  const person = await loadPeople(
    ctx,
    rows.map(({ collab }) => collab.businessId),
  );
  return rows.map(({ collab, ...facts }) => ({
    ...collab,
    ...summarise(ctx, collab),
    ...facts,
    ...(person(collab.businessId).status === 'deleted' && { brief: '', topics: [] }),
    postId: collab.id,
    business: person(collab.businessId),
    freeCoins: freeCoinsOf(collab),
    application: own.find(({ collabId }) => collabId === collab.id) ?? null,
  }));
}

function hasApplied(userId: string): SQL {
  return sql`exists (select from collab_applications where creator_id = ${userId} and collab_id = ${collabs.id})`;
}

/** Both sides keep their view of it after a block or a removal, because coins may still be due. */
export async function viewCollab(ctx: UserContext, id: string): Promise<ServedCollab> {
  const userId = ctx.user.id;
  const maySee = or(eq(collabs.businessId, userId), hasApplied(userId), isPostVisibleTo(userId));
  const [collab] = await viewCollabs(ctx, and(eq(collabs.id, id), maySee));
  if (!collab) throw notFound('collaboration');
  return collab;
}

export async function listCollabs(ctx: UserContext, { list, cursor }: ListQuery): Promise<Page<ServedCollab>> {
  const userId = ctx.user.id;
  const isOpen = and(
    sql`${collabs.status} = 'open'`,
    gt(collabs.endsAt, ctx.now),
    ne(collabs.businessId, userId),
    isPostVisibleTo(userId),
  );
  // One that names no topic is for everyone.
  const isMatched = sql`(${posts.topics} = '{}' or ${posts.topics} && (
    select case ${posts.feed} when 'pro' then interests_pro else interests_social end from users where users.id = ${userId}))`;
  const condition = {
    matched: and(isOpen, isMatched),
    open: isOpen,
    applied: hasApplied(userId),
    own: and(eq(collabs.businessId, userId), eq(posts.status, 'published')),
  }[list];
  return toPage(await viewCollabs(ctx, and(condition, olderThan(collabs.id, cursor))));
}
