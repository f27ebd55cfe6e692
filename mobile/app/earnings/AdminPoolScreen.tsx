import { formatCoins } from '@vouch/contract/rules/coins';
import { countOf } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { MoneyButton } from '@/components/Button';
import { FundSheet } from '@/components/earnings/FundSheet';
import { PoolCard } from '@/components/earnings/PoolCard';
import { WeekRow } from '@/components/earnings/WeekRow';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';

export function AdminPoolScreen(): ReactElement {
  const weeks = usePaged('GET /admin/pool');
  const [isFunding, setIsFunding] = useState(false);
  return (
    <Screen title="Creator pool" scroll={false}>
      <PagedList
        list={weeks}
        header={
          weeks.data && (
            <PoolCard pool={weeks.data}>
              <Text variant="small">
                All that is in the pool is split when the week ends. What rounding leaves stays for the next week.
              </Text>
              <MoneyButton label="Fund the pool" onPress={() => setIsFunding(true)} />
            </PoolCard>
          )
        }
        renderItem={({ endsAt, paidCoins, paidCreators, points, poolCoins }) => (
          <WeekRow
            endsAt={endsAt}
            coins={paidCoins}
            facts={[
              countOf(paidCreators, 'creator'),
              countOf(points, 'point'),
              `${formatCoins(poolCoins - paidCoins)} left`,
            ]}
          />
        )}
        empty={<EmptyState icon="calendar-outline" title="No splits yet" text="Each funded week shows here." />}
      />
      {isFunding && <FundSheet onClose={() => setIsFunding(false)} />}
    </Screen>
  );
}
