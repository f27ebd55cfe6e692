import type { Ask } from '@vouch/contract/api/asks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { PhotoStack } from '@/components/posts/Photos';
import { PostActions } from '@/components/posts/PostActions';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { useShare } from '@/hooks/useShare';
import { formatAge } from '@/lib/dates';
import { AskComments } from './AskComments';
import { PayRecord } from './PayRecord';
import { RewardPanel } from './RewardPanel';

/** A longer text, such as a job's description, is too heavy in a heading's weight. */
const HEADLINE_CHARACTERS = 200;

/** Who asks for what, and what is in escrow for it. */
export function AskOverview({ ask }: { ask: Ask }): ReactElement {
  const { id, author, budget } = ask;
  const money = useMoney();
  const share = useShare();
  const post = useRead('GET /posts/:id', { params: { id } }).data;
  return (
    <Card flush>
      <View className="gap-3 p-3">
        <PersonRow
          person={author}
          detail={`@${author.handle} · ${formatAge(ask.createdAt)}`}
          onPress={() => openScreen('UserProfile', { id: author.id })}
        />
        <Text selectable variant={ask.text.length <= HEADLINE_CHARACTERS ? 'heading' : 'body'}>
          {ask.text}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {ask.isJob && <Badge label="Job" icon="briefcase-outline" tone="info" />}
          <Badge label={ask.category} />
          {!!ask.area && <Badge label={ask.area} icon="location-outline" />}
          {budget !== null && <Badge label={`Budget ${money.worth(Math.round(budget * 100))}`} />}
        </View>
      </View>
      {!!post?.media.length && (
        <View className="pb-3">
          <PhotoStack photos={post.media} />
        </View>
      )}
      <View className="gap-2.5 px-3">
        <RewardPanel ask={ask} />
        <PayRecord record={ask.payRecord} />
      </View>
      <View className="min-h-12 py-0.5">
        {post && (
          <PostActions
            post={post}
            onComment={() => openScreen('PostDetail', { id })}
            onShare={() => share('ask', id)}
          />
        )}
      </View>
      {post && <AskComments post={post} isDeciding={ask.actions.includes('close')} />}
    </Card>
  );
}
