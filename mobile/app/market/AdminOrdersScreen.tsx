import type { Order } from '@vouch/contract/api/orders';
import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { OrderDecision } from '@/components/market/OrderDecision';
import { OrderHeading } from '@/components/market/OrderHeading';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePaged } from '@/hooks/usePaged';
import { useMe } from '@/stores/session';

const STAGES = [
  { value: 'disputed', label: 'Problem reported' },
  { value: 'paid', label: 'Paid' },
  { value: 'sent', label: 'Sent' },
] as const;

function QueuedOrder({ order }: { order: Order }): ReactElement {
  const { id: myId } = useMe();
  return (
    <Card>
      <Touchable onPress={() => openScreen('Order', { id: order.id })}>
        <OrderHeading order={order} />
      </Touchable>
      {!!order.problem && <Text>“{order.problem}”</Text>}
      {order.actions.length > 0 && myId !== order.buyerId && myId !== order.sellerId ? (
        <OrderDecision key={order.id} order={order} />
      ) : (
        <Text variant="small">You have a part in this order, so another admin decides it.</Text>
      )}
    </Card>
  );
}

export function AdminOrdersScreen(): ReactElement {
  const [stage, setStage] = useState<(typeof STAGES)[number]['value']>('disputed');
  const orders = usePaged('GET /admin/orders', { query: { stage } });
  return (
    <Screen title="Orders in escrow" scroll={false}>
      <PagedList
        list={orders}
        header={<ChoiceChips scroll label="Stage" options={STAGES} value={stage} onChange={setStage} />}
        renderItem={(order) => <QueuedOrder order={order} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing waits here"
            text="An order shows here, oldest first, while its payment is in escrow."
          />
        }
      />
    </Screen>
  );
}
