import type { Post } from '@vouch/contract/api/posts';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Avatar } from '@/components/Avatar';
import { IconDisc } from '@/components/Badge';
import { Chevron } from '@/components/Chevron';
import { ROW_LAYOUT } from '@/components/Group';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePaged } from '@/hooks/usePaged';

/** The way into an Ask's comments, with their count and the newest. */
export function AskComments({ post, isDeciding }: { post: Post; isDeciding: boolean }): ReactElement {
  const { id, commentCount } = post;
  const hasComments = commentCount > 0;
  const { items } = usePaged('GET /posts/:id/comments', { params: { id } }, { enabled: hasComments });
  const newest = hasComments ? items[0] : undefined;
  const invitation = isDeciding ? 'Consult friends before you decide' : 'Add a comment';
  return (
    <Touchable className={`${ROW_LAYOUT} border-t border-line`} onPress={() => openScreen('PostDetail', { id })}>
      {newest ? <Avatar person={newest.author} size={32} /> : <IconDisc icon="chatbubbles-outline" size={32} />}
      <View className="flex-1">
        <Text variant="small" weight="bold" color="heading">
          {hasComments ? countOf(commentCount, 'comment') : invitation}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {newest ? `${newest.author.displayName}: ${newest.text}` : 'Comments are public, so leave contacts out.'}
        </Text>
      </View>
      <Chevron />
    </Touchable>
  );
}
