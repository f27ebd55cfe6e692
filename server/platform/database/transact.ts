import type { Context } from '../context';
import { DEADLOCK, faultOf } from './errors';

const MAX_ATTEMPTS = 4;

/** For a whole transaction, or a statement outside one, which a deadlock has undone. */
export async function retryDeadlocks<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await work();
    } catch (error) {
      if (faultOf(error).code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Runs `work` in the present transaction, or in a new one. It may run again after a deadlock, so it touches only the database. */
export async function transact<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
  lockWaitMs?: number,
): Promise<Result> {
  if (ctx.afterCommit) return work(ctx);
  return retryDeadlocks(async () => {
    const afterCommit: (() => void)[] = [];
    const result = await ctx.database.transaction(
      (db) => work(Object.assign({}, ctx, { db, afterCommit })),
      lockWaitMs,
    );
    afterCommit.forEach((callback) => callback());
    return result;
  });
}
