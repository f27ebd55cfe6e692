import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/Field';

/** Takes either kind of contact, so it has the email keypad, which has digits and + too. The server reads it. */
export function ContactField(field: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field
      label="Phone or email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...field}
    />
  );
}
