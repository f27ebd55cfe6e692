import type { Engagement, Post } from '@vouch/contract/api/posts';
import type { Reaction } from '@vouch/contract/rules/posts';
import { call } from '@/lib/api/client';
import { haptics } from '@/lib/haptics';
import { refreshReads } from '@/lib/query/cache';
import { toast } from '@/stores/toast';
import { patchPost } from './cached-posts';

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
