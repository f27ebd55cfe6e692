import { DAY_SECONDS } from '@vouch/contract/rules/time';
import type { Context } from '../platform/context';
import { addToTally } from '../platform/tallies';
import { type Notice, notify } from './notify';

/** For what a person can undo and do again, which would otherwise let them flood someone's Activity. */
export async function notifyOnceADay(ctx: Context, notice: Notice): Promise<void> {
  const { count } = await addToTally(ctx, ctx.secrets.digest('repeated notice', JSON.stringify(notice)), DAY_SECONDS);
  if (count === 1) await notify(ctx, [notice]);
}
