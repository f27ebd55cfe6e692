import { CODE_LIMITS } from '@vouch/contract/rules/accounts';
import { describeWait } from '@vouch/contract/rules/time';
import type { ReactElement } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { DemoCode } from '@/components/DemoCode';
import { Section } from '@/components/Group';
import { Problem } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { oneTimeCode } from '@/lib/field-rules';
import { setMe, useMe } from '@/stores/session';
import { toast } from '@/stores/toast';

/** The second step of a change of contact. */
export function ContactCodes({ contact, onStartOver }: { contact: string; onStartOver: () => void }): ReactElement {
  const oldContact = useMe().contact;
  const change = useWrite('PUT /me/contact', {
    inline: true,
    onSuccess: async (me) => {
      goBack();
      await setMe(me);
      toast(`You now sign in with ${me.contact}.`);
    },
  });
  const form = useForm({ code: oneTimeCode, newCode: oneTimeCode }, { write: change });
  return (
    <>
      <Text color="muted">We sent two codes. They work for {describeWait(CODE_LIMITS.lifeSeconds)}.</Text>
      <Section title={`Sent to ${oldContact}`}>
        <DemoCode contact={oldContact} onUse={(code) => form.set({ code })} />
        <CodeField label="Code for the present contact" {...form.field('code')} />
      </Section>
      <Section title={`Sent to ${contact}`}>
        <DemoCode contact={contact} onUse={(newCode) => form.set({ newCode })} />
        <CodeField label="Code for the new contact" {...form.field('newCode')} />
      </Section>
      <Problem error={form.error} onRetry={change.retry} />
      <Button
        label="Change contact"
        isBusy={change.isBusy}
        onPress={form.submit((codes) => change.run({ body: { contact, ...codes } }))}
      />
      <Button capsule variant="plain" label="Correct it, or send new codes" onPress={onStartOver} />
    </>
  );
}
