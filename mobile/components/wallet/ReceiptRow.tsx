import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Color } from '@/constants/tokens';
import { useMoney } from '@/hooks/useConfig';

interface ReceiptRowProps {
  left: ReactNode;
  title: string;
  detail: string;
  coins: number;
  sign?: '+' | '−';
  /** The coins did not move after all. */
  isVoid?: boolean;
  onPress: () => void;
  /** Its corners and rule, which depend on its neighbours. */
  className?: string;
}

export function ReceiptRow(props: ReceiptRowProps): ReactElement {
  const { left, title, detail, coins, sign, isVoid, onPress, className = 'rounded-card' } = props;
  const money = useMoney();
  const color: Color = isVoid ? 'muted' : sign === '+' ? 'success' : 'heading';
  return (
    <Touchable
      aria-label={`${title}, ${sign ?? ''}${money.withWorth(coins)}, ${detail}`}
      onPress={onPress}
      className={`flex-row items-center gap-3 bg-white p-3 ${className}`}
    >
      {left}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta">{detail}</Text>
      </View>
      <View className="items-end">
        <Text weight="bold" color={color} className={isVoid ? 'line-through' : ''}>
          {`${sign ?? ''}${formatCount(coins)}`}
        </Text>
        <Text variant="meta">{money.worth(coins)}</Text>
      </View>
    </Touchable>
  );
}
