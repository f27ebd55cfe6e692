import type { BusinessProfile } from '@vouch/contract/api/dashboard';
import { MAX_NAME_CHARACTERS } from '@vouch/contract/rules/accounts';
import { BUSINESS_CATEGORIES, parseBusinessCategory } from '@vouch/contract/rules/dashboard';
import type { ReactElement } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { Field, FieldMessage } from '@/components/Field';
import { Section } from '@/components/Group';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { useMe } from '@/stores/session';

const RULES = {
  name: requiredText('Enter the business’s name.', MAX_NAME_CHARACTERS),
  category: parseBusinessCategory,
};
const CATEGORIES = BUSINESS_CATEGORIES.map((value) => ({ value, label: value }));

export function BusinessForm({ business }: { business: BusinessProfile | null }): ReactElement {
  const { displayName } = useMe();
  const save = useWrite('PUT /me/business', { inline: true, onSuccess: goBack });
  const form = useForm(RULES, { initial: business ?? { name: displayName }, write: save });
  const category = form.field('category');
  return (
    <Screen
      white
      title="Business profile"
      hasUnsaved={form.isUnsaved}
      footer={
        <>
          <Problem error={form.error} onRetry={save.retry} />
          <Button label="Save" isBusy={save.isBusy} onPress={form.submit((body) => save.run({ body }))} />
        </>
      }
    >
      <Field
        label="Business name"
        hint={business?.verified ? 'A new name loses the Verified mark until the operator checks it.' : undefined}
        {...form.field('name')}
      />
      <Section title="Category">
        <FieldMessage error={category.error} />
        <ChoiceChips label="Category" options={CATEGORIES} value={category.value} onChange={category.onChangeText} />
      </Section>
    </Screen>
  );
}
