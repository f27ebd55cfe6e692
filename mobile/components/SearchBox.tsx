import type { ReactElement } from 'react';
import { type TextInputProps, View } from 'react-native';
import { colors, fonts, sizes, textSizes } from '@/constants/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  fontFamily: fonts.regular,
  fontSize: textSizes.heading[0],
  color: colors.heading,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

export function SearchBox({ label, ...input }: SearchBoxProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-line bg-white pl-3">
      <Icon name="search-outline" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyle}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" label="Clear" size={20} color="muted" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}
