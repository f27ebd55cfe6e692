import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two or three capsules that share the width, the chosen one black. */
export function Capsules<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'white' : 'heading';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-full border px-2 ${isChosen ? 'border-ink bg-ink' : 'border-line bg-white'}`}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text weight="semibold" color={color} numberOfLines={1} className="shrink">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
