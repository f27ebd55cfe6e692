import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-2"
    >
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-line">
        <View className="h-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="meta">Uploading {percent}%</Text>
    </View>
  );
}
