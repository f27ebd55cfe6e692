import { REFERRAL_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { eq } from 'drizzle-orm';
import { notify } from '../activity/notify';
import type { UserContext } from '../platform/context';
import { lockReferralFor } from './locks';
import { acceptedNotices } from './notices';
import { rejectReferrals } from './reject-referrals';
import { asks, referrals } from './tables';

export async function acceptReferral(ctx: UserContext, id: string): Promise<void> {
  const { ask, referral } = await lockReferralFor(ctx, id, 'accept');
  await ctx.db
    .update(referrals)
    .set({ status: REFERRAL_TRANSITIONS.accept.to, acceptedAt: ctx.now })
    .where(eq(referrals.id, id));
  // Stays set whatever becomes of the referral, so that rejecting it afterwards does not clean the pay record.
  if (!ask.firstAcceptAt) await ctx.db.update(asks).set({ firstAcceptAt: ctx.now }).where(eq(asks.id, ask.id));
  await notify(ctx, acceptedNotices(ask, referral));
}

export async function rejectReferral(ctx: UserContext, id: string, reason: string): Promise<void> {
  await lockReferralFor(ctx, id, 'reject');
  await rejectReferrals(ctx, eq(referrals.id, id), 'reject', reason);
}

export async function withdrawReferral(ctx: UserContext, id: string): Promise<void> {
  await lockReferralFor(ctx, id, 'withdraw');
  await rejectReferrals(ctx, eq(referrals.id, id), 'withdraw');
}
