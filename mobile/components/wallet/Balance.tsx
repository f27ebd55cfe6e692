import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDateTime } from '@/lib/dates';

interface BalanceProps {
  coins: number;
  /** When it was fetched, if it may be out of date. */
  asOfMs?: number;
}

export function Balance({ coins, asOfMs }: BalanceProps): ReactElement {
  const money = useMoney();
  const caption = asOfMs ? `Balance as of ${formatDateTime(asOfMs)}` : 'Balance';
  return (
    <View accessible role="group" aria-label={`${caption}: ${money.withWorth(coins)}`}>
      <Text variant="small" weight="semibold" color="heading">
        {caption}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="figure">{formatCount(coins)}</Text>
        <Text weight="semibold" color="wallet">
          {coins === 1 ? 'coin' : 'coins'} · {money.worth(coins)}
        </Text>
      </View>
    </View>
  );
}
