import type { Person } from '@vouch/contract/api/accounts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { goBack, openScreen } from '@/app/navigation/navigate';
import { CoinsField } from '@/components/AmountFields';
import { Button, MoneyButton } from '@/components/Button';
import { Strip } from '@/components/Card';
import { Problem } from '@/components/Notice';
import { PersonRow } from '@/components/PersonRow';
import { Screen } from '@/components/Screen';
import { useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { usePaged } from '@/hooks/usePaged';
import { toast } from '@/stores/toast';
import { ConfirmAmountSheet } from './ConfirmAmountSheet';
import { someCoins } from './amount-rules';
import { PauseNotice } from './PauseNotice';
import { UnresolvedPayments } from './UnresolvedPayments';
import { useConfirmedWrite } from './useConfirmedWrite';

export function SendForm({ recipient, onChange }: { recipient: Person; onChange: () => void }): ReactElement {
  const money = useMoney();
  const wallet = usePaged('GET /wallet').data;
  const [reviewed, setReviewed] = useState<number>();
  const send = useConfirmedWrite('POST /wallet/send', {
    inline: true,
    onSuccess({ coins }) {
      toast(`Sent ${money.withWorth(coins)} to ${recipient.displayName}.`);
      goBack();
    },
  });
  const form = useForm({ coins: someCoins }, { write: send });
  const review = form.submit(({ coins }) => setReviewed(coins));

  return (
    <Screen
      white
      title="Send coins"
      hasUnsaved={form.isUnsaved}
      footer={<MoneyButton label="Review" isBusy={send.isBusy} onPress={review} />}
    >
      {!send.error && <UnresolvedPayments />}
      {!send.error && <PauseNotice />}
      <PersonRow
        person={recipient}
        right={<Button capsule variant="grey" label="Change" disabled={send.isBusy} onPress={onChange} />}
      />
      <CoinsField
        autoFocus
        label="Coins"
        hint={wallet && `${money.coins(wallet.available)} available`}
        onSubmitEditing={review}
        {...form.field('coins')}
      />
      <Problem error={form.error} onRetry={send.retry} />
      {form.error?.code === 'not_enough_coins' && (
        <Button variant="outline" icon="add" label="Add coins" onPress={() => openScreen('AddCoins')} />
      )}
      <ConfirmAmountSheet
        title="Send these coins?"
        coins={reviewed}
        note="They arrive at once, and you cannot take them back."
        confirmLabel="Send"
        onConfirm={(coins) => send.run({ body: { toUserId: recipient.id, coins } })}
        onClose={() => setReviewed(undefined)}
      >
        <Strip>
          <View className="flex-1">
            <PersonRow person={recipient} />
          </View>
        </Strip>
      </ConfirmAmountSheet>
    </Screen>
  );
}
