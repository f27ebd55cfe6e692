import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, gradients } from '@/constants/tokens';

const HEIGHT = 88;
const RING_RADII = [30, 66, 102, 138];

/** A pastel band with rings that spread as word of mouth does. */
export function Cover({ isBusiness }: { isBusiness: boolean }): ReactElement {
  return (
    <LinearGradient
      colors={[gradients.service[0], gradients[isBusiness ? 'product' : 'wallet'][0]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ height: HEIGHT }}
    >
      <View aria-hidden className="items-end overflow-hidden">
        <Svg width={220} height={HEIGHT}>
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={160}
              cy={20}
              r={radius}
              fill="none"
              stroke={colors.white}
              strokeOpacity={0.7}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
    </LinearGradient>
  );
}
