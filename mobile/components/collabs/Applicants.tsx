import type { Collaboration } from '@vouch/contract/api/collabs';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { RowSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';
import { useShare } from '@/hooks/useShare';
import { ApplicantCard } from './ApplicantCard';
import { CollabBudget, CollabOffer } from './CollabOverview';

/** A collaboration as its business sees it. */
export function Applicants({ collab }: { collab: Collaboration }): ReactElement {
  const share = useShare();
  const applications = usePaged('GET /collabs/:id/applications', { params: { id: collab.id } }, { staleTime: 0 });
  const isOpen = collab.status === 'open';

  return (
    <PagedList
      list={applications}
      header={
        <>
          <CollabOffer isOwn collab={collab} />
          <CollabBudget isOwn collab={collab} />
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
