import type { FeedPost } from '@vouch/contract/api/feed';
import type { ReactElement } from 'react';
import { AskStrip } from '@/components/asks/AskStrip';
import { CollabStrip } from '@/components/collabs/CollabStrip';

/** What a post has on offer, if anything. */
export function PostStrip({ post }: { post: FeedPost }): ReactElement | null {
  if (post.ask) return <AskStrip ask={post.ask} />;
  if (post.collab) return <CollabStrip collab={post.collab} />;
  return null;
}
