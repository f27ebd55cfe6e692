import type { SearchType } from '@vouch/contract/rules/search';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';
import { ResultCard } from './ResultCard';

interface ResultsProps {
  q: string;
  type?: SearchType;
  onWiden: () => void;
}

/** The last words' results stay while the next load, and new words start at the top. */
export function Results({ q, type, onWiden }: ResultsProps): ReactElement {
  return (
    <PagedList
      key={q}
      list={usePaged('GET /search', { query: { q, type } }, { keepPrevious: true })}
      skeleton={<RowSkeleton />}
      renderItem={(result) => <ResultCard result={result} />}
      empty={
        <EmptyState
          icon="search-outline"
          title={`No ${type ?? 'results'} for “${q}”`}
          text="Try fewer or shorter words, or ask your network for a referral."
        >
          <Button capsule label="Post an Ask" onPress={() => openScreen('Compose', { kind: 'ask' })} />
          {type && <Button capsule variant="outline" label="Search everything" onPress={onWiden} />}
        </EmptyState>
      }
    />
  );
}
