import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Color } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SURFACES = { bare: '', grey: 'bg-page', white: 'bg-white', black: 'bg-ink' };
const MAX_COUNT_SHOWN = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  surface?: keyof typeof SURFACES;
  color?: Color;
  size?: number;
  /** A red count on the corner. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, surface = 'bare', color, size = 24, count = 0, disabled } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${SURFACES[surface]} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={size} color={color ?? (surface === 'black' ? 'white' : 'heading')} />
      {count > 0 && (
        <View className="absolute right-0 top-0.5 min-w-[18px] items-center rounded-full bg-danger px-1">
          <Text variant="meta" weight="bold" color="white" maxFontSizeMultiplier={1}>
            {count > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
