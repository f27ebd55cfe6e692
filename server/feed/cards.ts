import type { Served } from '@vouch/contract/api/call';
import type { FeedPost } from '@vouch/contract/api/feed';
import type { PostKind } from '@vouch/contract/rules/posts';
import { loadAskSummaries } from '../asks/summaries';
import { loadCollabSummaries } from '../collabs/view-collabs';
import type { UserContext } from '../platform/context';
import { type Page, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { viewPosts } from '../posts/view-posts';
import type { Picked } from './pick-posts';

type Card = Served<typeof FeedPost>;

async function viewCards(ctx: UserContext, ids: string[]): Promise<Card[]> {
  const posts = await viewPosts(ctx, ids);
  const idsOf = (kind: PostKind): string[] => posts.filter((post) => post.kind === kind).map((post) => post.id);
  const [asks, collabs] = await Promise.all([
    loadAskSummaries(ctx, idsOf('ask')),
    loadCollabSummaries(ctx, idsOf('collab')),
  ]);
  return posts.map((post) => ({ ask: asks.get(post.id) ?? null, collab: collabs.get(post.id) ?? null, ...post }));
}

export async function viewCard(ctx: UserContext, id: string): Promise<Card> {
  const [card] = await viewCards(ctx, [id]);
  if (!card) throw notFound('post');
  return card;
}

export async function toCardPage(ctx: UserContext, picked: Picked[]): Promise<Page<Card>> {
  const { items, nextCursor } = toPage(picked);
  const ids = items.map(({ id }) => id);
  return { items: await viewCards(ctx, ids), nextCursor };
}
