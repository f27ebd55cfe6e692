import { type ReactElement, useState } from 'react';
import { BlackPage } from '@/components/auth/BlackPage';
import { CodeStep } from '@/components/auth/CodeStep';
import { ContactStep, type SentCode } from '@/components/auth/ContactStep';
import { SampleAccounts } from '@/components/auth/SampleAccounts';
import { useConfig } from '@/hooks/useConfig';

export function SignInScreen(): ReactElement {
  const { isDemo } = useConfig();
  const [sent, setSent] = useState<SentCode>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  if (sent && isEnteringCode) {
    return (
      <BlackPage title="Enter your code" onBack={() => setIsEnteringCode(false)}>
        <CodeStep {...sent} />
      </BlackPage>
    );
  }
  return (
    <BlackPage title="Sign in or join">
      <ContactStep
        last={sent}
        onSent={(code) => {
          setSent(code);
          setIsEnteringCode(true);
        }}
      />
      {isDemo && <SampleAccounts />}
    </BlackPage>
  );
}
