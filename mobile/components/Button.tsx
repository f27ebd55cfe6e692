import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/tokens';
import { useIsOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  black: { surface: 'bg-ink', color: 'white' },
  grey: { surface: 'bg-line', color: 'heading' },
  outline: { surface: 'border border-line bg-white', color: 'heading' },
  danger: { surface: 'bg-danger', color: 'white' },
  plain: { surface: '', color: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** Smaller and fully rounded, for cards and headers. */
  capsule?: boolean;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** For when the label alone is ambiguous: "Accept Ana's referral". */
  'aria-label'?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'black', capsule, icon, isBusy, disabled, className = '' } = props;
  const { surface, color } = VARIANTS[variant];
  const shape = capsule ? 'min-h-11 rounded-full' : 'min-h-12 rounded-control';
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void onPress()}
      className={`flex-row items-center justify-center gap-2 px-4 py-2 ${shape} ${surface} ${disabled && !isBusy ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={capsule ? 'body' : 'heading'} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** False offline and for a frozen account. A banner gives the reason in both cases. */
export function useCanMoveCoins(): boolean {
  const isActive = useSession((session) => session.me?.status === 'active');
  return useIsOnline() && isActive;
}

/** A button that moves coins. */
export function MoneyButton({ disabled, ...rest }: ButtonProps): ReactElement {
  const canMoveCoins = useCanMoveCoins();
  return <Button {...rest} disabled={disabled || !canMoveCoins} />;
}
