import { type ReactElement, useState } from 'react';
import { openScreen, openTab, type ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { OrderHeading } from '@/components/market/OrderHeading';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';

const SIDES = [
  { value: 'purchases', label: 'Purchases' },
  { value: 'sales', label: 'Sales' },
] as const;

export function OrdersScreen({ route }: ScreenProps<'Orders'>): ReactElement {
  const [side, setSide] = useState(route.params?.side ?? 'purchases');
  const orders = usePaged('GET /orders', { query: { side } });
  const empty =
    side === 'purchases' ? (
      <EmptyState icon="bag-outline" title="No purchases yet" text="Follow each order here, from payment to delivery.">
        <Button capsule label="Browse the marketplace" onPress={() => openTab('Marketplace')} />
      </EmptyState>
    ) : (
      <EmptyState icon="receipt-outline" title="No sales yet" text="Orders for your listings show here.">
        <Button capsule label="Manage listings" onPress={() => openScreen('ManageListings')} />
      </EmptyState>
    );
  return (
    <Screen title="Orders" scroll={false}>
      <PagedList
        list={orders}
        header={<Capsules label="Side" options={SIDES} value={side} onChange={setSide} />}
        renderItem={(order) => (
          <Card onPress={() => openScreen('Order', { id: order.id })}>
            <OrderHeading order={order} />
          </Card>
        )}
        skeleton={<RowSkeleton />}
        empty={empty}
      />
    </Screen>
  );
}
