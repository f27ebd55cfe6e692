import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROW_LAYOUT, RowContent } from './Group';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** `hideLabel` is for a table row, where the label is only spoken. */
export function Checkbox({
  label,
  value,
  onChange,
  disabled,
  hideLabel,
}: ToggleProps & { hideLabel?: boolean }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 min-w-11 flex-row items-center gap-3 ${hideLabel ? 'justify-center' : ''} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'ink' : 'muted'} />
      {!hideLabel && <Text className="shrink">{label}</Text>}
    </Touchable>
  );
}

/** A row for a Group. The whole row is the switch, which makes it one large target. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: ToggleProps & { detail?: string; icon?: IconName }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={content.label}
      accessibilityHint={content.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${ROW_LAYOUT} ${disabled ? 'opacity-40' : ''}`}
    >
      <RowContent {...content} />
      <View className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-ink' : 'items-start bg-faint'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
