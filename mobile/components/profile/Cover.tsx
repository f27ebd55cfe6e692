import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, type Gradient, gradients } from '@/constants/tokens';

const HEIGHT = 88;
const RING_RADII = [30, 66, 102, 138];

/** A pastel band with rings that spread as word of mouth does. */
export function Cover({ tint }: { tint: Gradient }): ReactElement {
  return (
    <LinearGradient colors={gradients[tint]} start={{ x: 1, y: 0 }} end={{ x: -0.8, y: 1 }} style={{ height: HEIGHT }}>
      <View aria-hidden className="items-end overflow-hidden">
        <Svg width={220} height={HEIGHT}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx={160} cy={20} r={radius} fill="none" stroke={colors.white} strokeOpacity={0.7} strokeWidth={1.5} />
          ))}
        </Svg>
      </View>
    </LinearGradient>
  );
}
