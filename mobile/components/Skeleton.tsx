import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Pulses the bones inside it, and tells screen readers that something is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();
  useEffect(() => {
    if (isStill) return undefined;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isStill]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity, gap: 8 }}>
      {children}
    </Animated.View>
  );
}

/** A grey shape. Give it a size: `h-4 w-1/2`. */
export function Bone({ className }: { className: string }): ReactElement {
  return <View className={`rounded-strip bg-line ${className}`} />;
}

function PersonBones(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-10 w-10 rounded-full bg-line" />
      <View className="flex-1 gap-2">
        <Bone className="h-3.5 w-1/2" />
        <Bone className="h-3 w-1/4" />
      </View>
    </View>
  );
}

export function CardSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="gap-3 rounded-card bg-white p-3">
          <PersonBones />
          <Bone className="h-3.5 w-full" />
          <Bone className="h-3.5 w-3/4" />
          <Bone className="h-14 w-full" />
        </View>
      ))}
    </Skeleton>
  );
}

export function RowSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <View className="gap-5 rounded-card bg-white p-3">
        {Array.from({ length: count }, (_, index) => (
          <PersonBones key={index} />
        ))}
      </View>
    </Skeleton>
  );
}

/** For one thing's own screen: its summary, and facts underneath. */
export function DetailSkeleton({ hasPicture }: { hasPicture?: boolean }): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 rounded-card bg-white p-3">
        {hasPicture && <Bone className="h-52 w-full" />}
        <Bone className="h-7 w-1/2" />
        <Bone className="h-3.5 w-full" />
        <Bone className="h-3.5 w-3/4" />
      </View>
      <View className="gap-5 rounded-card bg-white p-3">
        {['w-1/3', 'w-1/4', 'w-2/5'].map((width) => (
          <View key={width} className="flex-row justify-between">
            <Bone className={`h-3.5 ${width}`} />
            <Bone className="h-3.5 w-1/5" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} className="gap-2 pb-3">
          <Bone className="h-12 w-full" />
          <Bone className="h-3 w-1/3" />
        </View>
      ))}
    </Skeleton>
  );
}
