import type { BodyOf } from '@vouch/contract/api';
import { inboxOf } from '@vouch/contract/rules/contacts';
import { readContact } from '../accounts/contacts';
import type { UserContext } from '../platform/context';
import { conflict, invalid, notFound } from '../platform/refusal';
import { hashContact, hashInviteToken, inviteTokenOf } from './referee-contacts';
import type { AskRow, ReferralRow } from './tables';

export type Referee = Pick<
  ReferralRow,
  'refereeUserId' | 'refereeName' | 'refereeContact' | 'contactHash' | 'inviteHash'
>;

/** `isReferable` is null unless the id is of a member whom the caller can see. */
export function readMember(ctx: UserContext, ask: AskRow, id: string, isReferable: boolean | null): Referee {
  if (id === ctx.user.id) throw invalid('self_referral', 'You cannot refer yourself.', 'refereeUserId');
  if (id === ask.ownerId)
    throw invalid('owner_referral', 'You cannot refer the person who posted this Ask.', 'refereeUserId');
  if (isReferable === null) throw notFound('person');
  if (!isReferable) throw conflict('not_referable', 'That person cannot be referred to this Ask.', 'refereeUserId');
  return { refereeUserId: id, refereeName: null, refereeContact: null, contactHash: null, inviteHash: null };
}

/** It is compared with the caller's own contact and no other account's, so the reply tells nothing about who has one. */
export function readOutsider(
  ctx: UserContext,
  referralId: string,
  { refereeContact, refereeName }: BodyOf<'POST /asks/:id/referrals'>,
): Referee {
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
