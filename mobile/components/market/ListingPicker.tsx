import type { Listing } from '@vouch/contract/api/listings';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { SearchBox } from '@/components/SearchBox';
import { RowSkeleton } from '@/components/Skeleton';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { useMe } from '@/stores/session';
import { ListingRow } from './ListingRow';

function describeTerms({ seller, commissionPercent }: Listing): string {
  return commissionPercent > 0 ? `${seller.displayName} · ${commissionPercent}% commission` : seller.displayName;
}

/** Finds somebody else's listing, inside a sheet. */
export function ListingPicker({ onPick }: { onPick: (listing: Listing) => void }): ReactElement {
  const me = useMe();
  const [typed, setTyped] = useState('');
  const found = useRead('GET /listings', { query: { q: useDebounced(typed) } }, { keepPrevious: true });
  return (
    <>
      <SearchBox label="Search listings" value={typed} onChangeText={setTyped} />
      <Loaded query={found} skeleton={<RowSkeleton count={3} />}>
        {({ items }) => {
          const others = items.filter(({ sellerId }) => sellerId !== me.id);
          if (others.length === 0)
            return <EmptyState icon="storefront-outline" title="No listing found" text="Try a word from its title." />;
          return others.map((listing) => (
            <ListingRow
              key={listing.id}
              listing={listing}
              detail={describeTerms(listing)}
              onPress={() => onPick(listing)}
            />
          ));
        }}
      </Loaded>
    </>
  );
}
