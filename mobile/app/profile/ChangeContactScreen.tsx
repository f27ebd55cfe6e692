import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { ContactCodes } from '@/components/profile/ContactCodes';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { useMe } from '@/stores/session';

export function ChangeContactScreen(): ReactElement {
  const me = useMe();
  const { offers } = useConfig();
  const offered = [offers.email && 'email', offers.phone && 'phone'].filter(Boolean).join(' or ');
  const [sentTo, setSentTo] = useState<string>();
  const start = useWrite('POST /me/contact/codes', { inline: true, onSuccess: ({ contact }) => setSentTo(contact) });
  const form = useForm({ contact: requiredText(`Enter the new ${offered}.`) }, { write: start });
  const send = form.submit((body) => start.run({ body }));

  return (
    <Screen white title="Sign-in contact" hasUnsaved={form.isUnsaved}>
      {sentTo ? (
        <ContactCodes contact={sentTo} onStartOver={() => setSentTo(undefined)} />
      ) : (
        <>
          <Text color="muted">
            You sign in with <Text weight="semibold">{me.contact}</Text>. To change it, enter a code that we send there
            and another that we send to the new one. Your other devices are then signed out.
          </Text>
          {me.type === 'admin' && (
            <Notice text="You are an admin through this contact, so the operator has to list the new one first." />
          )}
          <Field
            label={`New ${offered}`}
            inputMode={offers.email ? 'email' : 'tel'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={send}
            {...form.field('contact')}
          />
          <Problem error={form.error} onRetry={start.retry} />
          <Button label="Send codes" isBusy={start.isBusy} onPress={send} />
        </>
      )}
    </Screen>
  );
}
