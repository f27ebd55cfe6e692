import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Strip } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface PostExcerptProps {
  post: { text: string; viewCount: number };
  onPress: () => void;
}

export function PostExcerpt({ post, onPress }: PostExcerptProps): ReactElement {
  return (
    <Strip className="bg-white" onPress={onPress}>
      <Icon name="document-text-outline" color="muted" />
      <View className="flex-1">
        <Text numberOfLines={2}>{post.text || 'A post without text'}</Text>
        <Text variant="meta">{countOf(post.viewCount, 'unique view')}</Text>
      </View>
      <Chevron />
    </Strip>
  );
}
