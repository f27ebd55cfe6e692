import type { OutputOf } from '@vouch/contract/api';
import type { ActivityItem } from '@vouch/contract/api/activity';
import type { Served } from '@vouch/contract/api/call';
import { DELETED_USER_NAME } from '@vouch/contract/rules/accounts';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import { loadPeople } from '../accounts/people';
import type { Context, UserContext } from '../platform/context';
import { olderThan, PAGE_FETCH, toPage } from '../platform/paging';
import { withActorName } from './notify';
import { activityItems, activityMarks } from './tables';

const MAX_UNREAD_COUNTED = 100;

/** By subject id. Quotes are read with the page and never stored, so none outlives what it quotes. */
export type QuoteSubjects = (ctx: UserContext, subjectIds: string[]) => Promise<Map<string, string>>;

export async function readMark(ctx: Context, userId: string): Promise<string> {
  const [mark] = await ctx.db.select().from(activityMarks).where(eq(activityMarks.userId, userId));
  return mark?.readUpToId ?? NIL;
}

export async function viewItems(
  ctx: Context,
  rows: (typeof activityItems.$inferSelect)[],
  readUpToId: string,
): Promise<Served<typeof ActivityItem>[]> {
  const person = await loadPeople(
    ctx,
    rows.map((row) => row.actorId),
  );
  return rows.map(({ id, actorId, text, subjectType, subjectId, createdAt }) => {
    const actor = actorId ? person(actorId) : null;
    const named = withActorName(text, actor?.displayName ?? DELETED_USER_NAME);
    return { id, text: named, actor, subjectType, subjectId, isRead: id <= readUpToId, createdAt };
  });
}

export async function countUnread(ctx: UserContext): Promise<{ unreadCount: number }> {
  const unread = ctx.db
    .select({ id: activityItems.id })
    .from(activityItems)
    .where(and(eq(activityItems.userId, ctx.user.id), gt(activityItems.id, await readMark(ctx, ctx.user.id))))
    .limit(MAX_UNREAD_COUNTED)
    .as('unread');
  return { unreadCount: await ctx.db.$count(unread) };
}

export async function listActivity(
  ctx: UserContext,
  quoteSubjects: QuoteSubjects,
  cursor?: string,
): Promise<OutputOf<'GET /me/activity'>> {
  const rows = await ctx.db
    .select()
    .from(activityItems)
    .where(and(eq(activityItems.userId, ctx.user.id), olderThan(activityItems.id, cursor)))
    .orderBy(desc(activityItems.id))
    .limit(PAGE_FETCH);
  const { items, nextCursor } = toPage(rows);
  const quotes = await quoteSubjects(
    ctx,
    items.map(({ subjectId }) => subjectId),
  );
  const viewed = await viewItems(ctx, items, await readMark(ctx, ctx.user.id));
  return {
    items: viewed.map((item) => ({ ...item, quote: quotes.get(item.subjectId) ?? null })),
    nextCursor,
    ...(await countUnread(ctx)),
  };
}

export async function findNewestId(ctx: UserContext, upToId?: string): Promise<string> {
  const [newest] = await ctx.db
    .select({ id: activityItems.id })
    .from(activityItems)
    .where(and(eq(activityItems.userId, ctx.user.id), upToId ? lte(activityItems.id, upToId) : undefined))
    .orderBy(desc(activityItems.id))
    .limit(1);
  return newest?.id ?? NIL;
}

/** The mark only moves forward, and never past the newest item, so what arrives later is unread. */
export async function markRead(ctx: UserContext, upToId?: string): Promise<void> {
  await ctx.db
    .insert(activityMarks)
    .values({ userId: ctx.user.id, readUpToId: await findNewestId(ctx, upToId) })
    .onConflictDoUpdate({
      target: activityMarks.userId,
      set: { readUpToId: sql`greatest(${activityMarks.readUpToId}, excluded.read_up_to_id)` },
    });
}
