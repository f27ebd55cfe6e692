import type { BodyOf } from '@vouch/contract/api';
import { inboxOf } from '@vouch/contract/rules/contacts';
import { readContact } from '../accounts/contacts';
import type { Caller, UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { invalid } from '../platform/refusal';
import { hashContact, hashInviteToken, inviteTokenOf } from './referee-contacts';
import type { ReferralRow } from './tables';

type Body = BodyOf<'POST /asks/:id/referrals'>;
type Referee = Pick<ReferralRow, 'refereeUserId' | 'refereeName' | 'refereeContact' | 'contactHash' | 'inviteHash'>;

export type NewReferral = Referee & Pick<ReferralRow, 'id' | 'askId' | 'referrerId' | 'note' | 'answer'>;

export interface PlannedReferral {
  id: string;
  referrer: Caller;
  referral: NewReferral;
}

function readMember(ctx: UserContext, id: string): Referee {
  if (id === ctx.user.id) throw invalid('self_referral', 'You cannot refer yourself.', 'refereeUserId');
  return { refereeUserId: id, refereeName: null, refereeContact: null, contactHash: null, inviteHash: null };
}

/** It is compared with the caller's own contact and no other account's, so the reply tells nothing about who has one. */
function readOutsider(ctx: UserContext, referralId: string, { refereeContact, refereeName }: Body): Referee {
  const contact = readContact(ctx, refereeContact ?? '', 'refereeContact');
  if (inboxOf(contact) === inboxOf(ctx.user.contact)) {
    throw invalid('self_referral', 'You cannot refer yourself.', 'refereeContact');
  }
  return {
    refereeUserId: null,
    refereeName: refereeName ?? null,
    refereeContact: contact,
    contactHash: hashContact(ctx, contact),
    inviteHash: hashInviteToken(ctx, inviteTokenOf(ctx, referralId)),
  };
}

/** Checks what can be told from the request alone. */
export function planReferral(ctx: UserContext, askId: string, body: Body): PlannedReferral {
  const id = newId();
  const referee = body.refereeUserId ? readMember(ctx, body.refereeUserId) : readOutsider(ctx, id, body);
  const referral = { id, askId, referrerId: ctx.user.id, note: body.note, answer: null, ...referee };
  return { id, referrer: ctx.user, referral };
}
