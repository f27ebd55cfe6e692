import type { Listing } from '@vouch/contract/api/listings';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Attribution } from '@/app/market/routes';
import { openScreen } from '@/app/navigation/navigate';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Bone, Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { textScales } from '@/constants/tokens';
import type { Paged } from '@/hooks/usePaged';
import { CouponBadge, ListingBadges, ListingPrice } from './ListingFacts';
import { ListingPicture } from './ListingPicture';
import { AverageRating } from './Stars';

function ListingTile({ listing, attribution }: { listing: Listing; attribution?: Attribution }): ReactElement {
  return (
    <Card flush className="grow" onPress={() => openScreen('Listing', { id: listing.id, ...attribution })}>
      <ListingPicture url={listing.imageUrls[0]} type={listing.type} className="aspect-[5/4] w-full" />
      <View className="gap-1 p-2.5">
        <Text weight="semibold" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {listing.seller.displayName}
        </Text>
        <ListingPrice listing={listing} />
        <AverageRating summary={listing} />
        <ListingBadges withoutCoupon listing={listing} />
      </View>
      {listing.coupon && (
        <View className="absolute left-2 top-2">
          <CouponBadge coupon={listing.coupon} />
        </View>
      )}
    </Card>
  );
}

function GridSkeleton(): ReactElement {
  const tile = (
    <View className="flex-1 gap-2 rounded-card bg-white p-2.5">
      <Bone className="aspect-[5/4] w-full" />
      <Bone className="h-3.5 w-full" />
      <Bone className="h-3.5 w-1/2" />
    </View>
  );
  const row = (
    <View className="flex-row gap-2 px-1">
      {tile}
      {tile}
    </View>
  );
  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}

interface ListingGridProps {
  list: Paged<Listing>;
  attribution?: Attribution;
  empty: ReactNode;
}

export function ListingGrid({ attribution, ...list }: ListingGridProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > textScales.limited;
  return (
    <PagedList
      {...list}
      numColumns={hasLargeText ? 1 : 2}
      skeleton={<GridSkeleton />}
      renderItem={(listing) => <ListingTile listing={listing} attribution={attribution} />}
    />
  );
}
