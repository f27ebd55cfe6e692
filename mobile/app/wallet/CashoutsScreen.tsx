import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { IconDisc } from '@/components/Badge';
import { MoneyButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { statusOf } from '@/components/wallet/cashout-progress';
import { ReceiptRow } from '@/components/wallet/ReceiptRow';
import { usePaged } from '@/hooks/usePaged';
import { formatDate } from '@/lib/dates';

export function CashoutsScreen(): ReactElement {
  return (
    <Screen title="Cashouts" scroll={false}>
      <PagedList
        list={usePaged('GET /cashouts')}
        renderItem={(cashout) => (
          <ReceiptRow
            left={<IconDisc icon="cash-outline" tone={statusOf(cashout).tone} />}
            title={statusOf(cashout).label}
            detail={`${formatDate(cashout.createdAt)} · ${cashout.bankAccountRef}`}
            coins={cashout.coins}
            isVoid={cashout.state === 'rejected'}
            onPress={() => openScreen('Cashout', { id: cashout.id })}
          />
        )}
        skeleton={<RowSkeleton />}
        empty={
          <EmptyState icon="cash-outline" title="No cashouts yet" text="Turn coins into money in your bank account.">
            <MoneyButton capsule label="Cash out" onPress={() => openScreen('CashOut')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
