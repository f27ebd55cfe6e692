import type { ReviewSummary } from '@vouch/contract/api/reviews';
import { COUNTED_REVIEWS, MAX_RATING } from '@vouch/contract/rules/market';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function Star({ isLit, size }: { isLit: boolean; size: number }): ReactElement {
  return <Icon name={isLit ? 'star' : 'star-outline'} size={size} color={isLit ? 'coin' : 'faint'} />;
}

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${rating} of ${MAX_RATING} stars`} className="flex-row gap-0.5">
      {RATINGS.map((star) => (
        <Star key={star} isLit={star <= rating} size={15} />
      ))}
    </View>
  );
}

export function RatingPicker({
  rating,
  onChange,
}: {
  rating: number;
  onChange: (rating: number) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row justify-center">
      {RATINGS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === rating}
          aria-label={countOf(star, 'star')}
          onPress={() => onChange(star)}
          className="h-12 w-12 items-center justify-center"
        >
          <Star isLit={star <= rating} size={32} />
        </Touchable>
      ))}
    </View>
  );
}

export function AverageRating({
  summary: { averageRating, reviewCount },
}: {
  summary: ReviewSummary;
}): ReactElement | null {
  if (averageRating === null) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Star isLit size={14} />
      <Text variant="meta" className="shrink">
        {averageRating.toFixed(1)} ·{' '}
        {reviewCount < COUNTED_REVIEWS ? countOf(reviewCount, 'review') : `${COUNTED_REVIEWS}+ reviews`}
      </Text>
    </View>
  );
}
