import type { Me } from '@vouch/contract/api/accounts';
import { MIN_INTERESTS } from '@vouch/contract/rules/accounts';
import { type ReactElement, useState } from 'react';
import { BlackPage } from '@/components/auth/BlackPage';
import { InterestsStep } from '@/components/auth/InterestsStep';
import { NameStep } from '@/components/auth/NameStep';
import { TermsStep } from '@/components/auth/TermsStep';
import { useMe } from '@/stores/session';

const TITLES = ['Who are you?', 'Your Social feed', 'Your Professional feed', 'One last thing'];

/** Each step is saved on the server, so the first one missing is where the person stopped. */
function firstMissingStep({ displayName, interestsSocial, interestsPro }: Me): number {
  return [!displayName, interestsSocial.length < MIN_INTERESTS, interestsPro.length < MIN_INTERESTS, true].indexOf(
    true,
  );
}

export function OnboardingScreen(): ReactElement {
  const me = useMe();
  const [step, setStep] = useState(() => firstMissingStep(me));
  const next = (): void => setStep(step + 1);
  return (
    <BlackPage
      title={TITLES[step] ?? ''}
      progress={{ step: step + 1, steps: TITLES.length }}
      onBack={step > 0 ? () => setStep(step - 1) : undefined}
    >
      {step === 0 && <NameStep onDone={next} />}
      {step === 1 && <InterestsStep feed="social" onDone={next} />}
      {step === 2 && <InterestsStep feed="pro" onDone={next} />}
      {step === 3 && <TermsStep />}
    </BlackPage>
  );
}
