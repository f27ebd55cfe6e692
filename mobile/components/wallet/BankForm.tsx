import type { BankAccount } from '@vouch/contract/api/wallet';
import {
  maskAccount,
  MAX_HOLDER_CHARACTERS,
  parseAccountNumber,
  parseIban,
  parseRoutingNumber,
} from '@vouch/contract/rules/bank';
import { type ReactElement, useState } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { MoneyButton } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { requiredText, unused } from '@/lib/field-rules';
import { toast } from '@/stores/toast';
import { useConfirmedWrite } from './useConfirmedWrite';

const KINDS = [
  { value: 'us', label: 'US account' },
  { value: 'iban', label: 'IBAN' },
] as const;

const NUMBER_INPUT = { autoComplete: 'off', autoCorrect: false } as const;

export function BankForm({ linked }: { linked: BankAccount | null }): ReactElement {
  const { defaultCountry } = useConfig();
  const [kind, setKind] = useState(linked?.kind ?? (defaultCountry === 'US' ? 'us' : 'iban'));
  const link = useConfirmedWrite('PUT /wallet/bank', {
    inline: true,
    onSuccess({ lastFour }) {
      toast(`Linked the account ending in ${lastFour}.`);
      goBack();
    },
  });
  const form = useForm(
    {
      holderName: requiredText('Enter the name on the account.', MAX_HOLDER_CHARACTERS),
      iban: kind === 'iban' ? parseIban : unused,
      routingNumber: kind === 'us' ? parseRoutingNumber : unused,
      accountNumber: kind === 'us' ? parseAccountNumber : unused,
    },
    { write: link, initial: { holderName: linked?.holderName } },
  );
  const submit = form.submit((body) => link.run({ body }));

  return (
    <Screen
      white
      title="Link bank"
      hasUnsaved={form.isUnsaved}
      footer={<MoneyButton label={linked ? 'Replace account' : 'Link account'} isBusy={link.isBusy} onPress={submit} />}
    >
      {linked && (
        <Notice
          icon="business-outline"
          title={`${maskAccount(linked.lastFour)} is linked`}
          text="A new account takes its place. Cashouts that you have already requested still go to this one."
        />
      )}
      <Capsules label="Kind of account" options={KINDS} value={kind} onChange={setKind} />
      <Field label="Account holder" autoComplete="name" hint="As your bank has it" {...form.field('holderName')} />
      {kind === 'iban' ? (
        <Field label="IBAN" autoCapitalize="characters" {...NUMBER_INPUT} {...form.field('iban')} />
      ) : (
        <>
          <Field label="Routing number" inputMode="numeric" {...NUMBER_INPUT} {...form.field('routingNumber')} />
          <Field
            label="Account number"
            inputMode="numeric"
            hint="Check it twice: we cannot tell if a digit is wrong"
            {...NUMBER_INPUT}
            {...form.field('accountNumber')}
          />
        </>
      )}
      <Problem error={form.error} onRetry={link.retry} />
      <Text variant="small">The account is stored encrypted, and shown only by its last four digits.</Text>
    </Screen>
  );
}
