import { maskAccount } from '@vouch/contract/rules/bank';
import { CASHOUT_LIMITS } from '@vouch/contract/rules/cashouts';
import { countOf } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { openScreen, replaceScreen } from '@/app/navigation/navigate';
import { CoinsField } from '@/components/AmountFields';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Fact, Group, Section } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { ConfirmAmountSheet } from '@/components/wallet/ConfirmAmountSheet';
import { cashoutCoins } from '@/components/wallet/amount-rules';
import { BankRow } from '@/components/wallet/BankRow';
import { PauseNotice } from '@/components/wallet/PauseNotice';
import { UnresolvedPayments } from '@/components/wallet/UnresolvedPayments';
import { useConfirmedWrite } from '@/components/wallet/useConfirmedWrite';
import { useConfig, useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';

const { minimumCoins, dailyCoins } = CASHOUT_LIMITS;

export function CashOutScreen(): ReactElement {
  const money = useMoney();
  const allowance = useRead('GET /cashouts/allowance');
  const bank = useRead('GET /wallet/security').data?.bank;
  const [reviewed, setReviewed] = useState<number>();
  const request = useConfirmedWrite('POST /cashouts', {
    inline: true,
    onSuccess: ({ id }) => replaceScreen('Cashout', { id }),
  });
  // Once a request is sent its coins may be held, so it must not be judged against what is left after it.
  const wasSent = request.isBusy || request.isDone || request.error?.isRefusal === false;
  const rule = cashoutCoins(wasSent ? undefined : allowance.data, useConfig().currency);
  const form = useForm({ coins: rule }, { write: request });
  const review = form.submit(({ coins }) => (bank ? setReviewed(coins) : openScreen('LinkBank')));
  const mostCoins = Math.min(allowance.data?.availableCoins ?? 0, allowance.data?.leftTodayCoins ?? 0);

  return (
    <Screen
      title="Cash out"
      hasUnsaved={form.isUnsaved && mostCoins >= minimumCoins}
      footer={<MoneyButton label="Cash out" isBusy={request.isBusy} onPress={review} />}
    >
      {!request.error && <UnresolvedPayments />}
      {!request.error && <PauseNotice />}
      <Loaded query={allowance} skeleton={<RowSkeleton count={2} />}>
        {({ availableCoins, leftTodayCoins, waitDays }) => (
          <Card>
            <Fact isTotal label="Available" value={money.withWorth(availableCoins)} />
            <Fact label="Minimum" value={money.withWorth(minimumCoins)} />
            <Fact label="24-hour limit" value={money.withWorth(dailyCoins)} />
            {leftTodayCoins < dailyCoins && <Fact label="Left of that" value={money.withWorth(leftTodayCoins)} />}
            <Fact label="Usually paid" value={`Within ${countOf(waitDays, 'day')}`} />
          </Card>
        )}
      </Loaded>
      <Section>
        <CoinsField label="Coins" hint="No fees" onSubmitEditing={review} {...form.field('coins')} />
        {mostCoins >= minimumCoins && (
          <ChipRow label="Quick amounts">
            <Chip label="The minimum" onPress={() => form.set({ coins: String(minimumCoins) })} />
            <Chip label="As much as I can" onPress={() => form.set({ coins: String(mostCoins) })} />
          </ChipRow>
        )}
      </Section>
      <Problem error={form.error} onRetry={request.retry} />
      {bank !== undefined && (
        <Group title="Paid to">
          <BankRow bank={bank} />
        </Group>
      )}
      <ConfirmAmountSheet
        title="Cash out these coins?"
        coins={reviewed}
        note="The coins are held until the cashout is approved. You can cancel it until then."
        confirmLabel="Request cashout"
        onConfirm={(coins) => request.run({ body: { coins } })}
        onClose={() => setReviewed(undefined)}
      >
        {bank && <Fact label="To" value={`${bank.holderName}, ${maskAccount(bank.lastFour)}`} />}
      </ConfirmAmountSheet>
    </Screen>
  );
}
