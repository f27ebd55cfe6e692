import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { CardSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';
import { ReviewCard } from './ReviewCard';
import { type Reviewed, ReviewSheet } from './ReviewSheet';
import { AverageRating } from './Stars';

/** The reviews of a listing, user or business, with Write a review. It goes inside whatever scrolls. */
export function Reviews({ targetType, targetId }: Reviewed): ReactElement {
  const target = { targetType, targetId };
  const reviews = usePaged('GET /reviews', { query: target });
  const [isWriting, setIsWriting] = useState(false);
  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2 pl-1">
        <View>
          <Text role="heading" variant="heading" weight="bold">
            Reviews
          </Text>
          {reviews.data && <AverageRating summary={reviews.data} />}
        </View>
        {reviews.data?.canReview && (
          <Button
            capsule
            variant="outline"
            icon="create-outline"
            label="Write a review"
            onPress={() => setIsWriting(true)}
          />
        )}
      </View>
      <Loaded query={reviews} skeleton={<CardSkeleton count={1} />}>
        {() =>
          reviews.items.length === 0 ? (
            <EmptyState
              icon="star-outline"
              title="No reviews yet"
              text="Reviews from people in your network come first."
            />
          ) : (
            reviews.items.map((review) => <ReviewCard key={review.id} review={review} />)
          )
        }
      </Loaded>
      {reviews.hasMore && (
        <Button variant="outline" label="More reviews" isBusy={reviews.isFetching} onPress={reviews.loadMore} />
      )}
      {isWriting && <ReviewSheet target={target} onClose={() => setIsWriting(false)} />}
    </View>
  );
}
