import { MAX_NAME_CHARACTERS, parseHandle } from '@vouch/contract/rules/accounts';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { useForm } from '@/hooks/useForm';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { optional, requiredText } from '@/lib/field-rules';
import { useMe } from '@/stores/session';
import { AccountTypeChoice } from './AccountTypeChoice';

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
      {type && <AccountTypeChoice value={type} onChange={setType} />}
      <Problem error={form.error} onRetry={send} />
      <Button label="Continue" isBusy={save.isBusy} onPress={send} />
    </>
  );
}
