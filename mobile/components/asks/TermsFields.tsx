import { TOPICS } from '@vouch/contract/rules/topics';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PriceField } from '@/components/AmountFields';
import { ChoiceChips } from '@/components/Chip';
import { Field, FieldMessage } from '@/components/Field';
import { Section } from '@/components/Group';
import { SwitchRow } from '@/components/Toggles';
import type { AskForm } from './useAskForm';

/** What an Ask is about. These lock at its first referral. The children go above the optional ones. */
export function TermsFields({ form, children }: { form: AskForm; children?: ReactNode }): ReactElement {
  const category = form.field('category');
  return (
    <>
      <Section title="Category">
        <ChoiceChips
          label="Category"
          options={TOPICS[form.feed].map((topic) => ({ value: topic, label: topic }))}
          value={category.value}
          onChange={category.onChangeText}
        />
        <FieldMessage error={category.error} />
      </Section>
      <View className="rounded-control border border-line bg-white">
        <SwitchRow
          icon="briefcase-outline"
          label="This is a job"
          detail="The reward is paid on a hire"
          value={form.values.isJob}
          onChange={form.setIsJob}
        />
      </View>
      {children}
      <Field label="Area (optional)" placeholder="A town or neighbourhood, or Remote" {...form.field('area')} />
      <PriceField label="Budget (optional)" hint="For the work itself. It is not held." {...form.field('budget')} />
    </>
  );
}
