import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { ShortlistItem } from '@/components/asks/ShortlistItem';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { CardSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'live', label: 'In the running' },
  { value: 'accepted', label: 'Accepted' },
] as const;

export function ShortlistScreen({ route: { params } }: ScreenProps<'Shortlist'>): ReactElement {
  const [only, setOnly] = useState<'live' | 'accepted'>();
  const query = useRead('GET /asks/:id', { params });
  const list = usePaged('GET /asks/:id/referrals', { params, query: { only } });
  return (
    <Screen title="Shortlist" scroll={false}>
      <Loaded query={query} aroundList skeleton={<CardSkeleton />}>
        {(ask) => (
          <PagedList
            list={list}
            header={<ChoiceChips scroll label="Show" options={FILTERS} value={only} onChange={setOnly} />}
            renderItem={(referral) => <ShortlistItem referral={referral} ask={ask} among={list.items} />}
            empty={
              <EmptyState
                icon="people-outline"
                title="No referrals here"
                text={only ? 'Choose All to see every referral.' : 'They show here as they arrive.'}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
