import type { OutputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { Review } from '@vouch/contract/api/reviews';
import { and, eq, sql } from 'drizzle-orm';
import { networkOf } from '../../accounts/network';
import { isVisibleTo, loadPeople } from '../../accounts/people';
import type { UserContext } from '../../platform/context';
import { isAnyOf, preparedSql } from '../../platform/database/queries';
import { LAST_ID } from '../../platform/ids';
import { PAGE_FETCH, toPage } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { reviews } from '../tables';
import { loadReviewSummaries } from './summaries';
import { requireTargetOwner, type Target } from './write-review';

type ServedReview = Served<typeof Review>;

/** Reviews are listed by tier, then newest first: 1 is the caller and those they follow, 2 the second hop, 3 the rest. */
interface Place {
  id: string;
  tier: number;
}
const STRANGER_TIER = 3;

const viewer = sql.placeholder('viewerId');
const cursorTier = sql`${sql.placeholder('tier')}::int`;
const cursorId = sql`${sql.placeholder('id')}::uuid`;

// Strangers, who may be very many, are read from the index a page at a time.
const selectPlaces = preparedSql<Place>(sql`
  with circle as materialized (select id, hops from ${networkOf(viewer)} as network union all select ${viewer}, 1)
  (select reviews.id, hops as tier from reviews join circle on circle.id = author_id
    where target_id = ${sql.placeholder('targetId')} and (hops > ${cursorTier} or (hops = ${cursorTier} and reviews.id < ${cursorId})))
  union all
  (select id, ${sql.raw(String(STRANGER_TIER))} from reviews
    where target_id = ${sql.placeholder('targetId')} and id < ${sql.placeholder('strangersBefore')}
      and author_id not in (select id from circle) and ${isVisibleTo(viewer, sql`reviews.author_id`)}
    order by id desc limit ${sql.raw(String(PAGE_FETCH))})
  order by tier, id desc limit ${sql.raw(String(PAGE_FETCH))}`);

const hasBought = sql<boolean>`exists (
  select from orders where listing_id = reviews.target_id and buyer_id = reviews.author_id and stage = 'fulfilled')`;

async function viewReviews(ctx: UserContext, places: Place[]): Promise<ServedReview[]> {
  const rows = await ctx.db
    .select({ review: reviews, hasBought })
    .from(reviews)
    .where(
      isAnyOf(
        reviews.id,
        places.map(({ id }) => id),
      ),
    );
  const person = await loadPeople(
    ctx,
    rows.map(({ review }) => review.authorId),
  );
  return places.flatMap(({ id, tier }) => {
    const row = rows.find(({ review }) => review.id === id);
    if (!row) return [];
    const isOfNetwork = tier !== STRANGER_TIER && row.review.authorId !== ctx.user.id;
    return {
      ...row.review,
      hasBought: row.hasBought,
      author: person(row.review.authorId),
      hops: isOfNetwork ? tier : null,
    };
  });
}

export async function viewOwnReview(ctx: UserContext, id: string): Promise<ServedReview> {
  const [review] = await viewReviews(ctx, [{ id, tier: 1 }]);
  if (!review) throw notFound('review');
  return review;
}

export async function listReviews(
  ctx: UserContext,
  query: Target & { cursor?: string },
): Promise<OutputOf<'GET /reviews'>> {
  const { targetId } = query;
  const ownerId = await requireTargetOwner(ctx, query);
  const [tier, id = LAST_ID] = (query.cursor || '1').split('.');
  const strangersBefore = Number(tier) === STRANGER_TIER ? id : LAST_ID;
  const page = toPage(await selectPlaces(ctx, { viewerId: ctx.user.id, targetId, tier, id, strangersBefore }));
  const ownReviews = await ctx.db.$count(
    reviews,
    and(eq(reviews.authorId, ctx.user.id), eq(reviews.targetId, targetId)),
  );
  return {
    items: await viewReviews(ctx, page.items),
    nextCursor: page.nextCursor && `${page.items.at(-1)?.tier}.${page.nextCursor}`,
    ...(await loadReviewSummaries(ctx, [targetId]))(targetId),
    canReview: ownerId !== ctx.user.id && ownReviews === 0,
  };
}
