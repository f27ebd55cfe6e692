import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave it out for a chip that is a plain button. */
  isChosen?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

/** Drawn 36 high inside a target of 44. */
export function Chip({ label, onPress, icon, isChosen, role = 'checkbox', disabled }: ChipProps): ReactElement {
  const color = isChosen ? 'white' : 'heading';
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : role}
      aria-checked={isChosen}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full justify-center py-1 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isChosen ? 'border-ink bg-ink' : 'border-line bg-white'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="small" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** One line that scrolls sideways and reaches past the gutter. Otherwise the chips wrap. */
  scroll?: boolean;
  label?: string;
  role?: 'group' | 'radiogroup';
}

export function ChipRow({ children, scroll, label, role = 'group' }: ChipRowProps): ReactElement {
  const chips = (
    <View role={role} aria-label={label} className={`flex-row gap-x-2 ${scroll ? 'px-3' : 'flex-wrap'}`}>
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <View className="-mx-3">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {chips}
      </ScrollView>
    </View>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of several. */
export function ChoiceChips<Value>(props: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const { options, value: chosen, onChange, ...row } = props;
  return (
    <ChipRow role="radiogroup" {...row}>
      {options.map(({ value, ...chip }) => (
        <Chip key={chip.label} {...chip} role="radio" isChosen={value === chosen} onPress={() => onChange(value)} />
      ))}
    </ChipRow>
  );
}
