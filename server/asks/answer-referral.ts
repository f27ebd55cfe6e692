import { REFERRAL_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { readContact } from '../accounts/contacts';
import { notify } from '../activity/notify';
import type { Context, UserContext } from '../platform/context';
import { eraseDetails } from './erase-details';
import { lockReferral, lockReferralFor } from './locks';
import { interestNotices } from './notices';
import { hashContact } from './referee-contacts';
import { rejectReferrals } from './reject-referrals';
import { type AskRow, referrals } from './tables';
import { referralActionsOf } from './transitions';

const canShowInterest = inArray(referrals.status, REFERRAL_TRANSITIONS.showInterest.from);

async function markInterested(ctx: Context, ask: AskRow, which: SQL): Promise<void> {
  const answered = await ctx.db
    .update(referrals)
    .set({ answer: 'interested' })
    .where(and(which, canShowInterest, isNull(referrals.answer)))
    .returning();
  await notify(ctx, interestNotices(ask, answered));
}

/** A member answers the Ask once, however many people referred them to it. */
function namingCaller(ctx: UserContext, ask: AskRow): SQL {
  return sql`${eq(referrals.refereeUserId, ctx.user.id)} and ${eq(referrals.askId, ask.id)}`;
}

/** Saying it again corrects the contact. */
export async function showInterest(ctx: UserContext, id: string, typedContact: string): Promise<void> {
  const { ask } = await lockReferralFor(ctx, id, 'showInterest');
  const contact = readContact(ctx, typedContact, 'contact');
  await ctx.db
    .update(referrals)
    .set({ refereeContact: contact, contactHash: hashContact(ctx, contact) })
    .where(and(namingCaller(ctx, ask), canShowInterest));
  await markInterested(ctx, ask, namingCaller(ctx, ask));
}

export async function declineReferral(ctx: UserContext, id: string): Promise<void> {
  const { ask } = await lockReferralFor(ctx, id, 'decline');
  await rejectReferrals(ctx, namingCaller(ctx, ask), 'decline');
}

export const INVITE_ANSWERS = ['showInterest', 'decline', 'removeDetails'] as const;
export type InviteAnswer = (typeof INVITE_ANSWERS)[number];

/**
 * A link answers only its own referral: its referrer holds it too, and must not be able to end a rival's.
 * An answer that comes too late changes nothing, and the page then says how things stand.
 */
export async function answerInvite(ctx: Context, referralId: string, answer: InviteAnswer): Promise<void> {
  const { ask, referral } = await lockReferral(ctx, referralId);
  const which = eq(referrals.id, referralId);
  if (answer === 'removeDetails') {
    await rejectReferrals(ctx, which, answer);
    await eraseDetails(ctx, which);
  } else if (referralActionsOf(ctx, ask, referral, 'referee').includes(answer)) {
    await (answer === 'decline' ? rejectReferrals(ctx, which, answer) : markInterested(ctx, ask, which));
  }
}
