import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from './context';
import { isPickedBy } from './database/queries';
import { transact } from './database/transact';

/** Timed work over a deadline column. Several processes may run it at once, so it locks and rechecks what it takes. */
export interface Sweep {
  name: string;
  /** Handles one bounded batch and gives its size, or 0 if it knows that no more is due. It is called again until then. */
  run(ctx: Context): Promise<number>;
}

export const SWEEP_BATCH_ROWS = 100;

/** Gives each item its own transaction, so that one that fails holds up no other. Counts those that succeed. */
export async function sweepEach<Item>(
  ctx: Context,
  items: Item[],
  handle: (ctx: Context, item: Item) => Promise<unknown>,
): Promise<number> {
  let handled = 0;
  for (const item of items) {
    try {
      await transact(ctx, (inside) => handle(inside, item));
      handled += 1;
    } catch (error) {
      ctx.log.error({ error }, 'An item of a sweep failed');
    }
    await yieldToRequests();
  }
  return handled;
}

/** A sweep that deletes rows once their `deadline` has passed. `key` is unique. */
export function purgeSweep(name: string, key: PgColumn, deadline: PgColumn): Sweep {
  return {
    name,
    async run({ db, now }) {
      const due = db
        .select({ key })
        .from(key.table)
        .where(lte(deadline, now))
        .limit(1000)
        .for('update', { skipLocked: true });
      return (await db.delete(key.table).where(isPickedBy(key, due)).returning({ key })).length;
    },
  };
}
