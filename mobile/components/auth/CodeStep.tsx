import { CODE_LIMITS } from '@vouch/contract/rules/accounts';
import { describeWait } from '@vouch/contract/rules/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { DemoCode } from '@/components/DemoCode';
import { Problem } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useWait } from '@/hooks/useWait';
import { useWrite } from '@/hooks/useWrite';
import { oneTimeCode } from '@/lib/field-rules';
import { startSession } from '@/stores/session';
import type { SentCode } from './ContactStep';

export function CodeStep({ channel, contact }: SentCode): ReactElement {
  const verify = useWrite('POST /auth/otp/verify', { inline: true, refresh: false, onSuccess: startSession });
  const form = useForm({ code: oneTimeCode }, { write: verify });
  const resend = useWrite('POST /auth/otp/request', {
    inline: true,
    onSuccess: () => {
      form.reset();
      verify.reset();
    },
  });
  const isLocked = useWait(verify.error) > 0;

  function signIn(code: string): void {
    form.set({ code });
    if (!isLocked) void verify.run({ body: { contact, code } });
  }

  return (
    <>
      <Text color="muted" aria-live="polite">
        We sent {resend.isDone ? 'a new code' : 'a code'} to <Text weight="semibold">{contact}</Text>. It works for{' '}
        {describeWait(CODE_LIMITS.lifeSeconds)}.
      </Text>
      <DemoCode contact={contact} onUse={signIn} />
      <CodeField label="Code" autoFocus onComplete={signIn} {...form.field('code')} />
      <Problem error={form.error} onRetry={verify.retry} />
      <Problem error={isLocked ? null : resend.error} onRetry={resend.retry} />
      <Button
        label="Sign in"
        isBusy={verify.isBusy}
        disabled={isLocked}
        onPress={form.submit(({ code }) => signIn(code))}
      />
      <Button
        variant="plain"
        capsule
        label="Send a new code"
        className="-my-2"
        isBusy={resend.isBusy}
        disabled={isLocked}
        onPress={() => resend.run({ body: { [channel]: contact } })}
      />
    </>
  );
}
