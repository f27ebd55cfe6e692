import type { Post } from '@vouch/contract/api/posts';
import { REACTIONS } from '@vouch/contract/rules/posts';
import { countOf, formatCount } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Color } from '@/constants/tokens';
import { toggleLike, toggleReaction } from '@/lib/posts/engage';
import { REACTION_LOOKS } from './looks';

interface ActionProps {
  icon: IconName;
  label: string;
  count?: number;
  color?: Color;
  onPress: () => void;
}

function Action({ icon, label, count = 0, color, onPress }: ActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 px-2"
    >
      <Icon name={icon} size={22} color={color} />
      {count > 0 && (
        <Text variant="small" weight="semibold" color="heading">
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

function ReactionPicker({ post, onPicked }: { post: Post; onPicked: () => void }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reactions" className="mx-3 mt-2 flex-row rounded-card bg-page p-1">
      {REACTIONS.map((reaction) => {
        const { icon, label } = REACTION_LOOKS[reaction];
        const isChosen = reaction === post.myReaction;
        const color = isChosen ? 'white' : 'heading';
        return (
          <Touchable
            key={reaction}
            role="radio"
            aria-checked={isChosen}
            aria-label={label}
            onPress={() => {
              toggleReaction(post, reaction);
              onPicked();
            }}
            className={`min-h-11 min-w-11 flex-auto items-center justify-center rounded-control px-1 py-1.5 ${isChosen ? 'bg-ink' : ''}`}
          >
            <View className="flex-row items-center gap-1">
              <Icon name={isChosen ? icon : `${icon}-outline`} color={color} />
              {!!post.reactionCounts[reaction] && (
                <Text variant="meta" weight="semibold" color={color}>
                  {post.reactionCounts[reaction]}
                </Text>
              )}
            </View>
            <Text variant="meta" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface PostActionsProps {
  post: Post;
  onComment: () => void;
  onShare?: () => void;
}

export function PostActions({ post, onComment, onShare }: PostActionsProps): ReactElement {
  const [pickingFor, setPickingFor] = useState<string>();
  const isPicking = pickingFor === post.id;
  const { isLiked, likeCount, commentCount, viewCount } = post;
  const mine = post.myReaction && REACTION_LOOKS[post.myReaction];
  const reactionCount = Object.values(post.reactionCounts).reduce((sum, count) => sum + count, 0);
  return (
    <View>
      {isPicking && <ReactionPicker post={post} onPicked={() => setPickingFor(undefined)} />}
      <View className="flex-row flex-wrap items-center pl-1 pr-3">
        <Action
          icon={isLiked ? 'heart' : 'heart-outline'}
          color={isLiked ? 'danger' : 'heading'}
          label={`${isLiked ? 'Unlike' : 'Like'}, ${countOf(likeCount, 'like')}`}
          count={likeCount}
          onPress={() => toggleLike(post)}
        />
        <Action
          icon={mine?.icon ?? 'happy-outline'}
          label={`React, ${countOf(reactionCount, 'reaction')}${mine ? `, yours is ${mine.label}` : ''}`}
          count={reactionCount}
          onPress={() => setPickingFor(isPicking ? undefined : post.id)}
        />
        <Action
          icon="chatbubble-outline"
          label={`Comment, ${countOf(commentCount, 'comment')}`}
          count={commentCount}
          onPress={onComment}
        />
        {onShare && <Action icon="paper-plane-outline" label="Share" onPress={onShare} />}
        {viewCount > 0 && (
          <Text variant="meta" className="ml-auto">
            {countOf(viewCount, 'view')}
          </Text>
        )}
      </View>
    </View>
  );
}
