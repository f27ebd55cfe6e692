import type { Ask } from '@vouch/contract/api/asks';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { ASK_SHEETS, AskBar, type AskSheetName } from '@/components/asks/AskBar';
import { AskMenuButton } from '@/components/asks/AskMenuButton';
import { AskOverview } from '@/components/asks/AskOverview';
import { AskReferrals } from '@/components/asks/AskReferrals';
import { AskTimeline } from '@/components/asks/AskTimeline';
import { ReferralCard } from '@/components/asks/ReferralCard';
import { isGone, Loaded } from '@/components/Loaded';
import { MatchingListings } from '@/components/market/MatchingListings';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { CardSkeleton } from '@/components/Skeleton';
import { useRead } from '@/hooks/useRead';
import { useMe } from '@/stores/session';

/** Says why an open Ask has no Refer button. */
function ReferralsBarred({ ask }: { ask: Ask }): ReactElement | null {
  if (useMe().id === ask.ownerId || ask.status !== 'open') return null;
  if (ask.author.status === 'frozen') return <Notice text="This Ask is not taking referrals at the moment." />;
  if (ask.referrals.length < ASK_LIMITS.referralsPerAsk) return null;
  return <Notice text={`You have made the ${ASK_LIMITS.referralsPerAsk} referrals that one Ask allows.`} />;
}

export function AskDetailScreen({ route: { params } }: ScreenProps<'AskDetail'>): ReactElement {
  const { id } = params;
  const query = useRead('GET /asks/:id', { params: { id } });
  const shown = isGone(query.error) ? undefined : query.data;
  const isOwner = useMe().id === shown?.ownerId;
  // Kept here and not in the bar, so that a sheet and what is typed in it outlast an Ask that ends meanwhile.
  const [sheet, setSheet] = useState<AskSheetName>();
  const OpenSheet = sheet && ASK_SHEETS[sheet];
  return (
    <Screen
      pullToRefresh
      title={isOwner ? 'Your Ask' : 'Ask'}
      action={shown && <AskMenuButton ask={shown} />}
      footer={shown && shown.actions.length > 0 && <AskBar ask={shown} onOpen={setSheet} />}
    >
      <Loaded query={query} skeleton={<CardSkeleton count={2} />}>
        {(ask) => (
          <>
            <AskOverview ask={ask} />
            {ask.referralOfMe && <ReferralCard referral={ask.referralOfMe} ask={ask} />}
            <ReferralsBarred ask={ask} />
            <AskReferrals ask={ask} />
            {isOwner && ask.status === 'open' && <MatchingListings askId={id} />}
            <AskTimeline ask={ask} />
          </>
        )}
      </Loaded>
      {OpenSheet && query.data && <OpenSheet ask={query.data} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
