import type { Order } from '@vouch/contract/api/orders';
import type { OrderStage } from '@vouch/contract/rules/order-steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type Tone } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';
import { useMe } from '@/stores/session';
import { ItemHeading } from './ItemHeading';

const STAGES: Record<OrderStage, { label: string; tone: Tone }> = {
  pending: { label: 'Awaiting payment', tone: 'coin' },
  paid: { label: 'Paid', tone: 'info' },
  sent: { label: 'Sent', tone: 'info' },
  disputed: { label: 'Problem reported', tone: 'danger' },
  fulfilled: { label: 'Complete', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

export function OrderHeading({ order }: { order: Order }): ReactElement {
  const me = useMe();
  const money = useMoney();
  const parties = [
    order.sellerId !== me.id && `From ${order.seller.displayName}`,
    order.buyerId !== me.id && `For ${order.buyer.displayName}`,
  ];
  const detail = [...parties, formatDate(order.createdAt)].filter(Boolean).join(' · ');
  return (
    <ItemHeading title={order.title} detail={detail} imageUrl={order.imageUrl} type={order.listingType}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text weight="bold">{money.worth(order.amountCents)}</Text>
        <Badge {...STAGES[order.stage]} />
      </View>
    </ItemHeading>
  );
}
