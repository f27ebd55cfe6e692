import type { Context } from '../context';
import { batched } from '../database/batches';
import { wasRolledBack } from '../database/errors';
import { retryDeadlocks, transact } from '../database/transact';
import { runWrites, type Write } from '../database/writes';
import { Refusal } from '../refusal';
import { type IdempotencyKey, keysWrite } from './idempotency';

/** How several plans are carried out, all or none. If one of them is refused, each is tried again on its own. */
export type SharedCommit<Plan> = {
  /** Whether doing two plans at once could differ from doing one after the other. */
  clashes(one: Plan, other: Plan): boolean;
} & (
  | {
      /** For plans that need to read nothing more. Their writes are one statement, which commits by itself. */
      writesOf(ctx: Context, plans: Plan[]): Write[];
    }
  | {
      /** Runs in a transaction, and gives the writes that are still to be made. */
      actOnAll(ctx: Context, plans: Plan[]): Promise<Write[]>;
    }
);

interface Job<Plan> {
  plan: Plan;
  key?: IdempotencyKey;
}

/** Gives the way to commit a plan with its key. Each still succeeds or fails by itself, and answers only once it is on the disk. */
export function shareCommits<Plan extends { id: string }>(
  shared: SharedCommit<Plan>,
): (ctx: Context, plan: Plan, key?: IdempotencyKey) => Promise<string> {
  async function commit(ctx: Context, jobs: Job<Plan>[], onLastStatement?: () => void): Promise<void> {
    const plans = jobs.map(({ plan }) => plan);
    function finish(last: Context, writes: Write[]): Promise<void> {
      onLastStatement?.();
      return runWrites(last, [keysWrite(jobs.map(({ plan, key }) => ({ key, resultId: plan.id }))), ...writes]);
    }
    return 'writesOf' in shared
      ? retryDeadlocks(() => finish(ctx, shared.writesOf(ctx, plans)))
      : transact(ctx, async (inside) => finish(inside, await shared.actOnAll(inside, plans)));
  }

  const tryTogether = batched<Job<Plan>, boolean>(
    async (ctx, jobs) => {
      let isCommitting = false;
      try {
        await commit(ctx, jobs, () => (isCommitting = true));
        return jobs.map(() => true);
      } catch (error) {
        // A commit whose answer was lost may have happened, so nothing of it may be tried again.
        const isUndone = !isCommitting || error instanceof Refusal || wasRolledBack(error);
        if (!isUndone || jobs.length === 1) throw error;
        return jobs.map(() => false);
      }
    },
    (one, other) => shared.clashes(one.plan, other.plan),
  );

  return async (ctx, plan, key) => {
    const isDone = await tryTogether(ctx, { plan, key });
    if (!isDone) await commit(ctx, [{ plan, key }]);
    return plan.id;
  };
}
