import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Wordmark } from '@/components/Wordmark';

export function Splash(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-ink">
      <Wordmark large />
    </View>
  );
}
