import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { CoinsField } from '@/components/AmountFields';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import type { Checkout } from './useCheckout';

export function PaymentChoice({
  checkout,
  availableCoins,
}: {
  checkout: Checkout;
  availableCoins: number;
}): ReactElement {
  const { methods, method, setMethod, form, shortCoins } = checkout;
  const money = useMoney();
  return (
    <Card>
      <Text role="heading" variant="heading">
        Pay with
      </Text>
      <Capsules label="Pay with" options={methods} value={method} onChange={setMethod} />
      <Text variant="small">
        {method === 'card'
          ? 'You enter your card on the payment provider’s own page.'
          : `You have ${money.withWorth(availableCoins)} available.`}
      </Text>
      {method === 'both' && (
        <CoinsField label="Coins to use" hint="The card pays the rest" {...form.field('coinsUsed')} />
      )}
      {shortCoins > 0 && (
        <Notice
          tone="danger"
          icon="wallet-outline"
          title={`You are ${money.coins(shortCoins)} short`}
          text="What you typed stays here while you add them."
        >
          <Button capsule icon="add" label="Add coins" onPress={() => openScreen('AddCoins', { coins: shortCoins })} />
        </Notice>
      )}
    </Card>
  );
}
