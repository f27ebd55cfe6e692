import type { InfiniteData } from '@tanstack/react-query';
import type { FeedPost } from '@vouch/contract/api/feed';
import type { Engagement } from '@vouch/contract/api/posts';
import { queryClient } from '@/lib/query/cache';

type List = InfiniteData<{ items?: unknown[] }>;

function isPost(item: unknown, id: string): item is FeedPost {
  return (item as FeedPost | undefined)?.id === id && 'isLiked' in (item as FeedPost);
}

function findIn(data: unknown, id: string): FeedPost | undefined {
  return (data as List | undefined)?.pages?.flatMap(({ items = [] }) => items).find((item) => isPost(item, id));
}

/** A post as some list last showed it. */
export function findListedPost(id: string): FeedPost | undefined {
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => findIn(state.data, id))
    .find(Boolean);
}

/** Changes a post in every cached read that holds it, which spares fetching a long feed again. */
export function patchPost(id: string, changes: Partial<Engagement>): void {
  const patch = (item: unknown): unknown => (isPost(item, id) ? { ...item, ...changes } : item);
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data } = query.state;
    if (isPost(data, id)) query.setState({ data: patch(data) });
    else if (findIn(data, id)) {
      const list = data as List;
      query.setState({
        data: { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items?.map(patch) })) },
      });
    }
  }
}
