import { endOfPoolWeek } from '@vouch/contract/rules/earnings';
import { logAdminActions } from '../accounts/audit';
import { HOUSE } from '../ledger/house-accounts';
import { post } from '../ledger/post';
import type { UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { type Confirmation, requireConfirmation } from '../wallet/pin/confirmation';
import { worthOf } from '../wallet/worth';
import { poolWeeks } from './tables';

/** The coins are the admin's own, so none is minted. */
export async function fundPool(ctx: UserContext, coins: number, confirmation: Confirmation): Promise<void> {
  await ctx.db
    .insert(poolWeeks)
    .values({ id: newId(), endsAt: endOfPoolWeek(ctx.now) })
    .onConflictDoNothing();
  await logAdminActions(ctx, [
    { action: 'Funded the creator pool', reason: `${worthOf(ctx, coins)} from their own wallet` },
  ]);
  await post(ctx, { transfers: [{ from: ctx.user.id, to: HOUSE.pool, coins, reason: 'poolFunded', refId: newId() }] });
  requireConfirmation(confirmation);
}
