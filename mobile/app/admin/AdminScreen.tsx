import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { ResumePayouts } from '@/components/admin/PayoutsPaused';
import { Waiting } from '@/components/admin/Waiting';
import { Group, Row } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { useRead } from '@/hooks/useRead';

export function AdminScreen(): ReactElement {
  const overview = useRead('GET /admin/overview');
  const deletions = useRead('GET /admin/deletions', { query: { view: 'overdue' } });
  return (
    <Screen title="Admin" pullToRefresh>
      <Loaded query={overview} skeleton={<RowSkeleton />}>
        {(waiting) => (
          <>
            {!!waiting.payoutsPausedAt && <ResumePayouts pausedAt={waiting.payoutsPausedAt} />}
            <Group title="Money in and out">
              <Row
                icon="cash-outline"
                label="Cashouts"
                detail="Approve or reject"
                right={<Waiting count={waiting.requestedCashouts} />}
                onPress={() => openScreen('AdminCashouts')}
              />
              <Row
                icon="layers-outline"
                label="Payout batches"
                detail="Pay what is approved"
                right={<Waiting count={waiting.cashoutsToBatch + waiting.batchedCashouts} />}
                onPress={() => openScreen('AdminBatches')}
              />
              <Row
                icon="card-outline"
                label="Payments"
                detail="Confirm or reverse top-ups"
                right={<Waiting count={waiting.pendingTransfers + waiting.mismatchedCharges} />}
                onPress={() =>
                  openScreen('AdminPayments', waiting.mismatchedCharges > 0 ? { state: 'mismatched' } : undefined)
                }
              />
              <Row icon="sparkles-outline" label="Creator pool" onPress={() => openScreen('AdminPool')} />
            </Group>
            <Group title="People">
              <Row
                icon="flag-outline"
                label="Reports"
                right={<Waiting count={waiting.openReports} />}
                onPress={() => openScreen('AdminReports')}
              />
              <Row
                icon="bag-outline"
                label="Order problems"
                right={<Waiting count={waiting.disputedOrders} />}
                onPress={() => openScreen('AdminOrders')}
              />
              <Row icon="people-outline" label="Users" onPress={() => openScreen('AdminUsers')} />
              <Row
                icon="trash-outline"
                label="Deletions"
                detail="Receipts, and what is owed"
                right={<Waiting count={deletions.data?.overdueCount ?? 0} />}
                onPress={() => openScreen('AdminDeletions')}
              />
            </Group>
            <Group title="Records">
              <Row icon="book-outline" label="Books" onPress={() => openScreen('AdminBooks')} />
              <Row icon="list-outline" label="Audit log" onPress={() => openScreen('AdminAudit')} />
            </Group>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
