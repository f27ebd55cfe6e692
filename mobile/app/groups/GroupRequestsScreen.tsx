import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { EmptyState } from '@/components/EmptyState';
import { JoinRequest } from '@/components/groups/JoinRequest';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

export function GroupRequestsScreen({ route: { params } }: ScreenProps<'GroupRequests'>): ReactElement {
  const group = useRead('GET /groups/:id', { params }).data;
  return (
    <Screen title="Requests to join" scroll={false}>
      <PagedList
        list={usePaged('GET /groups/:id/requests', { params })}
        header={
          group && (
            <Text variant="small" className="px-1">
              People whom you approve can read every post in {group.name}.
            </Text>
          )
        }
        skeleton={<RowSkeleton />}
        renderItem={(request) => <JoinRequest key={request.id} request={request} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nobody is waiting"
            text="New requests show here and in Activity."
          />
        }
      />
    </Screen>
  );
}
