import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group, Row } from '@/components/Group';
import { OwnListingCard } from '@/components/market/OwnListingCard';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

export function ManageListingsScreen(): ReactElement {
  const listings = usePaged('GET /me/listings');
  return (
    <Screen
      title="Manage listings"
      scroll={false}
      footer={<Button icon="add" label="New listing" onPress={() => openScreen('EditListing')} />}
    >
      <PagedList
        list={listings}
        header={
          <Group>
            <Row icon="receipt-outline" label="Sales" onPress={() => openScreen('Orders', { side: 'sales' })} />
            <Row icon="pricetag-outline" label="Coupons" onPress={() => openScreen('Coupons')} />
          </Group>
        }
        renderItem={(listing) => <OwnListingCard key={listing.id} listing={listing} />}
        empty={
          <EmptyState
            icon="storefront-outline"
            title="You have no listings"
            text="List a product or a service. You are paid in coins, which you can cash out."
          />
        }
      />
    </Screen>
  );
}
