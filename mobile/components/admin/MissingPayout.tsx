import { parsePrice } from '@vouch/contract/rules/coins';
import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { type ReactElement, useState } from 'react';
import { PriceField } from '@/components/AmountFields';
import { Button, MoneyButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { toast } from '@/stores/toast';
import { PAUSE_LOOK } from './PayoutsPaused';

function PayoutForm({ id, onDone }: { id: string; onDone: () => void }): ReactElement {
  const money = useMoney();
  const record = useWrite('POST /admin/users/:id/missing-payouts', {
    inline: true,
    onSuccess(_done, { body }) {
      toast(`Debited ${money.withWorth(body.coins)}.`);
      onDone();
    },
  });
  const reference = requiredText('Enter the bank’s reference.', DESK_LIMITS.referenceCharacters);
  const form = useForm({ coins: parsePrice, reference }, { write: record });
  const cents = parsePrice(form.values.coins).value;
  return (
    <>
      <PriceField label="Amount paid" hint="As your bank statement shows it" {...form.field('coins')} />
      <Field label="Bank’s reference" autoCapitalize="none" {...form.field('reference')} />
      <Problem error={form.error} onRetry={record.retry} />
      <MoneyButton
        label={cents ? `Debit ${money.coins(cents)}` : 'Debit coins'}
        isBusy={record.isBusy}
        onPress={form.submit((body) => record.run({ params: { id }, body }))}
      />
    </>
  );
}

/** Shown on an account while payouts are paused after a restore. */
export function MissingPayout({ userId }: { userId: string }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  if (!useRead('GET /admin/overview').data?.payoutsPausedAt) return null;
  return (
    <>
      <Notice {...PAUSE_LOOK} text="Did your bank pay this person a cashout that is not under their Cashouts?">
        <Button capsule variant="outline" label="Record a missing payout" onPress={() => setIsOpen(true)} />
      </Notice>
      <Sheet isOpen={isOpen} title="Record a missing payout" onClose={close}>
        {isOpen && <PayoutForm id={userId} onDone={close} />}
      </Sheet>
    </>
  );
}
