import { TOKEN_IDLE_SECONDS } from '@vouch/contract/rules/accounts';
import { HOUR_SECONDS, secondsAfter, secondsBetween } from '@vouch/contract/rules/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller, Context } from '../platform/context';
import { batchedLookup } from '../platform/database/lookups';
import { isKeyUsed } from '../platform/http/idempotency';
import { randomToken } from '../platform/secrets';
import { typeOf, type UserRow } from './people';
import { tokens } from './tables';

export async function issueToken(ctx: Context, userId: string): Promise<string> {
  const token = randomToken();
  await ctx.db
    .insert(tokens)
    .values({ hash: ctx.secrets.digest('token', token), userId, expiresAt: secondsAfter(ctx.now, TOKEN_IDLE_SECONDS) });
  return token;
}

type TokenRow = Omit<Caller, 'tokenHash'> & Pick<UserRow, 'type'> & { expiresAtMs: number };

// The request's idempotency key is looked up here too, which saves every write a trip to the database.
const selectByToken = batchedLookup<{ tokenHash: string; key?: string }, TokenRow>(
  '"tokenHash" text, key text',
  sql`select users.id, contact, type, status, onboarded_at is not null as onboarded,
      extract(epoch from expires_at) * 1000 as "expiresAtMs", ${isKeyUsed(sql`users.id`, sql`asked.key`)} as "hasUsedKey"
    from tokens join users on users.id = user_id where hash = asked."tokenHash" and contact is not null`,
);

export async function findCaller(ctx: Context, token: string, key?: string): Promise<Caller | undefined> {
  const tokenHash = ctx.secrets.digest('token', token);
  const [row] = await selectByToken(ctx, { tokenHash, key });
  if (!row || row.expiresAtMs <= ctx.now.getTime()) return undefined;
  const renewedTo = secondsAfter(ctx.now, TOKEN_IDLE_SECONDS);
  // Renewing hourly keeps a write off nearly every request.
  if (secondsBetween(new Date(row.expiresAtMs), renewedTo) > HOUR_SECONDS) {
    await ctx.db.update(tokens).set({ expiresAt: renewedTo }).where(eq(tokens.hash, tokenHash));
  }
  const { id, contact, status, onboarded, hasUsedKey } = row;
  return { id, contact, type: typeOf(ctx, row), status, onboarded, hasUsedKey, tokenHash };
}

export async function revokeToken(ctx: Context, tokenHash: string): Promise<void> {
  await ctx.db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

export async function revokeAllTokens(ctx: Context, userId: string, exceptHash?: string): Promise<void> {
  await ctx.db
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), exceptHash ? ne(tokens.hash, exceptHash) : undefined));
}
