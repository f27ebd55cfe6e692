import { parseSixDigits } from '@vouch/contract/rules/accounts';
import { describeWait } from '@vouch/contract/rules/time';
import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import { type ReactElement, useState } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { Button, MoneyButton } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { DemoCode } from '@/components/DemoCode';
import { NotLoaded } from '@/components/Loaded';
import { Notice, Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { oneTimeCode } from '@/lib/field-rules';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';

const RESET_WARNING = `After a reset, no coins can leave your wallet for ${describeWait(PIN_LIMITS.resetPauseSeconds)}, and biometrics are turned off.`;

function PinForm({ isReset }: { isReset: boolean }): ReactElement {
  const { contact } = useMe();
  const [hasCode, setHasCode] = useState(false);
  const sendCode = useWrite('POST /me/code', { inline: true, onSuccess: () => setHasCode(true) });
  const save = useWrite('PUT /wallet/pin', {
    inline: true,
    onSuccess() {
      toast('Your PIN is set.');
      goBack();
    },
  });
  const choice = useForm({ pin: (typed) => parseSixDigits(typed, 'PIN') });
  const { pin } = choice.values;
  const repeat = useForm({
    pin: (value) => (value === pin ? { value } : { problem: 'The two PINs are not the same.' }),
  });
  const proof = useForm({ code: oneTimeCode }, { write: save });

  const askForCode = (): unknown => sendCode.run({ body: { purpose: 'pin' } });
  const title = isReset ? 'Reset PIN' : 'Set PIN';
  const footer = hasCode ? (
    <MoneyButton
      label={title}
      isBusy={save.isBusy}
      onPress={proof.submit(({ code }) => save.run({ body: { pin, code } }))}
    />
  ) : (
    <MoneyButton label="Continue" isBusy={sendCode.isBusy} onPress={choice.submit(repeat.submit(askForCode))} />
  );

  return (
    <Screen white title={title} footer={footer}>
      {isReset && <Notice tone="coin" icon="pause-circle-outline" text={RESET_WARNING} />}
      {hasCode ? (
        <>
          <Text color="muted">
            To be sure that it is you, we sent a code to <Text weight="semibold">{contact}</Text>.
          </Text>
          <DemoCode contact={contact} onUse={(code) => proof.set({ code })} />
          <CodeField autoFocus label="Code" {...proof.field('code')} />
          <Problem error={proof.error} onRetry={save.retry} />
          <Button variant="plain" label="Send a new code" isBusy={sendCode.isBusy} onPress={askForCode} />
        </>
      ) : (
        <>
          <Text color="muted">Choose six digits that nobody would guess. You enter them whenever you pay someone.</Text>
          <CodeField isPin autoFocus label="New PIN" {...choice.field('pin')} />
          <CodeField isPin label="Repeat it" {...repeat.field('pin')} />
        </>
      )}
      <Problem error={sendCode.error} onRetry={sendCode.retry} />
    </Screen>
  );
}

/** The form waits for the server, because a reset must never be made without its warning. */
export function SetPinScreen(): ReactElement {
  const security = useRead('GET /wallet/security');
  if (security.data) return <PinForm isReset={security.data.hasPin} />;
  return (
    <Screen white title="PIN">
      <NotLoaded query={security} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
