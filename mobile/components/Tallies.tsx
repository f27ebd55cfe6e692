import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Large counts side by side, each over its name. One that has reached `most` is shown with a plus. */
export function Tallies({ counts, most = Infinity }: { counts: Record<string, number>; most?: number }): ReactElement {
  return (
    <View className="flex-row">
      {Object.entries(counts).map(([name, count], index) => {
        const shown = `${formatCount(count)}${count >= most ? '+' : ''}`;
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${shown}`}
            className={`flex-1 items-center ${index > 0 ? 'border-l border-line' : ''}`}
          >
            <Text variant="title" weight="display">
              {shown}
            </Text>
            <Text variant="small">{name}</Text>
          </View>
        );
      })}
    </View>
  );
}
