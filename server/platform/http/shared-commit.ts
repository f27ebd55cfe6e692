import type { Context } from '../context';
import { batched } from '../database/batches';
import { transact } from '../database/transact';
import { type IdempotencyKey, storeResults } from './idempotency';

export interface SharedCommit<Plan> {
  /** Carries out several plans in one transaction. If it throws, each is tried again on its own. */
  actOnAll(ctx: Context, plans: Plan[]): Promise<void>;
  /** Whether doing two plans at once could differ from doing one after the other. */
  clashes(one: Plan, other: Plan): boolean;
}

interface Job<Plan> {
  plan: Plan;
  key?: IdempotencyKey;
}

/** Gives the way to commit a plan with its key. Each still succeeds or fails by itself, and answers only once it is on the disk. */
export function shareCommits<Plan extends { id: string }>({
  actOnAll,
  clashes,
}: SharedCommit<Plan>): (ctx: Context, plan: Plan, key?: IdempotencyKey) => Promise<string> {
  async function act(ctx: Context, jobs: Job<Plan>[]): Promise<void> {
    await storeResults(
      ctx,
      jobs.flatMap(({ plan, key }) => (key ? { ...key, resultId: plan.id } : [])),
    );
    await actOnAll(
      ctx,
      jobs.map(({ plan }) => plan),
    );
  }

  const tryTogether = batched<Job<Plan>, boolean>(
    async (ctx, jobs) => {
      let isCommitting = false;
      try {
        await transact(ctx, async (inside) => {
          await act(inside, jobs);
          isCommitting = true;
        });
      } catch (error) {
        // A commit whose answer was lost may have happened, so nothing of it may be tried again.
        if (isCommitting || jobs.length === 1) throw error;
      }
      return jobs.map(() => isCommitting);
    },
    (one, other) => clashes(one.plan, other.plan),
  );

  return async (ctx, plan, key) => {
    const isDone = await tryTogether(ctx, { plan, key });
    if (!isDone) await transact(ctx, (inside) => act(inside, [{ plan, key }]));
    return plan.id;
  };
}
