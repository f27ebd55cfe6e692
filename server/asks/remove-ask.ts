import { eq, type SQL, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../platform/context';
import type { Reportable } from '../platform/feature';
import { removePost } from '../posts/remove-post';
import { posts } from '../posts/tables';
import { endAsks } from './end-asks';
import { lockAsk, lockAsks } from './locks';
import { asks } from './tables';
import { requireAskActor } from './transitions';

/** Closes and refunds those that are still open. */
export async function takeDownAsks(ctx: Context, which: SQL): Promise<void> {
  await endAsks(ctx, await lockAsks(ctx, sql`${which} and ${asks.status} = 'open'`), 'remove');
}

async function removeAsk(ctx: Context, id: string): Promise<void> {
  await takeDownAsks(ctx, eq(asks.id, id));
  await removePost(ctx, id);
}

/** An Ask that has ended can be deleted too. */
export async function deleteOwnAsk(ctx: UserContext, id: string): Promise<void> {
  requireAskActor(ctx, await lockAsk(ctx, id), 'remove');
  await removeAsk(ctx, id);
}

export const reportable: Record<'ask' | 'post', Reportable> = {
  ask: {
    // Also one that is gone, because deleting an Ask must not shield its owner from a report that it went unpaid.
    async describe(ctx, id) {
      const [ask] = await ctx.db
        .select({ ownerId: asks.ownerId, text: posts.text })
        .from(asks)
        .leftJoin(posts, eq(posts.id, asks.id))
        .where(eq(asks.id, id));
      return ask && { ownerId: ask.ownerId, summary: ask.text || 'An Ask that was deleted' };
    },
    remove: removeAsk,
  },
  post: { remove: (ctx, id) => takeDownAsks(ctx, eq(asks.id, id)) },
};
