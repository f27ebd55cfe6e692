import { TOKEN_IDLE_SECONDS } from '@vouch/contract/rules/accounts';
import { secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { randomToken } from '../platform/secrets';
import { tokens } from './tables';

export function hashToken(ctx: Context, token: string): string {
  return ctx.secrets.digest('token', token);
}

export async function issueToken(ctx: Context, userId: string): Promise<string> {
  const token = randomToken();
  await ctx.db
    .insert(tokens)
    .values({ hash: hashToken(ctx, token), userId, expiresAt: secondsAfter(ctx.now, TOKEN_IDLE_SECONDS) });
  return token;
}

export async function renewToken(ctx: Context, tokenHash: string): Promise<void> {
  await ctx.db
    .update(tokens)
    .set({ expiresAt: secondsAfter(ctx.now, TOKEN_IDLE_SECONDS) })
    .where(eq(tokens.hash, tokenHash));
}

export async function revokeToken(ctx: Context, tokenHash: string): Promise<void> {
  await ctx.db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

export async function revokeAllTokens(ctx: Context, userId: string, exceptHash?: string): Promise<void> {
  await ctx.db
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), exceptHash ? ne(tokens.hash, exceptHash) : undefined));
}
