import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { ContactField } from './ContactField';

export function InterestSheet({ referral, onClose }: { referral: Referral; onClose: () => void }): ReactElement {
  const answer = useWrite('POST /referrals/:id/interested', { inline: true, onSuccess: onClose });
  const form = useForm(
    { contact: requiredText('Enter a phone number or an email address.') },
    { initial: { contact: referral.refereeContact ?? '' }, write: answer },
  );
  const send = form.submit((body) => answer.run({ params: { id: referral.id }, body }));
  return (
    <Sheet isOpen title="Your contact" onClose={onClose} hasUnsaved={form.isUnsaved}>
      <ContactField
        hint="Only the asker sees it, once they accept the referral."
        onSubmitEditing={send}
        {...form.field('contact')}
      />
      <Problem error={form.error} onRetry={answer.retry} />
      <Button label="Say I am interested" isBusy={answer.isBusy} onPress={send} />
    </Sheet>
  );
}
