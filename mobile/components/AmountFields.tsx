import { parseCoins, parsePrice } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { useMoney } from '@/hooks/useConfig';
import { Field, type FieldProps } from './Field';

function joinHints(...hints: (string | false | undefined)[]): string {
  return hints.filter(Boolean).join(' · ');
}

/** Shows the amount again as it was read, with its worth. Its rule is `parseCoins`. */
export function CoinsField({ hint, ...field }: FieldProps): ReactElement {
  const money = useMoney();
  const { value: coins } = parseCoins(field.value ?? '');
  return <Field inputMode="numeric" hint={joinHints(coins !== undefined && money.withWorth(coins), hint)} {...field} />;
}

/** Shows the price again as it was read. Its rule is `parsePrice`. */
export function PriceField({ hint, ...field }: FieldProps): ReactElement {
  const money = useMoney();
  const { value: cents } = parsePrice(field.value ?? '');
  return <Field inputMode="decimal" hint={joinHints(cents !== undefined && money.worth(cents), hint)} {...field} />;
}
