import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { users } from './tables';

/** For an account that is not erased yet. */
export async function readSignInContact(ctx: Context, userId: string): Promise<string> {
  const { contact } = onlyRow(await ctx.db.select({ contact: users.contact }).from(users).where(eq(users.id, userId)));
  if (contact === null) throw new Error('The contact of an erased account was asked for');
  return contact;
}

/** Makes the account's status `deleted`, which hides it everywhere. Gives its contact. */
export async function hideAccount(ctx: Context, userId: string, purgeAt: Date): Promise<string> {
  await ctx.db.update(users).set({ purgeAt }).where(eq(users.id, userId));
  return readSignInContact(ctx, userId);
}

export async function showAccount(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(users).set({ purgeAt: null }).where(eq(users.id, userId));
}
