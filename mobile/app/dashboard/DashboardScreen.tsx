import type { Person } from '@vouch/contract/api/accounts';
import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Figures } from '@/components/dashboard/Figures';
import { LeadCard } from '@/components/dashboard/LeadCard';
import { Referrers } from '@/components/dashboard/Referrers';
import { RewardSheet } from '@/components/dashboard/RewardSheet';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

export function DashboardScreen(): ReactElement {
  const figures = useRead('GET /dashboard');
  const leads = usePaged('GET /dashboard/leads');
  const [rewarded, setRewarded] = useState<Person>();
  return (
    <Screen title="Business dashboard" scroll={false}>
      <Loaded aroundList query={figures}>
        {(dashboard) => (
          <PagedList
            list={leads}
            header={
              <>
                <Figures dashboard={dashboard} />
                {dashboard.referrers.length > 0 && <Referrers ranking={dashboard.referrers} onReward={setRewarded} />}
                <Text role="heading" variant="small" weight="semibold" className="px-1">
                  Leads, newest first
                </Text>
              </>
            }
            renderItem={(lead) => <LeadCard lead={lead} onReward={setRewarded} />}
            skeleton={<RowSkeleton />}
            empty={
              <EmptyState
                icon="git-network-outline"
                title="No leads yet"
                text="A referral that names you or a listing of yours shows here. Offer a commission to get more."
              >
                <Button capsule label="Manage listings" onPress={() => openScreen('ManageListings')} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
      {rewarded && <RewardSheet referrer={rewarded} onClose={() => setRewarded(undefined)} />}
    </Screen>
  );
}
