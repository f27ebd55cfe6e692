import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Color, colors } from '@/constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'heading' }: IconProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
