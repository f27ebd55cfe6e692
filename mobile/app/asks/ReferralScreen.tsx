import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { AskListCard } from '@/components/asks/AskListCard';
import { ReferralCard } from '@/components/asks/ReferralCard';
import { ReferralTimeline } from '@/components/asks/ReferralTimeline';
import { Section } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';

export function ReferralScreen({ route: { params } }: ScreenProps<'Referral'>): ReactElement {
  const query = useRead('GET /referrals/:id', { params });
  return (
    <Screen pullToRefresh title="Referral">
      <Loaded query={query}>
        {(referral) => (
          <>
            <ReferralCard referral={referral} ask={referral.ask} />
            <Section title="The Ask">
              <AskListCard ask={referral.ask} />
            </Section>
            <ReferralTimeline referral={referral} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
