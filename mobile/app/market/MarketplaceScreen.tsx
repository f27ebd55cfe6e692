import type { ListingType } from '@vouch/contract/rules/market';
import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import type { Choice } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { GradientHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ListingGrid } from '@/components/market/ListingGrid';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { usePaged } from '@/hooks/usePaged';

const FILTERS: Choice<ListingType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'product', label: 'Products' },
  { value: 'service', label: 'Services' },
];

export function MarketplaceScreen(): ReactElement {
  const [type, setType] = useState<ListingType>();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed).trim();
  const listings = usePaged('GET /listings', { query: { type, q } }, { keepPrevious: true });

  const header = (
    <GradientHeader
      tint={type ?? 'product'}
      title="Marketplace"
      action={
        <>
          <IconButton icon="receipt-outline" label="Orders" onPress={() => openScreen('Orders')} />
          <Button capsule icon="add" label="Sell" className="ml-1 mr-2" onPress={() => openScreen('ManageListings')} />
        </>
      }
    >
      <SearchBox label="Search the marketplace" value={typed} onChangeText={setTyped} />
      <Capsules label="Show" options={FILTERS} value={type} onChange={setType} />
    </GradientHeader>
  );
  const empty = q ? (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      text="Try another word, or post an Ask and let people refer someone."
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={`No ${type ?? 'listing'}s yet`}
      text="Anyone can sell a product or a service here."
    >
      <Button capsule label="New listing" onPress={() => openScreen('EditListing')} />
    </EmptyState>
  );

  return (
    <Screen header={header} scroll={false}>
      <ListingGrid list={listings} empty={empty} />
    </Screen>
  );
}
