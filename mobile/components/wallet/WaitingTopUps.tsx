import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Group, Row } from '@/components/Group';
import { useMoney } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';

export function WaitingTopUps(): ReactElement | null {
  const money = useMoney();
  const topUps = useRead('GET /payments/pending').data?.items;
  if (!topUps?.length) return null;
  return (
    <Group title="Waiting for your payment">
      {topUps.map(({ id, method, coins, reference }) => (
        <Row
          key={id}
          icon={method === 'card' ? 'card-outline' : 'business-outline'}
          label={money.withWorth(coins)}
          detail={method === 'card' ? 'By card' : `Bank transfer ${reference}`}
          onPress={() => openScreen('Payment', { id })}
        />
      ))}
    </Group>
  );
}
