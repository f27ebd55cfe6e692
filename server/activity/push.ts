import type { OutputOf } from '@vouch/contract/api';
import { and, eq, gt, or } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { PAGE_SIZE } from '../platform/paging';
import { findNewestId, readMark, viewItems } from './inbox';
import { activityItems, pushTokens } from './tables';

/** A device has one registration, so the last account that used it stops being told there. */
export async function registerPushToken(ctx: UserContext, token: string): Promise<void> {
  const signInHash = ctx.user.tokenHash;
  await ctx.db.delete(pushTokens).where(or(eq(pushTokens.signInHash, signInHash), eq(pushTokens.token, token)));
  await ctx.db.insert(pushTokens).values({ signInHash, token, createdAt: ctx.now }).onConflictDoNothing();
}

/** Feeds the app's local push queue. A device starts from the present, and is not told again of what is past. */
export async function takePushMessages(ctx: UserContext, cursor?: string): Promise<OutputOf<'GET /me/push-messages'>> {
  if (!cursor) return { items: [], cursor: await findNewestId(ctx) };
  const rows = await ctx.db
    .select()
    .from(activityItems)
    .where(and(eq(activityItems.userId, ctx.user.id), gt(activityItems.id, cursor)))
    .orderBy(activityItems.id)
    .limit(PAGE_SIZE);
  const last = rows.at(-1);
  if (!last) return { items: [], cursor };
  return { items: await viewItems(ctx, rows, await readMark(ctx, ctx.user.id)), cursor: last.id };
}
