import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Large counts side by side, each over its name. One that has reached `most` is shown with a plus. */
export function Tallies({ counts, most = Infinity }: { counts: Record<string, number>; most?: number }): ReactElement {
  const minWidth = `${Math.floor(99 / Object.keys(counts).length)}%` as const;
  // Each has a line on its left, and the one that starts a row is pushed out of sight.
  return (
    <View className="flex-row flex-wrap gap-y-2 overflow-hidden">
      {Object.entries(counts).map(([name, count]) => {
        const shown = `${formatCount(count)}${count >= most ? '+' : ''}`;
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${shown}`}
            className="-ml-px grow items-center border-l border-line px-2"
            style={{ minWidth }}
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
