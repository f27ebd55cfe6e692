import { and, eq, isNotNull } from 'drizzle-orm';
import { inboxOf } from '@vouch/contract/rules/contacts';
import type { Context, UserContext } from '../platform/context';
import { conflict, notFound } from '../platform/refusal';
import { logAdminActions } from './audit';
import { frozenContacts, users } from './tables';

/** Also true for a deleted account, whose status no longer shows its freeze. */
export async function isFrozen(ctx: Context, userId: string): Promise<boolean> {
  return (await ctx.db.$count(users, and(eq(users.id, userId), isNotNull(users.frozenReason)))) > 0;
}

async function setFrozenReason(ctx: UserContext, userId: string, frozenReason: string | null): Promise<void> {
  if (userId === ctx.user.id) throw conflict('own_account', 'Another admin has to do that to your own account.');
  const changed = await ctx.db
    .update(users)
    .set({ frozenReason })
    .where(eq(users.id, userId))
    .returning({ id: users.id });
  if (changed.length === 0) throw notFound('person');
}

/** The user's banner shows the reason. */
export async function freezeUser(ctx: UserContext, userId: string, reason: string): Promise<void> {
  await setFrozenReason(ctx, userId, reason);
  await logAdminActions(ctx, [{ action: 'Froze an account', userId, reason }]);
}

export async function unfreezeUser(ctx: UserContext, userId: string, reason: string): Promise<void> {
  await setFrozenReason(ctx, userId, null);
  await logAdminActions(ctx, [{ action: 'Unfroze an account', userId, reason }]);
}

export function frozenHashOf(ctx: Context, contact: string): string {
  return ctx.secrets.digest('frozen contact', inboxOf(contact));
}

/** Whether an account with this contact was erased while it was frozen. */
export async function isContactFrozen(ctx: Context, contact: string): Promise<boolean> {
  return (await ctx.db.$count(frozenContacts, eq(frozenContacts.hash, frozenHashOf(ctx, contact)))) > 0;
}
