import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { and, asc, eq, isNull, not } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import type { UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import { conflict } from '../../platform/refusal';
import { requirePayoutsRunning } from '../../wallet/cashouts/move-cashouts';
import { cashouts, payoutBatches } from '../../wallet/tables';
import { hasFrozenOwner } from '../cashouts/frozen-owner';
import { describeLines } from './batch-lines';

export const awaitsBatch = and(eq(cashouts.state, 'approved'), isNull(cashouts.batchId), not(hasFrozenOwner));

export async function makeBatch(ctx: UserContext): Promise<string> {
  await requirePayoutsRunning(ctx);
  // A second admin waits on these locks, and then finds that the rows have a batch.
  const lines = await ctx.db
    .select({ id: cashouts.id, coins: cashouts.coins })
    .from(cashouts)
    .where(awaitsBatch)
    .orderBy(asc(cashouts.id))
    .limit(DESK_LIMITS.cashoutsInBatch)
    .for('no key update');
  if (lines.length === 0) {
    throw conflict(
      'nothing_to_batch',
      'No approved cashout is waiting for a batch. Those of frozen users are left out.',
    );
  }
  const id = newId();
  await ctx.db.insert(payoutBatches).values({ id, createdAt: ctx.now });
  await ctx.db
    .update(cashouts)
    .set({ batchId: id })
    .where(
      isAnyOf(
        cashouts.id,
        lines.map((line) => line.id),
      ),
    );
  await logAdminActions(ctx, [{ action: 'Made a payout batch', targetId: id, reason: describeLines(ctx, id, lines) }]);
  return id;
}
