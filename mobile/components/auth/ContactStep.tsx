import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { useConfig } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { useSession } from '@/stores/session';

const CHANNELS = {
  email: {
    choice: { value: 'email', label: 'Email', icon: 'mail-outline' },
    input: {
      label: 'Email address',
      inputMode: 'email',
      autoComplete: 'email',
      hint: 'We email you a six-digit code. No password.',
    },
    rule: requiredText('Enter your email address.'),
  },
  phone: {
    choice: { value: 'phone', label: 'Phone', icon: 'call-outline' },
    input: {
      label: 'Phone number',
      inputMode: 'tel',
      autoComplete: 'tel',
      hint: 'We text you a six-digit code. No password.',
    },
    rule: requiredText('Enter your phone number.'),
  },
} as const;
type Channel = keyof typeof CHANNELS;

export interface SentCode {
  channel: Channel;
  /** As the server spells it. */
  contact: string;
}

interface ContactStepProps {
  /** Filled in again for someone who came back to correct it. */
  last?: SentCode;
  onSent: (sent: SentCode) => void;
}

export function ContactStep({ last, onSent }: ContactStepProps): ReactElement {
  const { offers } = useConfig();
  const hasExpired = useSession((session) => session.hasExpired);
  const [channel, setChannel] = useState<Channel>(last?.channel ?? (offers.email ? 'email' : 'phone'));
  const request = useWrite('POST /auth/otp/request', {
    inline: true,
    refresh: false,
    onSuccess: ({ contact }) => onSent({ channel, contact }),
  });
  const form = useForm(
    { [channel]: CHANNELS[channel].rule },
    { initial: last && { [last.channel]: last.contact }, write: request },
  );
  const send = form.submit((body) => request.run({ body }));

  return (
    <>
      {hasExpired && <Notice text="Your sign-in has ended. Sign in again to carry on." />}
      {offers.email && offers.phone && (
        <Capsules
          label="Sign in with"
          options={[CHANNELS.email.choice, CHANNELS.phone.choice]}
          value={channel}
          onChange={(chosen) => {
            setChannel(chosen);
            form.reset();
            request.reset();
          }}
        />
      )}
      <Field
        key={channel}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
        {...CHANNELS[channel].input}
        {...form.field(channel)}
      />
      <Problem error={form.error} onRetry={request.retry} />
      <Button label="Send code" isBusy={request.isBusy} onPress={send} />
    </>
  );
}
