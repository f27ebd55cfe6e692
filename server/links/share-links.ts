import type { ShareItemType } from '@vouch/contract/rules/links';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context, UserContext } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { shareLinks } from './tables';

type ShareLinkRow = typeof shareLinks.$inferSelect;

/** A person has one link to an item, so that its counts add up however often they share it. */
export async function ensureShareLink(ctx: UserContext, itemType: ShareItemType, itemId: string): Promise<string> {
  const rows = await ctx.db
    .insert(shareLinks)
    .values({ id: newId(), sharerId: ctx.user.id, itemType, itemId, createdAt: ctx.now })
    .onConflictDoUpdate({ target: [shareLinks.sharerId, shareLinks.itemId, shareLinks.itemType], set: { itemId } })
    .returning({ id: shareLinks.id });
  return onlyRow(rows).id;
}

/** A link stops working when its sharer asks to be deleted. */
export async function findShareLink(ctx: Context, id: string): Promise<ShareLinkRow | undefined> {
  const [link] = await ctx.db
    .select(getTableColumns(shareLinks))
    .from(shareLinks)
    .innerJoin(users, eq(users.id, shareLinks.sharerId))
    .where(and(eq(shareLinks.id, id), ne(users.status, 'deleted')));
  return link;
}

export async function countClick(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .update(shareLinks)
    .set({ clicks: sql`${shareLinks.clicks} + 1` })
    .where(eq(shareLinks.id, id));
}

/** For the transaction in which an order becomes paid. The sharer's own order does not count. */
export async function countConversion(ctx: Context, id: string, buyerId: string): Promise<void> {
  await ctx.db
    .update(shareLinks)
    .set({ conversions: sql`${shareLinks.conversions} + 1` })
    .where(and(eq(shareLinks.id, id), ne(shareLinks.sharerId, buyerId)));
}
