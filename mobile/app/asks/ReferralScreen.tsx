import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { AskListCard } from '@/components/asks/AskListCard';
import { ReferralCard } from '@/components/asks/ReferralCard';
import { ReferralTimeline } from '@/components/asks/ReferralTimeline';
import { Section } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { CardSkeleton } from '@/components/Skeleton';
import { useRead } from '@/hooks/useRead';

export function ReferralScreen({ route: { params } }: ScreenProps<'Referral'>): ReactElement {
  const query = useRead('GET /referrals/:id', { params });
  return (
    <Screen pullToRefresh title="Referral">
      <Loaded query={query} skeleton={<CardSkeleton count={2} />}>
        {(referral) => (
          <>
            {/* Someone who is referred reads the need before they are asked to answer it. */}
            {referral.role === 'referee' && <AskListCard ask={referral.ask} offersRefer={false} />}
            <ReferralCard referral={referral} ask={referral.ask} />
            {referral.role !== 'referee' && (
              <Section title="The Ask">
                <AskListCard ask={referral.ask} offersRefer={false} />
              </Section>
            )}
            <ReferralTimeline referral={referral} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
