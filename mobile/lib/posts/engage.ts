import type { InfiniteData } from '@tanstack/react-query';
import type { Engagement, Post } from '@vouch/contract/api/posts';
import type { Reaction } from '@vouch/contract/rules/posts';
import { call } from '@/lib/api/client';
import { haptics } from '@/lib/haptics';
import { queryClient, refreshReads } from '@/lib/query/cache';
import { toast } from '@/stores/toast';

/** Changes a post in every cached read that holds it, which spares fetching a long feed again. */
function patchPost(id: string, changes: Partial<Engagement>): void {
  const isIt = (item: unknown): boolean => (item as Post | undefined)?.id === id && 'isLiked' in (item as Post);
  const patch = (item: unknown): unknown => (isIt(item) ? { ...(item as Post), ...changes } : item);
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data } = query.state;
    const list = data as InfiniteData<{ items?: unknown[] }> | undefined;
    if (isIt(data)) query.setState({ data: patch(data) });
    else if (list?.pages?.some(({ items }) => items?.some(isIt))) {
      query.setState({
        data: { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items?.map(patch) })) },
      });
    }
  }
}

/** Quick taps are sent in the order in which they were made. */
let lastSent: Promise<void> = Promise.resolve();

/** Shows a change at once, and takes it back if the server does not have it. */
function engage(post: Post, changes: Partial<Engagement>, send: () => Promise<Engagement>): void {
  const { likeCount, isLiked, reactionCounts, myReaction } = post;
  haptics.tap();
  patchPost(post.id, changes);
  const sent: Promise<void> = lastSent.then(send).then(
    (engagement) => void (lastSent === sent && patchPost(post.id, engagement)),
    (error: Error) => {
      patchPost(post.id, { likeCount, isLiked, reactionCounts, myReaction });
      toast(error.message);
      void refreshReads();
    },
  );
  lastSent = sent;
}

// Setting a like or a reaction twice changes nothing, so these calls need no key.
const NO_KEY = { key: null };

export function toggleLike(post: Post): void {
  const isLiked = !post.isLiked;
  engage(post, { isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) }, () =>
    call(isLiked ? 'PUT /posts/:id/like' : 'DELETE /posts/:id/like', { params: { id: post.id } }, NO_KEY),
  );
}

/** Choosing the present reaction takes it back. */
export function toggleReaction(post: Post, chosen: Reaction): void {
  const params = { id: post.id };
  const reaction = chosen === post.myReaction ? null : chosen;
  const reactionCounts = { ...post.reactionCounts };
  if (post.myReaction) reactionCounts[post.myReaction] = (reactionCounts[post.myReaction] ?? 1) - 1;
  if (reaction) reactionCounts[reaction] = (reactionCounts[reaction] ?? 0) + 1;
  engage(post, { myReaction: reaction, reactionCounts }, () =>
    reaction
      ? call('PUT /posts/:id/reaction', { params, body: { reaction } }, NO_KEY)
      : call('DELETE /posts/:id/reaction', { params }, NO_KEY),
  );
}
