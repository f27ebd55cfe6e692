import type { FeedPost } from '@vouch/contract/api/feed';
import { shorten } from '@vouch/contract/rules/text';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { mediaUrl } from '@/lib/api/address';
import { ClipPlayer } from './ClipPlayer';
import { openPost } from './open-post';
import { Collage, PhotoStack, ratioInFeed } from './Photos';
import { PostActions } from './PostActions';
import { PostByline } from './PostByline';
import { PostStrip } from './PostStrip';
import { usePostMenu } from './usePostMenu';

const PREVIEW_CHARACTERS = 150;
const PREVIEW_LINES = 6;

interface PostCardProps {
  post: FeedPost;
  /** All the text and every photo, as on the post's own screen. */
  isWhole?: boolean;
  /** With `isWhole`, the photos wait for a tap, so that they do not bury the comments. */
  startsAsCollage?: boolean;
  isInView?: boolean;
  /** Opens the post's own screen unless given. */
  onComment?: () => void;
}

function PostMedia({ post, isWhole, startsAsCollage, isInView }: PostCardProps): ReactElement | null {
  const [isCollage, setIsCollage] = useState(startsAsCollage);
  const [first] = post.media;
  if (!first) return null;
  if (post.kind === 'clip') {
    return (
      <ClipPlayer key={first.url} uri={mediaUrl(first.url)} aspectRatio={ratioInFeed(first)} isInView={isInView} />
    );
  }
  if (isWhole && !isCollage) return <PhotoStack photos={post.media} />;
  const label = post.media.length === 1 ? 'Open the photo' : `Open the ${post.media.length} photos`;
  return (
    <Touchable aria-label={label} onPress={() => (isWhole ? setIsCollage(false) : openPost(post))}>
      <Collage photos={post.media} />
    </Touchable>
  );
}

function PostText({ post, isWhole }: PostCardProps): ReactElement {
  const weight = post.kind === 'ask' ? 'semibold' : 'regular';
  if (isWhole)
    return (
      <Text selectable weight={weight}>
        {post.text}
      </Text>
    );
  const text = post.text.replace(/\n\s*\n/g, '\n\n');
  const lines = text.split('\n');
  const preview = shorten(lines.slice(0, PREVIEW_LINES).join('\n').trimEnd(), PREVIEW_CHARACTERS);
  return (
    <Touchable role="link" className="-my-[11px] py-[11px]" onPress={() => openPost(post)}>
      <Text weight={weight}>
        {preview}
        {preview !== text && (
          <Text weight="semibold" color="muted">
            {' '}
            more
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

export const PostCard = memo(function PostCard(props: PostCardProps): ReactElement {
  const { post, onComment = () => openScreen('PostDetail', { id: post.id, show: 'comments' }) } = props;
  const { openMenu, share } = usePostMenu(post);
  const hasBody = post.text !== '' || post.isPaid;
  return (
    <Card flush testID="post">
      <View className="flex-row items-center py-2 pl-3 pr-1">
        <PostByline post={post} />
        <IconButton icon="ellipsis-horizontal" label="More options" size={20} color="muted" onPress={openMenu} />
      </View>
      <PostMedia {...props} />
      {hasBody && (
        <View className={`gap-2.5 px-3 ${post.media.length > 0 ? 'pt-2.5' : ''}`}>
          {post.isPaid && <Badge label="Paid collaboration" tone="coin" />}
          {post.text !== '' && <PostText {...props} />}
          <PostStrip post={post} />
        </View>
      )}
      <View className="py-0.5">
        <PostActions post={post} onComment={onComment} onShare={share} />
      </View>
    </Card>
  );
});
