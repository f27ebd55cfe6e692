import type { BodyOf } from '@vouch/contract/api';
import { sql } from 'drizzle-orm';
import { requireBusiness } from '../accounts/business-profile';
import { requireUser } from '../accounts/people';
import { notify } from '../activity/notify';
import { post } from '../ledger/post';
import type { UserContext } from '../platform/context';
import { queryRows } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { invalid } from '../platform/refusal';
import { type Confirmation, requireConfirmation } from '../wallet/pin/confirmation';
import { worthOf } from '../wallet/worth';

async function hasBroughtALead(ctx: UserContext, referrerId: string): Promise<boolean> {
  const leads = sql`
    select 1 from referrals where referrer_id = ${referrerId} and referee_user_id = ${ctx.user.id}
    union all select 1 from referral_listings where referrer_id = ${referrerId} and seller_id = ${ctx.user.id} limit 1`;
  return (await queryRows(ctx, leads)).length > 0;
}

export async function rewardReferrer(
  ctx: UserContext,
  { referrerId, coins }: BodyOf<'POST /dashboard/rewards'>,
  confirmation: Confirmation,
): Promise<string> {
  requireBusiness(ctx);
  await requireUser(ctx, referrerId);
  if (!(await hasBroughtALead(ctx, referrerId))) {
    throw invalid('not_a_referrer', 'That person has not referred your business.', 'referrerId');
  }
  const id = newId();
  await notify(ctx, [
    {
      userId: referrerId,
      actorId: ctx.user.id,
      text: `{actor} rewarded you with ${worthOf(ctx, coins)} for referring them.`,
      subjectType: 'wallet',
      subjectId: referrerId,
      messageSubject: 'You got a reward',
    },
  ]);
  await post(ctx, { transfers: [{ from: ctx.user.id, to: referrerId, coins, reason: 'referrerReward', refId: id }] });
  requireConfirmation(confirmation);
  return id;
}
