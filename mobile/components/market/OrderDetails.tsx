import type { Order } from '@vouch/contract/api/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Timeline } from '@/components/Timeline';
import { useMoney } from '@/hooks/useConfig';
import { useMe } from '@/stores/session';
import { timelineOf } from './order-timeline';
import { OrderHeading } from './OrderHeading';
import { PriceDetails } from './PriceDetails';

function Proceeds({ order }: { order: Order }): ReactElement | null {
  const money = useMoney();
  const isSeller = useMe().id === order.sellerId;
  if (order.undoneAt || !(isSeller || order.referralId)) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {order.fulfilledAt ? 'Paid out' : 'When it is complete'}
      </Text>
      {order.cashbackCoins > 0 && <Fact label="Cashback" value={money.withWorth(order.cashbackCoins)} />}
      {order.commissionCoins > 0 && <Fact label="Commission" value={money.withWorth(order.commissionCoins)} />}
      <Fact
        isTotal={isSeller}
        label={isSeller ? 'To you' : 'To the seller'}
        value={money.withWorth(order.sellerCoins)}
      />
    </Card>
  );
}

export function OrderDetails({ order }: { order: Order }): ReactElement {
  return (
    <View className="gap-2">
      {order.wasDeclined && order.actions.includes('pay') && (
        <Notice
          role="alert"
          tone="danger"
          icon="card-outline"
          title="Your card was declined"
          text="Nothing was charged. The order is still held."
        />
      )}
      <Card onPress={() => openScreen('Listing', { id: order.listingId })}>
        <OrderHeading order={order} />
      </Card>
      {!!order.problem && (
        <Notice tone="danger" icon="alert-circle-outline" title="The buyer reported" text={order.problem} />
      )}
      {!!order.deliveryDetails && (
        <Card>
          <Text role="heading" variant="heading">
            Delivery details
          </Text>
          <Text selectable>{order.deliveryDetails}</Text>
        </Card>
      )}
      <Card>
        <Timeline steps={timelineOf(order)} />
      </Card>
      <Card>
        <PriceDetails price={order} />
      </Card>
      <Proceeds order={order} />
    </View>
  );
}
