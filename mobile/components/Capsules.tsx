import type { ReactElement } from 'react';
import { View } from 'react-native';
import { textScales } from '@/constants/tokens';
import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CapsulesProps<Value> extends ChoiceProps<Value> {
  /** In a bar of fixed height they stay on one line. */
  isInBar?: boolean;
}

/** Two or three capsules that share the width, the chosen one black. With large text they wrap. */
export function Capsules<Value>({ label, options, value, onChange, isInBar }: CapsulesProps<Value>): ReactElement {
  const share = options.length > 2 ? 'min-w-[31%]' : 'min-w-[48%]';
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${isInBar ? '' : 'flex-wrap'}`}>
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
            className={`min-h-11 shrink grow ${share} flex-row items-center justify-center gap-1.5 rounded-full border px-2 ${isChosen ? 'border-ink bg-ink' : 'border-line bg-white'}`}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={isInBar ? textScales.limited : textScales.most}
              className="shrink"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
