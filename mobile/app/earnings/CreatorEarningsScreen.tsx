import { MAX_RUNNING_COUNT } from '@vouch/contract/rules/earnings';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { PoolCard } from '@/components/earnings/PoolCard';
import { WeekRow } from '@/components/earnings/WeekRow';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Tallies } from '@/components/Tallies';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';

export function CreatorEarningsScreen(): ReactElement {
  const weeks = usePaged('GET /earnings');
  const pool = weeks.data;
  return (
    <Screen title="Creator earnings" scroll={false}>
      <PagedList
        list={weeks}
        header={
          pool && (
            <PoolCard pool={pool}>
              <Text role="heading" variant="heading">
                Your points this week
              </Text>
              <Tallies
                most={MAX_RUNNING_COUNT}
                counts={{ Views: pool.thisWeek.views, Likes: pool.thisWeek.likes, Reactions: pool.thisWeek.reactions }}
              />
              <Text variant="small">
                Each unique view, like and reaction that others give your posts and clips is one point. The pool is
                split among all creators by their points, in whole coins.
              </Text>
            </PoolCard>
          )
        }
        renderItem={({ endsAt, coins, views, likes, reactions }) => (
          <WeekRow
            endsAt={endsAt}
            coins={coins}
            facts={[countOf(views, 'view'), countOf(likes, 'like'), countOf(reactions, 'reaction')]}
          />
        )}
        empty={
          <EmptyState icon="trending-up-outline" title="No earnings yet" text="Each week that pays you shows here.">
            <Button capsule label="Write a post" onPress={() => openScreen('Compose')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
