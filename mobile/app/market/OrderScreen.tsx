import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { Loaded } from '@/components/Loaded';
import { OrderActions } from '@/components/market/OrderActions';
import { OrderDecision } from '@/components/market/OrderDecision';
import { OrderDetails } from '@/components/market/OrderDetails';
import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';
import { useMe } from '@/stores/session';

/** The other side, the gateway and the timers all move an order. */
const POLL_MS = 15_000;

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const me = useMe();
  const query = useRead(
    'GET /orders/:id',
    { params: { id: route.params.id } },
    { staleTime: 0, refetchInterval: POLL_MS },
  );
  const order = query.data;
  const Actions = me.id === order?.buyerId || me.id === order?.sellerId ? OrderActions : OrderDecision;
  return (
    <Screen pullToRefresh title="Order" footer={order && order.actions.length > 0 && <Actions order={order} />}>
      <Loaded query={query}>{(loaded) => <OrderDetails order={loaded} />}</Loaded>
    </Screen>
  );
}
