import type { Served } from '@vouch/contract/api/call';
import type { Referral } from '@vouch/contract/api/referrals';
import { type Connection, describeConnection } from '@vouch/contract/rules/people';
import { loadConnections } from '../accounts/network';
import { loadPeople, type ServedUser } from '../accounts/people';
import type { UserContext } from '../platform/context';
import type { ReferralOnAsk } from './locks';
import { invitePathOf, inviteTokenOf, labelContact, maskContact, maskContactsIn } from './referee-contacts';
import type { ReferralRow } from './tables';
import { referralActionsOf, type Role, roleIn } from './transitions';

export type ServedReferral = Served<typeof Referral>;
export type ReadReferral = ReferralOnAsk & { hasDuplicates: boolean };

type Details = Pick<
  ServedReferral,
  'refereeName' | 'refereeContact' | 'maskedContact' | 'note' | 'inviteUrl' | 'rejectionReason'
>;

const NO_DETAILS: Details = {
  refereeName: null,
  refereeContact: null,
  maskedContact: null,
  note: '',
  inviteUrl: null,
  rejectionReason: null,
};

/** Who sees what of the person referred. Every reply gets these fields from here and nowhere else. */
function detailsFor(ctx: UserContext, role: Role, referral: ReferralRow): Details {
  const { id, refereeUserId, refereeName, refereeContact, note, rejectionReason, status, erasedAt } = referral;
  const shared = { ...NO_DETAILS, refereeName, note, rejectionReason };
  switch (role) {
    case 'owner':
      if (status === 'accepted' || status === 'converted') return { ...shared, refereeContact };
      return {
        ...shared,
        refereeName: refereeName && maskContactsIn(refereeName, refereeContact),
        note: maskContactsIn(note, refereeContact),
        maskedContact: refereeContact && maskContact(refereeContact),
      };
    case 'referrer':
      // A contact that a member gave is for the owner alone.
      if (refereeUserId || erasedAt) return shared;
      return { ...shared, refereeContact, inviteUrl: ctx.publicUrl() + invitePathOf(inviteTokenOf(ctx, id)) };
    case 'referee':
      return { ...NO_DETAILS, refereeContact };
  }
}

function toReferral(
  ctx: UserContext,
  { ask, referral, hasDuplicates }: ReadReferral,
  person: (id: string) => ServedUser,
  connectionTo: (id: string) => Connection,
): ServedReferral {
  const role = roleIn(ctx.user.id, ask, referral);
  if (!role) throw new Error('A referral was read for someone with no part in it');
  const {
    id,
    askId,
    groupId,
    referrerId,
    refereeUserId,
    answer,
    status,
    rejection,
    createdAt,
    acceptedAt,
    settledAt,
    erasedAt,
  } = referral;
  const referrer = person(referrerId);
  const referee = refereeUserId ? person(refereeUserId) : null;
  // What a person wrote, and what was written about them, is hidden from their deletion request on.
  const isHidden = referrer.status === 'deleted' || referee?.status === 'deleted';
  const details = isHidden ? NO_DETAILS : detailsFor(ctx, role, referral);
  return {
    id,
    askId,
    role,
    referrerId,
    referrer,
    refereeUserId,
    referee,
    answer,
    status,
    rejection,
    createdAt,
    acceptedAt,
    settledAt,
    erasedAt,
    ...details,
    contactLabel: details.refereeContact ? labelContact(details.refereeContact) : '',
    ...(person(ask.ownerId).status === 'deleted' && { rejectionReason: null }),
    connection:
      role === 'owner' && referrer.status !== 'deleted' ? (describeConnection(connectionTo(referrerId)) ?? null) : null,
    duplicate: role === 'owner' && hasDuplicates ? { groupId, isEarliest: groupId === id } : null,
    actions: ctx.user.status === 'active' ? referralActionsOf(ctx, ask, referral, role) : [],
  };
}

/** Referrals as the caller, who has a part in each, may see them. */
export async function viewReferrals(ctx: UserContext, rows: ReadReferral[]): Promise<ServedReferral[]> {
  const userIds = rows.flatMap(({ ask, referral }) => [ask.ownerId, referral.referrerId, referral.refereeUserId]);
  const received = rows.filter(({ ask }) => ask.ownerId === ctx.user.id);
  const [person, connectionTo] = await Promise.all([
    loadPeople(ctx, userIds),
    loadConnections(
      ctx,
      received.map(({ referral }) => referral.referrerId),
    ),
  ]);
  return rows.map((row) => toReferral(ctx, row, person, connectionTo));
}
