import type { SearchResult } from '@vouch/contract/api/search';
import { describeNetworkReviews } from '@vouch/contract/rules/search';
import { countOf } from '@vouch/contract/rules/text';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Avatar } from '@/components/Avatar';
import { Badge, IconDisc, type Tone } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Stars } from '@/components/market/Stars';
import { openPost } from '@/components/posts/open-post';
import { Text } from '@/components/Text';
import { radii } from '@/constants/tokens';
import { useMoney } from '@/hooks/useConfig';
import { mediaUrl } from '@/lib/api/address';

const PICTURE_SIZE = 52;

const KINDS = {
  people: { noun: '', icon: 'person-outline', tone: 'neutral' },
  businesses: { noun: 'Business', icon: 'storefront-outline', tone: 'neutral' },
  products: { noun: 'Product', icon: 'cube-outline', tone: 'mint' },
  services: { noun: 'Service', icon: 'construct-outline', tone: 'info' },
  post: { noun: 'Post', icon: 'chatbox-outline', tone: 'neutral' },
  clip: { noun: 'Clip', icon: 'videocam-outline', tone: 'neutral' },
  ask: { noun: 'Ask', icon: 'megaphone-outline', tone: 'coin' },
  collab: { noun: 'Collaboration', icon: 'sparkles-outline', tone: 'wallet' },
} satisfies Record<string, { noun: string; icon: IconName; tone: Tone }>;

function isAccount({ type }: SearchResult): boolean {
  return type === 'people' || type === 'businesses';
}

function open(result: SearchResult): void {
  const { id, type, postKind } = result;
  if (isAccount(result)) openScreen('UserProfile', { id });
  else if (type !== 'posts') openScreen('Listing', { id });
  else openPost({ id, kind: postKind ?? 'post' });
}

/** The strongest reason that the network gives for a result. */
function badgeOf(result: SearchResult): string | undefined {
  if (result.networkReviewCount > 0) return describeNetworkReviews(result.networkReviewCount);
  if (result.networkLikeCount > 0) return `${countOf(result.networkLikeCount, 'connection')} liked`;
  if (result.ownerHops === 1) return isAccount(result) ? 'You follow them' : 'From someone you follow';
  if (result.ownerHops === 2) return isAccount(result) ? 'In your network' : 'From your network';
  return undefined;
}

export function ResultCard({ result }: { result: SearchResult }): ReactElement {
  const { type, title, owner, about, imageUrl, priceCents, networkReview: review } = result;
  const money = useMoney();
  const { noun, icon, tone } = KINDS[type === 'posts' ? (result.postKind ?? 'post') : type];
  const byline = isAccount(result) ? `@${owner?.handle}` : (owner?.displayName ?? 'Starter post');
  const badge = badgeOf(result);

  return (
    <Card testID="search-result" onPress={() => open(result)}>
      <View className="flex-row gap-3">
        {owner && isAccount(result) ? (
          <Avatar person={owner} size={PICTURE_SIZE} />
        ) : imageUrl ? (
          <Image
            source={mediaUrl(imageUrl)}
            recyclingKey={imageUrl}
            accessibilityLabel=""
            style={{ width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.strip }}
          />
        ) : (
          <IconDisc icon={icon} tone={tone} size={PICTURE_SIZE} />
        )}
        <View className="flex-1 items-start justify-center gap-1">
          <Text
            weight={type === 'posts' ? 'regular' : 'bold'}
            numberOfLines={type === 'posts' ? 3 : 2}
            className="max-w-full"
          >
            {title}
          </Text>
          <Text variant="meta" numberOfLines={2} className="max-w-full">
            {[noun, byline, owner?.isSample && 'Sample', about].filter(Boolean).join(' · ')}
          </Text>
          {priceCents !== undefined && <Text weight="semibold">{money.worth(priceCents)}</Text>}
          {!!badge && <Badge tone="mint" icon="people" label={badge} />}
        </View>
      </View>
      {review && (
        <View className="gap-1 rounded-strip bg-page p-2.5">
          <View className="flex-row items-center gap-2">
            <Avatar person={review.author} size={24} />
            <Text variant="small" weight="semibold" color="heading" numberOfLines={1} className="shrink">
              {review.author.displayName}
            </Text>
            <Stars rating={review.rating} />
          </View>
          {!!review.text && <Text variant="small">{review.text}</Text>}
        </View>
      )}
    </Card>
  );
}
