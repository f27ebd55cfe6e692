import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { NotLoaded } from '@/components/Loaded';
import { CheckoutForm } from '@/components/market/CheckoutForm';
import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactElement {
  const { listingId, ...attribution } = route.params;
  const listing = useRead('GET /listings/:id', { params: { id: listingId } });
  const wallet = useRead('GET /wallet');
  if (listing.data && wallet.data)
    return <CheckoutForm listing={listing.data} availableCoins={wallet.data.available} attribution={attribution} />;
  return (
    <Screen title="Checkout">
      <NotLoaded query={listing.data ? wallet : listing} />
    </Screen>
  );
}
