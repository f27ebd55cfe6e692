import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';

interface AmountProps {
  coins: number;
  /** For a price, which buys no coins. */
  isMoneyOnly?: boolean;
  /** Goes underneath. */
  children?: ReactNode;
}

/** The sum that a receipt or a confirmation is about. */
export function Amount({ coins, isMoneyOnly, children }: AmountProps): ReactElement {
  const money = useMoney();
  return (
    <View className="items-center gap-1 py-2">
      <Text variant="figure" className="text-center">
        {isMoneyOnly ? money.worth(coins) : money.coins(coins)}
      </Text>
      {!isMoneyOnly && (
        <Text weight="semibold" color="muted">
          {money.worth(coins)}
        </Text>
      )}
      {children}
    </View>
  );
}
