import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ApiError } from '@/lib/api/errors';
import type { Rule } from '@/lib/field-rules';
import type { WriteState } from './useWrite';

type Rules = Record<string, Rule<unknown>>;
type Typed<Fields> = Record<keyof Fields, string>;
type Clean<Fields extends Rules> = {
  [Name in keyof Fields]: Exclude<ReturnType<Fields[Name]>, { problem: string }>['value'];
};

export interface FieldBinding {
  value: string;
  onChangeText: (typed: string) => void;
  error?: string;
}

export interface Form<Fields extends Rules> {
  values: Typed<Fields>;
  /** Spread into a field. */
  field: (name: keyof Fields & string) => FieldBinding;
  set: (changes: Partial<Typed<Fields>>) => void;
  /** Gives the clean values, or shows each problem beside its field and gives undefined. */
  validate: () => Clean<Fields> | undefined;
  /** Makes a press handler that calls `send` if every field is valid. */
  submit: (send: (values: Clean<Fields>) => unknown) => () => void;
  /** The write's error, unless a field is showing it. For `<Problem>`. */
  error: ApiError | null;
  /** For the `hasUnsaved` of a Screen or Sheet. */
  isUnsaved: boolean;
  reset: () => void;
}

/** Typed text and its problems. Name the fields as the request does, and the server's refusals land beside them. */
export function useForm<Fields extends Rules>(
  rules: Fields,
  { initial, write }: { initial?: Partial<Typed<Fields>>; write?: WriteState } = {},
): Form<Fields> {
  const [edits, setEdits] = useState<Partial<Typed<Fields>>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const names = Object.keys(rules);
  const values = Object.fromEntries(names.map((name) => [name, edits[name] ?? initial?.[name] ?? ''])) as Typed<Fields>;
  const parsed = Object.fromEntries(Object.entries(rules).map(([name, rule]) => [name, rule(values[name] ?? '')]));
  const error = write?.error ?? null;
  // A wait is shown by `<Problem>`, which counts it down.
  const refusedField = error?.retryAfterSeconds ? undefined : names.find((name) => name === error?.field);

  function set(changes: Partial<Typed<Fields>>): void {
    setEdits((before) => ({ ...before, ...changes }));
    // Retry would send the old text, so an edit takes it away.
    if (write?.isDone || (error && !error.retryAfterSeconds)) write?.reset();
  }

  function validate(): Clean<Fields> | undefined {
    setWasSubmitted(true);
    if (names.some((name) => parsed[name]?.problem !== undefined)) return undefined;
    Keyboard.dismiss();
    return Object.fromEntries(names.map((name) => [name, parsed[name]?.value])) as Clean<Fields>;
  }

  return {
    values,
    set,
    validate,
    field: (name) => ({
      value: values[name],
      onChangeText: (typed) => set({ [name]: typed } as Partial<Typed<Fields>>),
      error: name === refusedField ? error?.message : wasSubmitted ? parsed[name]?.problem : undefined,
    }),
    submit: (send) => () => {
      const clean = validate();
      if (clean) send(clean);
    },
    error: refusedField ? null : error,
    isUnsaved: !write?.isBusy && !write?.isDone && names.some((name) => values[name] !== (initial?.[name] ?? '')),
    reset: () => {
      setEdits({});
      setWasSubmitted(false);
    },
  };
}
