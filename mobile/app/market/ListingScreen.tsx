import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen, type ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { isGone, Loaded } from '@/components/Loaded';
import { ListingDetails } from '@/components/market/ListingDetails';
import { bestPriceCents } from '@/components/market/ListingFacts';
import { Reviews } from '@/components/market/Reviews';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { useMoney } from '@/hooks/useConfig';
import { useMenu } from '@/hooks/useMenu';
import { useRead } from '@/hooks/useRead';
import { useReport } from '@/hooks/useReport';
import { useShare } from '@/hooks/useShare';
import { useMe } from '@/stores/session';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const { id, ...attribution } = route.params;
  const query = useRead('GET /listings/:id', { params: { id } });
  const listing = isGone(query.error) ? undefined : query.data;
  const isMine = useMe().id === listing?.sellerId;
  const money = useMoney();
  const share = useShare();
  const report = useReport();
  const openMenu = useMenu();

  const showMenu = (): void =>
    openMenu([
      isMine
        ? { label: 'Add a coupon', icon: 'pricetag-outline', onPress: () => openScreen('Coupons', { listingId: id }) }
        : { label: 'Report listing', icon: 'flag-outline', isDestructive: true, onPress: () => report('listing', id) },
    ]);
  const footer = listing && (
    <View className="flex-row gap-2">
      {listing.status === 'active' && (
        <Button variant="outline" icon="share-social-outline" label="Share" onPress={() => share('listing', id)} />
      )}
      {isMine ? (
        <Button className="flex-1" label="Edit" onPress={() => openScreen('EditListing', { id })} />
      ) : (
        <Button
          className="flex-1"
          label={listing.stock === 0 ? 'Sold out' : `Buy for ${money.worth(bestPriceCents(listing))}`}
          disabled={listing.stock === 0}
          onPress={() => openScreen('Checkout', { listingId: id, ...attribution })}
        />
      )}
    </View>
  );

  return (
    <Screen
      pullToRefresh
      title="Listing"
      action={listing && <IconButton icon="ellipsis-horizontal" label="More" onPress={showMenu} />}
      footer={footer}
    >
      <Loaded query={query} skeleton={<DetailSkeleton hasPicture />}>
        {(loaded) => (
          <>
            <ListingDetails listing={loaded} />
            <Reviews targetType="listing" targetId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
