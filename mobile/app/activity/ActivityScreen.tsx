import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { useMarkRead } from '@/components/activity/useMarkRead';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';

export function ActivityScreen(): ReactElement {
  const activity = usePaged('GET /me/activity', {}, { staleTime: 0 });
  const isNew = useMarkRead(activity);
  return (
    <Screen title="Activity" scroll={false}>
      <PagedList
        list={activity}
        skeleton={<RowSkeleton />}
        renderItem={(item) => <ActivityRow item={item} isNew={isNew(item)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            text="Referrals, rewards, cashouts and replies show up here."
          >
            <Button capsule label="See open Asks" onPress={() => openScreen('OpenAsks')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
