import type { Post } from '@vouch/contract/api/posts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Avatar } from '@/components/Avatar';
import { IconDisc } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAge } from '@/lib/dates';
import { TOPIC_ICONS } from './looks';

const ROW = 'min-h-11 flex-1 flex-row items-center gap-2.5';

/** Who posted, when and where. A starter post has its topic in the author's place. */
export function PostByline({ post: { author, topics, group, createdAt } }: { post: Post }): ReactElement {
  if (!author) {
    const [topic = ''] = topics;
    return (
      <View className={ROW}>
        <IconDisc icon={TOPIC_ICONS[topic] ?? 'compass-outline'} tone="black" />
        <View className="flex-1">
          <Text weight="bold" numberOfLines={1}>
            {topic}
          </Text>
          <Text variant="meta">Starter post from Vouch</Text>
        </View>
      </View>
    );
  }
  const place = group ? `in ${group.name}` : topics.join(', ');
  return (
    <Touchable role="link" className={ROW} onPress={() => openScreen('UserProfile', { id: author.id })}>
      <Avatar person={author} />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {[author.isSample && 'Sample', formatAge(createdAt), place].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}
