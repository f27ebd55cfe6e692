import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { UNPAID_ASK_REASON } from '@vouch/contract/rules/moderation';
import type { ReactElement } from 'react';
import { openTab } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ReferralOffer } from '@/components/market/ReferralOffer';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { useReport } from '@/hooks/useReport';
import { useWrite } from '@/hooks/useWrite';
import { serverNow } from '@/lib/clock';
import { shareLink } from '@/lib/share-link';
import { confirm } from '@/stores/dialog';
import { RefereeRow } from './RefereeRow';
import { describeOutcome, refereeNameOf } from './referral-words';

/** A referral as the person who made it sees it. */
export function MadeReferralCard({ referral, ask }: { referral: Referral; ask: AskSummary }): ReactElement {
  const { id, note, contactLabel, inviteUrl, status } = referral;
  const name = refereeNameOf(referral);
  const { currency } = useConfig();
  const report = useReport();
  const withdraw = useWrite('POST /referrals/:id/withdraw');
  const isLive = !referral.settledAt && statusAt(ask, serverNow()) === 'open';
  const wentUnpaid = !!referral.acceptedAt && ask.rewardCoins > 0 && ask.status !== 'open' && !ask.closedReferralId;

  function shareInvite(): void {
    if (inviteUrl) void shareLink(`Hi ${name}, I recommended you. See what for, and answer here:`, inviteUrl);
  }

  async function askToWithdraw(): Promise<void> {
    const message = 'It still counts among the referrals that you made, and you cannot refer them to this Ask again.';
    if (
      await confirm({ title: `Withdraw ${name}?`, message, confirmLabel: 'Withdraw referral', isDestructive: true })
    ) {
      await withdraw.run({ params: { id } });
    }
  }

  return (
    <Card testID="referral">
      <RefereeRow referral={referral} ask={ask} />
      <Text weight="semibold" color={status === 'converted' ? 'success' : 'heading'}>
        {describeOutcome(referral, ask, currency)}
      </Text>
      {!!note && (
        <Text selectable color="muted">
          “{note}”
        </Text>
      )}
      {!!contactLabel && (
        <Text selectable variant="small">
          {contactLabel}
        </Text>
      )}
      {status === 'converted' && ask.rewardCoins > 0 && (
        <Button capsule icon="wallet-outline" label="See your wallet" onPress={() => openTab('Wallet')} />
      )}
      {!!inviteUrl &&
        (isLive && !referral.answer ? (
          <Notice
            icon="paper-plane-outline"
            title="Let them know"
            text="We send them nothing. With your link they can answer, or remove their details, without an account."
          >
            <Button capsule icon="share-outline" label="Share invite link" onPress={shareInvite} />
          </Notice>
        ) : (
          <Button capsule variant="outline" icon="share-outline" label="Share invite link" onPress={shareInvite} />
        ))}
      <ReferralOffer askId={ask.id} referralId={id} role="referrer" canChange={isLive} />
      {referral.actions.includes('withdraw') && (
        <Button
          capsule
          variant="grey"
          label="Withdraw"
          aria-label={`Withdraw ${name}`}
          isBusy={withdraw.isBusy}
          onPress={askToWithdraw}
        />
      )}
      {wentUnpaid && (
        <Button
          capsule
          variant="grey"
          icon="flag-outline"
          label="Report as unpaid"
          onPress={() => report('ask', ask.id, [UNPAID_ASK_REASON])}
        />
      )}
    </Card>
  );
}
