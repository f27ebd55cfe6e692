import type { DeskPayment } from '@vouch/contract/api/desk';
import { parsePrice } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { PriceField } from '@/components/AmountFields';
import { MoneyButton } from '@/components/Button';
import { Fact } from '@/components/Group';
import { Notice, Problem } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { askReason } from '@/stores/dialog';
import { toast } from '@/stores/toast';

/** The amount is not filled in ahead: it must come from the statement, not from what the user announced. */
export function ConfirmTransfer({ payment, onDone }: { payment: DeskPayment; onDone: () => void }): ReactElement {
  const money = useMoney();
  const { id, user, reference, coins, reportedCharge } = payment;
  const confirm = useWrite('POST /admin/payments/:id/confirm', {
    inline: true,
    onSuccess: (_payment, { body }) => {
      toast(`${user.displayName} got ${money.withWorth(body.receivedCoins)}.`);
      onDone();
    },
  });
  const dismiss = useWrite('POST /admin/payments/:id/dismiss', { onSuccess: () => toast('Dismissed, with no coins.') });
  const form = useForm({ receivedCoins: parsePrice }, { write: confirm });
  const cents = parsePrice(form.values.receivedCoins).value;
  const submit = form.submit((body) => confirm.run({ params: { id }, body }));

  async function askToDismiss(): Promise<void> {
    onDone();
    const reason = await askReason({
      title: 'Add no coins for this charge?',
      message: `Refund it at your card processor first. ${user.displayName} sees your reason.`,
      suggestions: ['Refunded to your card', 'Your card was not charged'],
      confirmLabel: 'Dismiss the charge',
    });
    if (reason) await dismiss.run({ params: { id }, body: { reason } });
  }

  return (
    <>
      <Fact label="From" value={user.displayName} />
      <Fact label="Reference" value={reference} />
      <Fact label="Announced" value={money.worth(coins)} />
      {!!reportedCharge && <Fact label="The gateway reports" value={reportedCharge} />}
      {!!reportedCharge && (
        <Text selectable variant="meta">
          The gateway knows it as {id}
        </Text>
      )}
      <PriceField label="Amount received" hint="As your statement shows it" {...form.field('receivedCoins')} />
      {!!cents && cents !== coins && (
        <Notice
          tone="coin"
          text={`That is ${money.worth(Math.abs(cents - coins))} ${cents > coins ? 'more' : 'less'} than announced.`}
        />
      )}
      <Problem error={form.error} onRetry={confirm.retry} />
      <MoneyButton
        label={cents ? `Credit ${money.coins(cents)}` : 'Credit coins'}
        isBusy={confirm.isBusy}
        onPress={submit}
      />
      {!!reportedCharge && <MoneyButton variant="grey" label="I refunded it instead" onPress={askToDismiss} />}
    </>
  );
}
