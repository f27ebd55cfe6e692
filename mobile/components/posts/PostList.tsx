import type { ViewToken } from '@shopify/flash-list';
import type { FeedPost } from '@vouch/contract/api/feed';
import { type ComponentProps, type ReactElement, useCallback, useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { noteView } from '@/lib/posts/views';
import { PostCard } from './PostCard';

/** A post is seen once half of it has been on screen for half a second. */
const SEEN = { itemVisiblePercentThreshold: 50, minimumViewTime: 500 };

type PostListProps = Omit<ComponentProps<typeof PagedList<FeedPost>>, 'renderItem'>;

/** Any paged call that gives posts, as cards. It counts views, and pauses a clip that scrolls away. */
export function PostList(props: PostListProps): ReactElement {
  const [clipsInView, setClipsInView] = useState('');
  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken<FeedPost>[] }) => {
    const posts = viewableItems.map(({ item }) => item).filter(Boolean);
    posts.forEach(noteView);
    setClipsInView(posts.flatMap(({ id, kind }) => (kind === 'clip' ? id : [])).join());
  }, []);
  return (
    <PagedList
      {...props}
      renderItem={(post) => <PostCard post={post} isInView={clipsInView.includes(post.id)} />}
      getItemType={({ kind, media }) => `${kind} ${media.length}`}
      viewabilityConfig={SEEN}
      onViewableItemsChanged={onViewableItemsChanged}
    />
  );
}
