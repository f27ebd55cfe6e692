import type { Context } from '../context';
import { DEADLOCK, faultOf } from './errors';

const MAX_ATTEMPTS = 4;

/** Runs `work` in the present transaction, or in a new one. It may run again after a deadlock, so it touches only the database. */
export async function transact<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.afterCommit) return work(ctx);
  for (let attempt = 1; ; attempt += 1) {
    const afterCommit: (() => void)[] = [];
    try {
      const result = await ctx.database.transaction((db) => work(Object.assign({}, ctx, { db, afterCommit })));
      afterCommit.forEach((callback) => callback());
      return result;
    } catch (error) {
      if (faultOf(error).code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
