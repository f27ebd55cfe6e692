import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { MyReferralRow } from '@/components/asks/MyReferralRow';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

const SIDES = [
  { value: 'referrer', label: 'By me' },
  { value: 'referee', label: 'Of me' },
] as const;

export function MyReferralsScreen(): ReactElement {
  const [as, setAs] = useState<'referrer' | 'referee'>('referrer');
  const list = usePaged('GET /me/referrals', { query: { as } });
  return (
    <Screen title="My referrals" scroll={false}>
      <PagedList
        list={list}
        header={<Capsules label="Referrals" options={SIDES} value={as} onChange={setAs} />}
        renderItem={(referral) => <MyReferralRow referral={referral} />}
        empty={
          as === 'referrer' ? (
            <EmptyState
              icon="people-outline"
              title="No referrals yet"
              text="Refer someone you trust to an Ask. If they are chosen, the reward is yours."
            >
              <Button capsule label="See open Asks" onPress={() => openScreen('OpenAsks')} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="hand-left-outline"
              title="Nobody has referred you yet"
              text="When someone does, you can answer here."
            />
          )
        }
      />
    </Screen>
  );
}
