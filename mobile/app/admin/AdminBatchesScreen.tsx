import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { BatchCard } from '@/components/admin/BatchCard';
import { MakeBatch } from '@/components/admin/MakeBatch';
import { PausedNotice } from '@/components/admin/PayoutsPaused';
import { useBatchActions } from '@/components/admin/useBatchActions';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

export function AdminBatchesScreen(): ReactElement {
  const batches = usePaged('GET /admin/payout-batches');
  const overview = useRead('GET /admin/overview').data;
  const actions = useBatchActions();
  return (
    <Screen title="Payout batches" scroll={false}>
      <PagedList
        list={batches}
        header={
          overview?.payoutsPausedAt ? (
            <PausedNotice />
          ) : (
            !!overview?.cashoutsToBatch && <MakeBatch count={overview.cashoutsToBatch} />
          )
        }
        renderItem={(batch) => <BatchCard batch={batch} actions={actions} />}
        empty={
          <EmptyState
            icon="layers-outline"
            title="No batches yet"
            text="Approve cashouts, make a batch, pay its CSV at your bank and mark it paid."
          >
            <Button capsule variant="grey" label="Open the queue" onPress={() => openScreen('AdminCashouts')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
