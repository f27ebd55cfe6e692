import type { OrderPrice } from '@vouch/contract/rules/order-price';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/Group';
import { useMoney } from '@/hooks/useConfig';

export function PriceDetails({ price }: { price: OrderPrice }): ReactElement {
  const money = useMoney();
  return (
    <View className="gap-1.5">
      <Fact label="Price" value={money.worth(price.priceCents)} />
      {price.discountCents > 0 && <Fact label="Coupon" value={`−${money.worth(price.discountCents)}`} />}
      <View className="my-1 h-px bg-line" />
      <Fact isTotal label="Total" value={money.worth(price.amountCents)} />
      {price.coinsUsed > 0 && <Fact label="In coins" value={money.withWorth(price.coinsUsed)} />}
      {price.cardCents > 0 && <Fact label="By card" value={money.worth(price.cardCents)} />}
    </View>
  );
}
