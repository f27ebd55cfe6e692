import type { Ask } from '@vouch/contract/api/asks';
import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { MoneyButton } from '@/components/Button';
import { Problem } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useConfirmedWrite } from '@/components/wallet/useConfirmedWrite';
import { useMoney } from '@/hooks/useConfig';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { explainUnpaidEnd } from './ask-words';
import { refereeNameOf } from './referral-words';

function awardLabelOf({ isJob, rewardCoins }: Ask): string {
  if (isJob) return rewardCoins > 0 ? 'Mark hired and pay' : 'Mark hired';
  return rewardCoins > 0 ? 'Close and pay' : 'Choose and close';
}

export function CloseBar({ ask, winner }: { ask: Ask; winner: Referral | undefined }): ReactElement {
  const money = useMoney();
  const params = { id: ask.id };
  const hasReward = ask.rewardCoins > 0;
  const close = useConfirmedWrite('POST /asks/:id/close', {
    inline: true,
    onSuccess({ closedReferralId }) {
      toast(hasReward ? `Closed. The reward was ${closedReferralId ? 'paid' : 'returned to you'}.` : 'Closed');
      goBack();
    },
  });

  async function award(referral: Referral): Promise<void> {
    const payment = hasReward
      ? `${referral.referrer.displayName} gets ${money.withWorth(ask.rewardCoins)} at once. `
      : '';
    const question = {
      title: `${ask.isJob ? 'Did you hire' : 'Choose'} ${refereeNameOf(referral)}?`,
      message: `${payment}The Ask closes, and this cannot be undone.`,
      confirmLabel: hasReward ? `Pay ${money.coins(ask.rewardCoins)}` : 'Close Ask',
    };
    if (await confirm(question))
      await close.run({ params, body: { referralId: referral.id, hired: ask.isJob || undefined } });
  }

  async function closeUnpaid(): Promise<void> {
    const question = {
      title: 'Close with nobody chosen?',
      message: explainUnpaidEnd(ask),
      confirmLabel: hasReward ? 'Close unpaid' : 'Close Ask',
      isDestructive: true,
    };
    if (await confirm(question)) await close.run({ params, body: {} });
  }

  return (
    <>
      <Problem error={close.error} onRetry={close.retry} />
      {winner && hasReward && (
        <Text variant="small" weight="semibold" color="coin" numberOfLines={2} className="text-center">
          {money.withWorth(ask.rewardCoins)} to {winner.referrer.displayName}
        </Text>
      )}
      {winner && <MoneyButton label={awardLabelOf(ask)} isBusy={close.isBusy} onPress={() => award(winner)} />}
      <MoneyButton
        variant={winner ? 'grey' : 'black'}
        label="Close without choosing"
        disabled={close.isBusy}
        onPress={closeUnpaid}
      />
    </>
  );
}
