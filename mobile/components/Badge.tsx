import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Tinted surfaces, each with the text colour that is readable on it. */
export const TONES = {
  neutral: { surface: 'bg-line', color: 'muted' },
  black: { surface: 'bg-ink', color: 'white' },
  coin: { surface: 'bg-coin-tint', color: 'coin-deep' },
  mint: { surface: 'bg-mint-tint', color: 'ink' },
  info: { surface: 'bg-service-tint', color: 'service' },
  wallet: { surface: 'bg-wallet-tint', color: 'wallet' },
  success: { surface: 'bg-success-tint', color: 'coupon' },
  coupon: { surface: 'border border-dashed border-coupon bg-success-tint', color: 'coupon' },
  danger: { surface: 'bg-danger-tint', color: 'danger-deep' },
} as const;
export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { surface, color } = TONES[tone];
  // The outer row keeps the capsule as narrow as its text, in a column as well as in a row.
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-control px-2 py-0.5 ${surface}`}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="meta" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** An icon on a tinted disc, to lead a row. */
export function IconDisc({
  icon,
  tone = 'neutral',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { surface, color } = TONES[tone];
  return (
    <View className={`items-center justify-center rounded-full ${surface}`} style={{ width: size, height: size }}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
