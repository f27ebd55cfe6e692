import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { AccountActions } from '@/components/admin/AccountActions';
import { AccountFacts } from '@/components/admin/AccountFacts';
import { LedgerRow } from '@/components/admin/LedgerRow';
import { MissingPayout } from '@/components/admin/MissingPayout';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

export function AdminUserScreen({ route }: ScreenProps<'AdminUser'>): ReactElement {
  const params = { id: route.params.id };
  const account = useRead('GET /admin/users/:id', { params });
  const ledger = usePaged('GET /admin/users/:id/wallet', { params });
  const wallet = ledger.data;
  return (
    <Screen title="Account" scroll={false}>
      <PagedList
        list={ledger}
        gap={4}
        header={
          wallet && (
            <Loaded query={account}>
              {(loaded) => (
                <>
                  <AccountFacts account={loaded} wallet={wallet} />
                  <MissingPayout userId={loaded.id} />
                  <AccountActions account={loaded} />
                </>
              )}
            </Loaded>
          )
        }
        renderItem={(txn) => <LedgerRow txn={txn} />}
        empty={
          <EmptyState icon="receipt-outline" title="No transactions" text="No coins have reached this wallet yet." />
        }
      />
    </Screen>
  );
}
