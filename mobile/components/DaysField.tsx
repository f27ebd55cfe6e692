import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceChips } from './Chip';
import { Field, type FieldProps } from './Field';
import type { FieldBinding } from '@/hooks/useForm';

const COMMON_DAYS = [7, 14, 30, 60, 90, 180];

/** Any number of days, with the common ones a tap away. */
export function DaysField({ maxDays, ...field }: FieldProps & FieldBinding & { maxDays: number }): ReactElement {
  const options = COMMON_DAYS.filter((days) => days <= maxDays).map((days) => ({
    value: String(days),
    label: `${days} days`,
  }));
  return (
    <View className="gap-1">
      <Field inputMode="numeric" {...field} />
      <ChoiceChips scroll label="Common lengths" options={options} value={field.value} onChange={field.onChangeText} />
    </View>
  );
}
