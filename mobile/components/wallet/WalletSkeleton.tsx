import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bone, Skeleton } from '@/components/Skeleton';

/** Keeps the room of the balance, so that the page does not jump when it arrives. */
export function BalanceSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="mt-1 h-3 w-14 rounded-strip bg-white" />
      <View className="h-10 w-1/2 rounded-strip bg-white" />
    </Skeleton>
  );
}

export function PanelSkeleton(): ReactElement {
  return (
    <View className="-mx-3 rounded-b-sheet bg-white px-3 pb-4">
      <Skeleton>
        <View className="flex-row gap-2">
          {[0, 1, 2].map((part) => (
            <Bone key={part} className="h-14 flex-1" />
          ))}
        </View>
        <View className="mb-6 mt-2 flex-row justify-around">
          {[0, 1, 2, 3].map((action) => (
            <View key={action} className="h-12 w-12 rounded-full bg-line" />
          ))}
        </View>
      </Skeleton>
    </View>
  );
}
