import type { OutputOf } from '@vouch/contract/api';
import { eq } from 'drizzle-orm';
import { openWallet } from '../ledger/wallets';
import type { Context } from '../platform/context';
import { transact } from '../platform/database/transact';
import { newId } from '../platform/ids';
import { checkCode, spendCode } from './codes';
import { isContactFrozen } from './freeze';
import { viewMe } from './people';
import { users } from './tables';
import { issueToken } from './tokens';

type SignedIn = OutputOf<'POST /auth/otp/verify'>;

export async function findUserId(ctx: Context, contact: string): Promise<string | undefined> {
  const [user] = await ctx.db.select({ id: users.id }).from(users).where(eq(users.contact, contact));
  return user?.id;
}

async function createAccount(ctx: Context, contact: string): Promise<string> {
  const id = newId();
  const wasFrozen = await isContactFrozen(ctx, contact);
  const frozenReason = wasFrozen ? 'An earlier account with this contact was frozen.' : null;
  await ctx.db.insert(users).values({ id, contact, frozenReason, createdAt: ctx.now });
  await openWallet(ctx, id);
  return id;
}

/** For a contact whose ownership is proven. Makes the account on first use. */
export async function admit(ctx: Context, contact: string): Promise<SignedIn> {
  const userId = (await findUserId(ctx, contact)) ?? (await createAccount(ctx, contact));
  return { token: await issueToken(ctx, userId), user: await viewMe(ctx, userId) };
}

export async function signIn(outside: Context, contact: string, code: string): Promise<SignedIn> {
  const checked = await checkCode(outside, { contact, purpose: 'signIn' }, code);
  return transact(outside, async (ctx) => {
    await spendCode(ctx, checked);
    return admit(ctx, contact);
  });
}
