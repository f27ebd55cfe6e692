import { MAX_NAME_CHARACTERS, parseHandle } from '@vouch/contract/rules/accounts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Field, FieldMessage } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { useForm } from '@/hooks/useForm';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { optional, requiredText } from '@/lib/field-rules';
import { useMe } from '@/stores/session';

const TYPES = [
  { value: 'member', label: 'Member', icon: 'person-outline' },
  { value: 'business', label: 'Business', icon: 'storefront-outline' },
] as const;

const TYPE_HINTS = {
  member: 'Ask, refer, buy and earn.',
  business: 'All that a member does, with leads and paid collaborations too.',
};

export function NameStep({ onDone }: { onDone: () => void }): ReactElement {
  const me = useMe();
  const [type, setType] = useState(me.type === 'admin' ? undefined : me.type);
  const save = useSaveProfile(onDone);
  const form = useForm(
    { displayName: requiredText('Enter your name.', MAX_NAME_CHARACTERS), handle: optional(parseHandle) },
    { initial: me.displayName ? { displayName: me.displayName, handle: me.handle } : {}, write: save },
  );
  const send = form.submit((values) => save.run({ body: { ...values, type } }));

  return (
    <>
      <Field
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={send}
        {...form.field('displayName')}
      />
      <Field
        label="Handle"
        hint="How people find you. Leave it empty and we pick one."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
        {...form.field('handle')}
      />
      {type && (
        <View className="gap-1.5">
          <Capsules label="Account type" options={TYPES} value={type} onChange={setType} />
          <FieldMessage hint={TYPE_HINTS[type]} />
        </View>
      )}
      <Problem error={form.error} onRetry={send} />
      <Button label="Continue" isBusy={save.isBusy} onPress={send} />
    </>
  );
}
