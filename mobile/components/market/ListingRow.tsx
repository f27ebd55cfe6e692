import type { Listing } from '@vouch/contract/api/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Strip } from '@/components/Card';
import { Text } from '@/components/Text';
import { ListingBadges, ListingPrice } from './ListingFacts';
import { ListingPicture } from './ListingPicture';

interface ListingRowProps {
  listing: Listing;
  /** The second line. The seller unless given. */
  detail?: string;
  onPress: () => void;
}

export function ListingRow({ listing, detail = listing.seller.displayName, onPress }: ListingRowProps): ReactElement {
  return (
    <Strip className="bg-white" onPress={onPress}>
      <ListingPicture url={listing.imageUrls[0]} type={listing.type} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {detail}
        </Text>
        <ListingPrice listing={listing} />
        <ListingBadges listing={listing} />
      </View>
    </Strip>
  );
}
