import { MAX_GROUP_DESCRIPTION_CHARACTERS, MAX_GROUP_NAME_CHARACTERS } from '@vouch/contract/rules/groups';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { replaceScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Field, FieldMessage } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { anyText, requiredText } from '@/lib/field-rules';

const RULES = {
  name: requiredText('Give the group a name.', MAX_GROUP_NAME_CHARACTERS),
  description: anyText(MAX_GROUP_DESCRIPTION_CHARACTERS),
};

const KINDS = [
  { value: false, label: 'Public', icon: 'people-outline' },
  { value: true, label: 'Private', icon: 'lock-closed-outline' },
] as const;

export function NewGroupScreen(): ReactElement {
  const [isPrivate, setIsPrivate] = useState(false);
  const create = useWrite('POST /groups', { inline: true, onSuccess: ({ id }) => replaceScreen('Group', { id }) });
  const form = useForm(RULES, { write: create });
  const send = form.submit((values) => create.run({ body: { ...values, isPrivate } }));
  const meaning = isPrivate
    ? 'Anyone sees the name and description. Only people whom you let in see the posts and members.'
    : 'Anyone can read the posts and join.';

  return (
    <Screen
      white
      title="New group"
      hasUnsaved={form.isUnsaved}
      footer={<Button label="Create group" isBusy={create.isBusy} onPress={send} />}
    >
      <Field label="Name" autoCapitalize="words" {...form.field('name')} />
      <Field label="Description" multiline hint="Who it is for. Optional." {...form.field('description')} />
      <View className="gap-1.5">
        <Capsules label="Who can join" options={KINDS} value={isPrivate} onChange={setIsPrivate} />
        <FieldMessage hint={`${meaning} This cannot be changed later.`} />
      </View>
      <Problem error={form.error} onRetry={send} />
    </Screen>
  );
}
