import type { Person } from '@vouch/contract/api/accounts';
import type { Referral } from '@vouch/contract/api/referrals';
import { MAX_NAME_CHARACTERS } from '@vouch/contract/rules/accounts';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { useState } from 'react';
import { type Form, useForm } from '@/hooks/useForm';
import { useWrite, type WriteState } from '@/hooks/useWrite';
import { anyText, requiredText, type Rule } from '@/lib/field-rules';

type Rules = Record<'refereeUserId' | 'refereeName' | 'refereeContact' | 'consent' | 'note', Rule<string>>;

export interface ReferForm extends Form<Rules> {
  isMember: boolean;
  setIsMember: (isMember: boolean) => void;
  member: Person | undefined;
  setMember: (member: Person | undefined) => void;
  send: () => void;
  write: WriteState;
}

/** What was typed for one kind of referee stays while the other kind is shown. */
export function useReferForm(askId: string, onSent: (referral: Referral) => void): ReferForm {
  const [isMember, setIsMember] = useState(false);
  const [member, setMember] = useState<Person>();
  const write = useWrite('POST /asks/:id/referrals', { inline: true, onSuccess: onSent });
  const ofOutsider = (rule: Rule<string>): Rule<string> => (isMember ? anyText() : rule);
  const form = useForm<Rules>(
    {
      refereeUserId: isMember ? requiredText('Pick a member.') : anyText(),
      refereeName: ofOutsider(requiredText('Enter their name.', MAX_NAME_CHARACTERS)),
      refereeContact: ofOutsider(requiredText('Enter their phone number or email address.')),
      consent: ofOutsider(requiredText('Ask them first, then tick the box.')),
      note: anyText(ASK_LIMITS.noteCharacters),
    },
    { write },
  );
  return {
    ...form,
    write,
    isMember,
    setIsMember,
    member,
    setMember(picked) {
      setMember(picked);
      form.set({ refereeUserId: picked?.id ?? '' });
    },
    send: form.submit(({ refereeUserId, refereeName, refereeContact, note }) =>
      write.run({
        params: { id: askId },
        body: isMember ? { refereeUserId, note } : { refereeName, refereeContact, note },
      }),
    ),
  };
}
