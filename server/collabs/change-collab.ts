import { LIVE_APPLICATION_STATUSES } from '@vouch/contract/rules/application-steps';
import { HOUR_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusal';
import { posts } from '../posts/tables';
import { type Change, saveChange } from './budget';
import { hasOrdersUnderWay, payForOrders } from './conversions';
import { moveApplication } from './move-application';
import { type ApplicationRow, applications, collabs } from './tables';

const RECHECK_ORDERS_SECONDS = HOUR_SECONDS;

export const isLive = inArray(applications.status, LIVE_APPLICATION_STATUSES);

export function selectLive(ctx: Context, { collab }: Change, condition?: SQL): Promise<ApplicationRow[]> {
  return ctx.db
    .select()
    .from(applications)
    .where(and(eq(applications.collabId, collab.id), isLive, condition))
    .orderBy(applications.id);
}

export async function hasItsPost(ctx: Context, { postId }: ApplicationRow): Promise<boolean> {
  return postId !== null && (await ctx.db.$count(posts, and(eq(posts.id, postId), eq(posts.status, 'published')))) > 0;
}

/** The step that an application takes when nobody waits for it any longer. */
async function takeSystemStep(ctx: Context, change: Change, application: ApplicationRow): Promise<ApplicationRow> {
  if (application.status !== 'submitted') {
    return moveApplication(ctx, change, application, application.status === 'approved' ? 'pay' : 'lapse', 'system');
  }
  return moveApplication(ctx, change, application, (await hasItsPost(ctx, application)) ? 'approve' : 'void', 'system');
}

export async function runTimer(ctx: Context, change: Change, start: ApplicationRow): Promise<void> {
  let application = start;
  while (application.dueAt && application.dueAt <= ctx.now) {
    if (application.status !== 'submitted' && (await hasOrdersUnderWay(ctx, change, application))) {
      const dueAt = secondsAfter(ctx.now, RECHECK_ORDERS_SECONDS);
      await ctx.db.update(applications).set({ dueAt }).where(eq(applications.id, application.id));
      return;
    }
    application = await takeSystemStep(ctx, change, application);
  }
}

/** Takes no more creators. Those who are accepted keep their reserve. */
export async function closeCollab(ctx: Context, change: Change): Promise<void> {
  change.collab.status = 'closed';
  for (const waiting of await selectLive(ctx, change, eq(applications.status, 'applied'))) {
    await takeSystemStep(ctx, change, waiting);
  }
}

/**
 * The one way to change a collaboration or its applications. What is due is done first, so the outcome never
 * depends on when a sweep last ran, and all coins move in one posting at the end.
 */
export async function changeCollab<Result>(
  ctx: Context,
  id: string,
  work?: (change: Change) => Promise<Result>,
): Promise<Result | undefined> {
  const [collab] = await ctx.db.select().from(collabs).where(eq(collabs.id, id)).for('no key update');
  if (!collab) throw notFound('collaboration');
  const change: Change = { collab, transfers: [], notices: [] };
  await payForOrders(ctx, change);
  if (collab.status === 'open' && collab.endsAt <= ctx.now) await closeCollab(ctx, change);
  for (const due of await selectLive(ctx, change, lte(applications.dueAt, ctx.now))) await runTimer(ctx, change, due);
  const result = await work?.(change);
  await saveChange(ctx, change);
  return result;
}

/** Ends them at once, for a removal or a deletion: delivered work is approved and paid, and the rest returns. */
export async function takeDownCollabs(ctx: Context, which: SQL | undefined): Promise<void> {
  for (const { id } of await ctx.db.select({ id: collabs.id }).from(collabs).where(which).orderBy(collabs.id)) {
    await changeCollab(ctx, id, async (change) => {
      change.collab.status = 'closed';
      for (const live of await selectLive(ctx, change)) {
        const moved = await takeSystemStep(ctx, change, live);
        if (moved.status === 'approved') await takeSystemStep(ctx, change, moved);
      }
    });
  }
}
