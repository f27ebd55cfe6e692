import type { Served } from '@vouch/contract/api/call';
import type { SearchResult } from '@vouch/contract/api/search';
import type { SearchType } from '@vouch/contract/rules/search';
import { excerptOf } from '@vouch/contract/rules/text';
import { loadPeople } from '../accounts/people';
import { businessProfiles } from '../accounts/tables';
import { listings, reviews } from '../market/tables';
import type { UserContext } from '../platform/context';
import { isAnyOf } from '../platform/database/queries';
import { posts } from '../posts/tables';
import type { Ranked } from './rank';

type Result = Served<typeof SearchResult>;
type Details = Pick<Result, 'title' | 'about' | 'imageUrl' | 'priceCents' | 'postKind'>;

const EXCERPT_CHARACTERS = 160;

/** What posts, listings and business profiles show of themselves, by id. */
async function loadDetails({ db }: UserContext, ranked: Ranked[]): Promise<Map<string, Details>> {
  async function load<Row>(types: SearchType[], select: (ids: string[]) => Promise<Row[]>): Promise<Row[]> {
    const ids = ranked.filter(({ type }) => types.includes(type)).map(({ id }) => id);
    return ids.length > 0 ? select(ids) : [];
  }
  const details = new Map<string, Details>();
  for (const post of await load(['posts'], (ids) => db.select().from(posts).where(isAnyOf(posts.id, ids)))) {
    const imageUrl = post.kind === 'clip' ? undefined : post.media[0]?.url;
    details.set(post.id, { title: excerptOf(post.text, EXCERPT_CHARACTERS), postKind: post.kind, imageUrl });
  }
  for (const { id, title, priceCents, imageUrls } of await load(['products', 'services'], (ids) =>
    db.select().from(listings).where(isAnyOf(listings.id, ids)),
  )) {
    details.set(id, { title, priceCents, imageUrl: imageUrls[0] });
  }
  for (const { userId, name, category } of await load(['businesses'], (ids) =>
    db.select().from(businessProfiles).where(isAnyOf(businessProfiles.userId, ids)),
  )) {
    details.set(userId, { title: name, about: category });
  }
  return details;
}

export async function viewResults(ctx: UserContext, ranked: Ranked[]): Promise<Result[]> {
  const details = await loadDetails(ctx, ranked);
  const reviewIds = ranked.flatMap(({ reviewId }) => reviewId ?? []);
  const quoted = reviewIds.length > 0 ? await ctx.db.select().from(reviews).where(isAnyOf(reviews.id, reviewIds)) : [];
  const person = await loadPeople(ctx, [
    ...ranked.map(({ ownerId }) => ownerId),
    ...quoted.map(({ authorId }) => authorId),
  ]);
  return ranked.map((row) => {
    const owner = row.ownerId ? person(row.ownerId) : null;
    const review = quoted.find(({ id }) => id === row.reviewId);
    return {
      ...row,
      ...(details.get(row.id) ?? { title: owner?.displayName ?? '', about: owner?.bio }),
      owner,
      networkReview: review
        ? { author: person(review.authorId), rating: review.rating, text: excerptOf(review.text, EXCERPT_CHARACTERS) }
        : null,
    };
  });
}
