import type { FeedPost } from '@vouch/contract/api/feed';
import type { ReactElement } from 'react';

/** What a post has on offer, if anything. */
export function PostStrip(_props: { post: FeedPost }): ReactElement | null {
  return null;
}
