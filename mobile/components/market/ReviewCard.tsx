import type { Review } from '@vouch/contract/api/reviews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { useMenu } from '@/hooks/useMenu';
import { useReport } from '@/hooks/useReport';
import { useWrite } from '@/hooks/useWrite';
import { formatAge } from '@/lib/dates';
import { confirm } from '@/stores/dialog';
import { useMe } from '@/stores/session';
import { Stars } from './Stars';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { id, author, hops } = review;
  const isMine = useMe().id === author.id;
  const openMenu = useMenu();
  const report = useReport();
  const remove = useWrite('DELETE /reviews/:id');

  async function askToDelete(): Promise<void> {
    if (await confirm({ title: 'Delete your review?', confirmLabel: 'Delete review', isDestructive: true }))
      await remove.run({ params: { id } });
  }
  const showMenu = (): void =>
    openMenu([
      isMine
        ? { label: 'Delete review', icon: 'trash-outline', isDestructive: true, onPress: askToDelete }
        : { label: 'Report review', icon: 'flag-outline', isDestructive: true, onPress: () => report('review', id) },
    ]);

  return (
    <Card testID="review">
      <PersonRow
        person={author}
        detail={formatAge(review.createdAt)}
        onPress={() => openScreen('UserProfile', { id: author.id })}
        right={
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            label={`More about ${author.displayName}’s review`}
            onPress={showMenu}
          />
        }
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <Stars rating={review.rating} />
        {hops !== null && <Badge tone="mint" label={hops === 1 ? 'You follow them' : 'In your network'} />}
        {review.hasBought && <Badge label="Bought this" />}
      </View>
      {!!review.text && <Text>{review.text}</Text>}
    </Card>
  );
}
