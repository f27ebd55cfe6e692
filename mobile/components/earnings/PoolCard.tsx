import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDateTime } from '@/lib/dates';

interface PoolCardProps {
  pool: { poolCoins: number; splitsAt: string };
  children: ReactNode;
}

export function PoolCard({ pool: { poolCoins, splitsAt }, children }: PoolCardProps): ReactElement {
  const money = useMoney();
  return (
    <Card>
      {poolCoins === 0 ? (
        <Notice
          title="The creator pool is empty"
          text={`Posts earn nothing this week, unless the operator funds it before ${formatDateTime(splitsAt)}.`}
        />
      ) : (
        <View>
          <Text variant="small">This week’s creator pool</Text>
          <Text variant="figure" color="coin">
            {money.coins(poolCoins)}
          </Text>
          <Text variant="small">
            {money.worth(poolCoins)}, to be split on {formatDateTime(splitsAt)}
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}
