import type { ReactElement } from 'react';
import { type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { paperTheme } from '@/constants/paper-theme';
import { Input } from './Input';
import { Text } from './Text';

export interface FieldProps extends Omit<
  TextInputProps,
  'selectionColor' | 'cursorColor' | 'placeholderTextColor' | 'selectionHandleColor'
> {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: Pick<FieldProps, 'error' | 'hint'>): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger-deep' : 'muted'} className="px-1">
      {error || hint}
    </Text>
  );
}

export function Field({ label, error, hint, className = '', style, ...input }: FieldProps): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      <TextInput
        mode="outlined"
        theme={paperTheme}
        label={label}
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        error={!!error}
        contentStyle={[input.multiline && { minHeight: 96 }, style]}
        render={(props) => <Input {...props} />}
        {...input}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
