import { parseSixDigits } from '@vouch/contract/rules/accounts';
import type { ReactElement } from 'react';
import { fonts, textSizes } from '@/constants/tokens';
import { Field, type FieldProps } from './Field';

interface CodeFieldProps extends FieldProps {
  /** Hides the digits, and takes no autofill. */
  isPin?: boolean;
  /** Called when the sixth digit is typed, pasted or filled in. */
  onComplete?: (digits: string) => void;
}

/** Six digits in one field. It has no `maxLength`, which would cut a code pasted as "012 345". */
export function CodeField({ isPin, onComplete, onChangeText, ...field }: CodeFieldProps): ReactElement {
  function change(typed: string): void {
    const digits = typed.normalize('NFKC').replace(/\D/g, '');
    onChangeText?.(digits);
    if (digits !== field.value && parseSixDigits(digits, 'code').value) onComplete?.(digits);
  }

  return (
    <Field
      inputMode="numeric"
      autoComplete={isPin ? 'off' : 'one-time-code'}
      secureTextEntry={isPin}
      style={{ fontFamily: fonts.semibold, fontSize: textSizes.title[0], letterSpacing: 8 }}
      onChangeText={change}
      {...field}
    />
  );
}
