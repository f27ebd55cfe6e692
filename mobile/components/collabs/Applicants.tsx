import type { Collaboration } from '@vouch/contract/api/collabs';
import type { ReactElement } from 'react';
import { Button, MoneyButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { RowSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { usePaged } from '@/hooks/usePaged';
import { useShare } from '@/hooks/useShare';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { ApplicantCard } from './ApplicantCard';
import { CollabBudget, CollabOffer } from './CollabOverview';

/** A collaboration as its business sees it. */
export function Applicants({ collab }: { collab: Collaboration }): ReactElement {
  const money = useMoney();
  const share = useShare();
  const params = { id: collab.id };
  const applications = usePaged('GET /collabs/:id/applications', { params }, { staleTime: 0 });
  const close = useWrite('POST /collabs/:id/close');
  const isOpen = collab.status === 'open';

  async function askToClose(): Promise<void> {
    const isSure = await confirm({
      title: 'Close to new creators?',
      message: `The free budget, ${money.withWorth(collab.freeCoins)}, comes back now. Creators whom you accepted go on until the end date.`,
      confirmLabel: 'Close collaboration',
      isDestructive: true,
    });
    if (isSure) await close.run({ params });
  }

  return (
    <PagedList
      list={applications}
      header={
        <>
          <CollabOffer collab={collab} />
          <CollabBudget isOwn collab={collab} />
          {isOpen && <MoneyButton variant="outline" label="Close early" isBusy={close.isBusy} onPress={askToClose} />}
          <Text role="heading" variant="heading" className="px-1">
            Applicants
          </Text>
        </>
      }
      renderItem={(application) => <ApplicantCard key={application.id} collab={collab} application={application} />}
      skeleton={<RowSkeleton />}
      empty={
        <EmptyState icon="people-outline" title={isOpen ? 'No applicants yet' : 'Nobody applied'}>
          {isOpen && <Button capsule label="Share it with creators" onPress={() => share('collab', collab.id)} />}
        </EmptyState>
      }
    />
  );
}
