import { ERASURE_WAIT_DAYS } from '@vouch/contract/rules/privacy';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { DemoCode } from '@/components/DemoCode';
import { Notice, Problem } from '@/components/Notice';
import { useDeleteAccount } from '@/components/privacy/useDeleteAccount';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { oneTimeCode } from '@/lib/field-rules';
import { useMe } from '@/stores/session';

export function ConfirmDeletionScreen(): ReactElement {
  const { contact } = useMe();
  const remove = useDeleteAccount();
  const form = useForm({ code: oneTimeCode }, { write: remove });
  const resend = useWrite('POST /me/code', {
    inline: true,
    onSuccess: () => {
      form.reset();
      remove.reset();
    },
  });

  // A code that fills itself in must not delete an account, so only the button sends it.
  return (
    <Screen
      white
      title="Confirm deletion"
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          isBusy={remove.isBusy}
          onPress={form.submit(({ code }) => remove.run(code))}
        />
      }
    >
      <Text color="muted" aria-live="polite">
        Enter the {resend.isDone ? 'new code' : 'code'} that we sent to <Text weight="semibold">{contact}</Text>.
      </Text>
      <DemoCode contact={contact} onUse={(code) => form.set({ code })} />
      <CodeField label="Code" autoFocus {...form.field('code')} />
      <Problem error={form.error} onRetry={remove.retry} />
      <Problem error={resend.error} onRetry={resend.retry} />
      <Button
        capsule
        variant="plain"
        label="Send a new code"
        isBusy={resend.isBusy}
        onPress={() => resend.run({ body: { purpose: 'delete' } })}
      />
      <Notice
        text={`This signs you out everywhere, wipes your drafts from this device, and ends what is open for good. The rest is erased after ${ERASURE_WAIT_DAYS} days.`}
      />
    </Screen>
  );
}
