import { isNotNull } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import type { UserContext } from '../../platform/context';
import { conflict } from '../../platform/refusal';
import { deployment } from '../../platform/tables';

export async function resumePayouts(ctx: UserContext): Promise<void> {
  const resumed = await ctx.db
    .update(deployment)
    .set({ payoutsPausedAt: null })
    .where(isNotNull(deployment.payoutsPausedAt))
    .returning();
  if (resumed.length === 0) throw conflict('payouts_running', 'Payouts are not paused.');
  await logAdminActions(ctx, [
    { action: 'Resumed payouts after a restore', reason: 'Checked the bank and applied later deletions again' },
  ]);
}
