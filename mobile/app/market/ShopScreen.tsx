import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { EmptyState } from '@/components/EmptyState';
import { GradientHeader } from '@/components/Header';
import { ListingGrid } from '@/components/market/ListingGrid';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

export function ShopScreen({ route }: ScreenProps<'Shop'>): ReactElement {
  const { sellerId, ...attribution } = route.params;
  const listings = usePaged('GET /listings', { query: { sellerId } });
  return (
    <Screen
      header={<GradientHeader tint="product" title={listings.items[0]?.seller.displayName ?? 'Shop'} />}
      scroll={false}
    >
      <ListingGrid
        list={listings}
        attribution={attribution}
        empty={
          <EmptyState icon="storefront-outline" title="Nothing on sale" text="This seller has no listings just now." />
        }
      />
    </Screen>
  );
}
