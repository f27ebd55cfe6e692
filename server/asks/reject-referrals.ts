import { REFERRAL_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { noticeWrites } from '../activity/notify';
import type { Context } from '../platform/context';
import { runWrites } from '../platform/database/writes';
import { rejectedNotices } from './notices';
import { scoresWrite } from './scores';
import { asks, referrals } from './tables';

type Rejecting = 'reject' | 'withdraw' | 'decline' | 'removeDetails' | 'windDown';

/**
 * Rejects those of the referrals that the action can start from, and tells everyone in them but the caller.
 * Their Asks are locked.
 */
export async function rejectReferrals(
  ctx: Context & { user?: { id: string } },
  which: SQL,
  action: Rejecting,
  rejectionReason?: string,
): Promise<void> {
  const { from, to: status, rejection } = REFERRAL_TRANSITIONS[action];
  const { id, referrerId, refereeUserId, answer } = referrals;
  const rejected = await ctx.db
    .update(referrals)
    .set({
      status,
      rejection,
      rejectionReason,
      settledAt: ctx.now,
      answer: action === 'decline' ? 'declined' : undefined,
    })
    .from(asks)
    .where(and(which, eq(asks.id, referrals.askId), inArray(referrals.status, from)))
    .returning({ id, referrerId, refereeUserId, answer, ownerId: asks.ownerId });

  const scores = scoresWrite(rejected.map((referral) => ({ referrerId: referral.referrerId })));
  const notices = rejected
    .flatMap((referral) => rejectedNotices(referral, rejection, referral.ownerId))
    .filter(({ userId }) => userId !== ctx.user?.id);
  await runWrites(ctx, [scores, ...(await noticeWrites(ctx, notices))]);
}
