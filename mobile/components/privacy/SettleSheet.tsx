import type { Deletion } from '@vouch/contract/api/privacy';
import type { ReactElement } from 'react';
import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { MoneyButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { toast } from '@/stores/toast';

export function SettleSheet({ deletion, onClose }: { deletion: Deletion; onClose: () => void }): ReactElement {
  const { id, receipt, owedCoins: coins, isFrozen } = deletion;
  const money = useMoney();
  const settle = useWrite('POST /admin/deletions/:id/settle', {
    inline: true,
    onSuccess: () => {
      onClose();
      toast(`${money.worth(coins)} is recorded as paid`);
    },
  });
  const form = useForm(
    { reference: requiredText('Enter the bank’s reference.', DESK_LIMITS.referenceCharacters) },
    { write: settle },
  );
  return (
    <Sheet isOpen title={`Settle ${money.worth(coins)}`} onClose={onClose} hasUnsaved={form.isUnsaved}>
      <Text color="muted">
        This sends no money. First pay, from your bank, the person who holds the receipt {receipt}.
      </Text>
      {isFrozen && (
        <Notice tone="danger" icon="snow-outline" text="This account was frozen. Look at its history before you pay." />
      )}
      <Field
        label="Bank’s reference"
        hint="It is kept, so leave the person’s name out."
        autoCapitalize="none"
        {...form.field('reference')}
      />
      <Problem error={form.error} onRetry={settle.retry} />
      <MoneyButton
        label="Record as paid"
        isBusy={settle.isBusy}
        onPress={form.submit(({ reference }) => settle.run({ params: { id }, body: { coins, reference } }))}
      />
    </Sheet>
  );
}
