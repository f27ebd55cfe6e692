import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { NotLoaded } from '@/components/Loaded';
import { ListingForm } from '@/components/market/ListingForm';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { useRead } from '@/hooks/useRead';

export function EditListingScreen({ route }: ScreenProps<'EditListing'>): ReactElement {
  const id = route.params?.id ?? '';
  const listing = useRead('GET /listings/:id', { params: { id } }, { enabled: id !== '' });
  if (id === '' || listing.data) return <ListingForm listing={listing.data} />;
  return (
    <Screen title="Edit listing">
      <NotLoaded query={listing} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
