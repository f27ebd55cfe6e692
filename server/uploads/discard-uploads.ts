import { eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { isPickedBy } from '../platform/database/queries';
import { transact } from '../platform/database/transact';
import { type Sweep, SWEEP_BATCH_ROWS } from '../platform/sweeps';
import { uploads } from './tables';

export const discardSweep: Sweep = {
  name: 'remove discarded uploads',
  async run(ctx) {
    const due = ctx.db
      .select({ id: uploads.id })
      .from(uploads)
      .where(lte(uploads.discardAt, ctx.now))
      .limit(SWEEP_BATCH_ROWS)
      .for('update', { skipLocked: true });
    // From here on nothing can attach them, so the files can go outside a transaction.
    const rows = await ctx.db
      .update(uploads)
      .set({ isServed: false })
      .where(isPickedBy(uploads.id, due))
      .returning({ id: uploads.id, name: uploads.name });
    for (const { id, name } of rows) {
      await ctx.media.remove(name);
      await ctx.db.delete(uploads).where(eq(uploads.id, id));
    }
    return rows.length;
  },
};

/** They stop being served with the commit, and the sweep then removes their files. */
export async function discardUploads(ctx: Context, which: SQL): Promise<void> {
  await transact(ctx, async (inside) => {
    await inside.db.update(uploads).set({ isServed: false, discardAt: ctx.now }).where(which);
    inside.afterCommit?.push(() => ctx.wake(discardSweep.name));
  });
}
