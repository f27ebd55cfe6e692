import { TOKEN_IDLE_SECONDS } from '@vouch/contract/rules/accounts';
import { HOUR_SECONDS, secondsAfter, secondsBetween } from '@vouch/contract/rules/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller, Context } from '../platform/context';
import { prepared } from '../platform/database/queries';
import { randomToken } from '../platform/secrets';
import { typeOf } from './people';
import { tokens, users } from './tables';

export async function issueToken(ctx: Context, userId: string): Promise<string> {
  const token = randomToken();
  await ctx.db
    .insert(tokens)
    .values({ hash: ctx.secrets.digest('token', token), userId, expiresAt: secondsAfter(ctx.now, TOKEN_IDLE_SECONDS) });
  return token;
}

const selectByToken = prepared((db) =>
  db
    .select({
      id: users.id,
      contact: users.contact,
      type: users.type,
      status: users.status,
      onboardedAt: users.onboardedAt,
      expiresAt: tokens.expiresAt,
    })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(eq(tokens.hash, sql.placeholder('tokenHash'))),
);

export async function findCaller(ctx: Context, token: string): Promise<Caller | undefined> {
  const tokenHash = ctx.secrets.digest('token', token);
  const [row] = await selectByToken(ctx, { tokenHash });
  if (!row?.contact || row.expiresAt <= ctx.now) return undefined;
  const renewedTo = secondsAfter(ctx.now, TOKEN_IDLE_SECONDS);
  // Renewing hourly keeps a write off nearly every request.
  if (secondsBetween(row.expiresAt, renewedTo) > HOUR_SECONDS) {
    await ctx.db.update(tokens).set({ expiresAt: renewedTo }).where(eq(tokens.hash, tokenHash));
  }
  return {
    id: row.id,
    contact: row.contact,
    type: typeOf(ctx, row),
    status: row.status,
    onboarded: row.onboardedAt !== null,
    tokenHash,
  };
}

export async function revokeToken(ctx: Context, tokenHash: string): Promise<void> {
  await ctx.db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

export async function revokeAllTokens(ctx: Context, userId: string, exceptHash?: string): Promise<void> {
  await ctx.db
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), exceptHash ? ne(tokens.hash, exceptHash) : undefined));
}
