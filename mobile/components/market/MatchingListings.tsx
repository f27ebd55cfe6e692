import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Section } from '@/components/Group';
import { useRead } from '@/hooks/useRead';
import { ListingRow } from './ListingRow';

/** For an Ask's owner. These are only suggestions, so it shows nothing while there are none to show. */
export function MatchingListings({ askId }: { askId: string }): ReactElement | null {
  const matches = useRead('GET /asks/:id/matches', { params: { id: askId } }).data?.items;
  if (!matches?.length) return null;
  return (
    <Section title="From the marketplace" note="Matched to the words of your Ask. Nobody was paid to be here.">
      {matches.map((listing) => (
        <ListingRow key={listing.id} listing={listing} onPress={() => openScreen('Listing', { id: listing.id })} />
      ))}
    </Section>
  );
}
