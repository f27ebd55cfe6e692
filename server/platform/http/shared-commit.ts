import type { Context } from '../context';
import { batched } from '../database/batches';
import { type Check, checksClash, type Holdup, runCheckedWrites } from '../database/checks';
import { wasRolledBack } from '../database/errors';
import { onlyRow } from '../database/queries';
import { retryDeadlocks, transact } from '../database/transact';
import type { Write } from '../database/writes';
import { Refusal } from '../refusal';
import { type IdempotencyKey, keysWrite } from './idempotency';

/** After this, a shared commit gives up on a lock, so that only the request which needs it goes on waiting. */
const SHARED_LOCK_WAIT_MS = 100;

export interface Outcome {
  /** For each plan, the id of what it made or changed. */
  resultIds: string[];
  /** What is still to be written. It goes in one statement with the idempotency keys. */
  writes: Write[];
}

/** How several plans are carried out, all or none. If one of them is refused, each is tried again on its own. */
export type SharedCommit<Plan> = {
  /** Whether doing two plans at once could differ from doing one after the other. */
  clashes(one: Plan, other: Plan): boolean;
} & (
  | {
      /** For plans that need to read nothing more. With no transaction around it, the statement commits by itself. */
      outcomeOf(ctx: Context, plans: Plan[]): Outcome;
    }
  | {
      /** Runs in a transaction. */
      actOnAll(ctx: Context, plans: Plan[]): Promise<Outcome>;
    }
);

interface Job<Plan> {
  plan: Plan;
  key?: IdempotencyKey;
  checks: Check[];
}

/** The result's id, or why nothing was written. */
type Attempt = string | Holdup;

/** Gives the way to commit a plan with its key. Each still succeeds or fails by itself, and answers only once it is on the disk. */
export function shareCommits<Plan>(
  shared: SharedCommit<Plan>,
): (ctx: Context, plan: Plan, key?: IdempotencyKey, checks?: Check[]) => Promise<string> {
  function commit(ctx: Context, jobs: Job<Plan>[], onLastStatement?: () => void): Promise<Attempt[]> {
    const plans = jobs.map(({ plan }) => plan);
    const lockWaitMs = jobs.length > 1 ? SHARED_LOCK_WAIT_MS : undefined;
    async function finish(last: Context, { resultIds, writes }: Outcome, waitMs?: number): Promise<Attempt[]> {
      const keys = keysWrite(resultIds.map((resultId, index) => ({ resultId, key: jobs[index]?.key })));
      const checks = jobs.map((job) => job.checks);
      onLastStatement?.();
      return (await runCheckedWrites(last, [keys, ...writes], checks, waitMs)) ?? resultIds;
    }
    if ('outcomeOf' in shared) return retryDeadlocks(() => finish(ctx, shared.outcomeOf(ctx, plans), lockWaitMs));
    return transact(ctx, async (inside) => finish(inside, await shared.actOnAll(inside, plans)), lockWaitMs);
  }

  const tryTogether = batched<Job<Plan>, Attempt | undefined>(
    async (ctx, jobs) => {
      let isCommitting = false;
      try {
        return await commit(ctx, jobs, () => (isCommitting = true));
      } catch (error) {
        // A commit whose answer was lost may have happened, so nothing of it may be tried again.
        const isUndone = !isCommitting || error instanceof Refusal || wasRolledBack(error);
        if (!isUndone || jobs.length === 1) throw error;
        return jobs.map(() => undefined);
      }
    },
    (one, other) => shared.clashes(one.plan, other.plan) || checksClash(one.checks, other.checks),
    // A commit spends much of its time waiting for the disk or between statements, which a second one can use.
    2,
  );

  async function settle(ctx: Context, job: Job<Plan>): Promise<string> {
    const attempt = (await tryTogether(ctx, job)) ?? onlyRow(await commit(ctx, [job]));
    if (typeof attempt === 'string') return attempt;
    const refusal = await attempt.review?.();
    if (refusal) throw refusal;
    return settle(ctx, { ...job, checks: attempt.checksLeft });
  }

  return (ctx, plan, key, checks = []) => settle(ctx, { plan, key, checks });
}
