import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { type Sweep, SWEEP_BATCH_ROWS, sweepEach } from '../platform/sweeps';
import { changeCollab } from './change-collab';
import { findCollabsOwingForOrders } from './conversions';
import { applications, collabs } from './tables';

/** Locking a collaboration does whatever is due on it, so each sweep only has to find them. */
function sweepOf(name: string, findDue: (ctx: Context) => Promise<{ id: string }[]>): Sweep {
  return { name, run: async (ctx) => sweepEach(ctx, await findDue(ctx), (inside, { id }) => changeCollab(inside, id)) };
}

export const sweeps = [
  sweepOf('pay creators for orders', findCollabsOwingForOrders),
  sweepOf('end collaborations', ({ db, now }) =>
    db
      .select({ id: collabs.id })
      .from(collabs)
      .where(and(eq(collabs.status, 'open'), lte(collabs.endsAt, now)))
      .limit(SWEEP_BATCH_ROWS),
  ),
  sweepOf('run application timers', ({ db, now }) =>
    db
      .selectDistinct({ id: applications.collabId })
      .from(applications)
      .where(lte(applications.dueAt, now))
      .limit(SWEEP_BATCH_ROWS),
  ),
];
