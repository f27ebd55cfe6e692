import { SAMPLE_PIN } from '@vouch/contract/rules/wallet';
import { type ReactElement, useEffect, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { Sheet } from '@/components/Sheet';
import { useMe } from '@/stores/session';
import { dismissPinRequest, type PinRequest, usePinRequest } from '@/stores/wallet';

function PinEntry({ problem, answer }: PinRequest): ReactElement {
  const [digits, setDigits] = useState('');
  const hint = useMe().isSample ? `A sample account’s PIN is ${SAMPLE_PIN}.` : 'The six digits that guard your coins.';

  function submit(pin: string): void {
    setDigits('');
    answer?.(pin);
  }

  function resetPin(): void {
    dismissPinRequest();
    openScreen('SetPin');
  }

  return (
    <>
      <CodeField
        isPin
        autoFocus
        label="PIN"
        value={digits}
        onChangeText={answer && setDigits}
        onComplete={submit}
        error={digits ? undefined : problem}
        hint={hint}
      />
      <Button variant="plain" label={answer ? 'Forgot your PIN?' : 'Checking'} isBusy={!answer} onPress={resetPin} />
    </>
  );
}

/** Shows what `withPin` asks. */
export function PinSheet(): ReactElement {
  const { current } = usePinRequest();
  // Otherwise the question would wait for the next account that signs in.
  useEffect(() => dismissPinRequest, []);
  return (
    <Sheet isOpen={!!current} title="Enter your PIN" onClose={dismissPinRequest}>
      <PinEntry {...current} />
    </Sheet>
  );
}
