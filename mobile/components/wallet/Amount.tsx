import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';

/** The sum that a receipt or a confirmation is about. `children` go under it. */
export function Amount({ coins, children }: { coins: number; children?: ReactNode }): ReactElement {
  const money = useMoney();
  return (
    <View className="items-center gap-1 py-2">
      <Text variant="figure" className="text-center">
        {money.coins(coins)}
      </Text>
      <Text weight="semibold" color="muted">
        {money.worth(coins)}
      </Text>
      {children}
    </View>
  );
}
