import { formatCount } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { goBack, replaceScreen, type ScreenProps } from '@/app/navigation/navigate';
import { CoinsField } from '@/components/AmountFields';
import { Button, MoneyButton } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Group';
import { Notice, Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { someCoins } from '@/components/wallet/amount-rules';
import { useConfig, useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/stores/toast';

const USUAL_COINS = 1000;
const AMOUNTS = [500, USUAL_COINS, 2500, 5000].map((value) => ({ value, label: formatCount(value) }));

const METHODS = [
  { value: 'card', offer: 'card', label: 'Card', note: 'You pay on a secure page, and the coins arrive at once.' },
  {
    value: 'bank',
    offer: 'bankTransfer',
    label: 'Bank transfer',
    note: 'You get our account and a reference. The coins arrive when your transfer does.',
  },
] as const;

function PlayCoins({ coins }: { coins: number }): ReactElement {
  const money = useMoney();
  const add = useWrite('POST /demo/coins', {
    onSuccess(added) {
      toast(`Added ${money.withWorth(added.coins)}.`);
      goBack();
    },
  });
  return (
    <Notice tone="coin" icon="flask-outline" text="This is the demo, so you can skip the payment.">
      <MoneyButton
        capsule
        variant="outline"
        label={`Add ${formatCount(coins)} play coins`}
        isBusy={add.isBusy}
        onPress={() => add.run({ body: { coins } })}
      />
    </Notice>
  );
}

export function AddCoinsScreen({ route }: ScreenProps<'AddCoins'>): ReactElement {
  const { offers, isDemo } = useConfig();
  const money = useMoney();
  const methods = METHODS.filter(({ offer }) => offers[offer]);
  const [chosen, setChosen] = useState<'card' | 'bank'>();
  const method = methods.find(({ value }) => value === chosen) ?? methods[0];
  const pay = useWrite('POST /payments', { inline: true, onSuccess: ({ id }) => replaceScreen('Payment', { id }) });
  const initial = { coins: String(route.params?.coins || USUAL_COINS) };
  const form = useForm({ coins: someCoins }, { write: pay, initial });
  const typedCoins = someCoins(form.values.coins).value;

  if (!method) {
    return (
      <Screen title="Add coins">
        <EmptyState icon="card-outline" title="Coins cannot be bought here yet" text="You can earn them by referring.">
          <Button capsule label="See open Asks" onPress={() => replaceScreen('OpenAsks')} />
        </EmptyState>
      </Screen>
    );
  }
  const submit = form.submit(({ coins }) => pay.run({ body: { method: method.value, coins } }));
  const label = typedCoins ? `Continue to pay ${money.worth(typedCoins)}` : 'Continue';
  return (
    <Screen white title="Add coins" footer={<MoneyButton label={label} isBusy={pay.isBusy} onPress={submit} />}>
      <CoinsField label="Coins" hint="No fees" selectTextOnFocus {...form.field('coins')} />
      <ChoiceChips
        label="Usual amounts"
        options={AMOUNTS}
        value={typedCoins}
        onChange={(coins) => form.set({ coins: String(coins) })}
      />
      <Section title="Pay by" note={method.note}>
        <Capsules label="Pay by" options={methods} value={method.value} onChange={setChosen} />
      </Section>
      <Problem error={form.error} onRetry={pay.retry} />
      {isDemo && <PlayCoins coins={typedCoins ?? USUAL_COINS} />}
    </Screen>
  );
}
