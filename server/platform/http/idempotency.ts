import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context, UserContext } from '../context';
import { prepared } from '../database/queries';
import { invalid, Refusal } from '../refusal';
import { idempotencyKeys } from '../tables';

const KEY_LIFE_SECONDS = 30 * DAY_SECONDS;
const MAX_KEY_CHARACTERS = 255;

/** A retry may confirm itself afresh, so these are no part of what makes two requests the same. */
const PROOFS = new Set(['pin', 'code', 'newCode', 'deviceSecret']);

export interface IdempotencyKey {
  id: string;
  fingerprint: string;
}

export function readKey(ctx: UserContext, request: FastifyRequest): IdempotencyKey | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return undefined;
  if (key.length === 0 || key.length > MAX_KEY_CHARACTERS) {
    throw invalid('bad_idempotency_key', `An Idempotency-Key has 1 to ${MAX_KEY_CHARACTERS} characters.`);
  }
  const fields = Object.entries(request.body ?? {}).filter(([name]) => !PROOFS.has(name));
  const content = JSON.stringify([request.method, request.routeOptions.url, request.params, fields]);
  return { id: `${ctx.user.id}:${String(key)}`, fingerprint: ctx.secrets.digest('request', content) };
}

const selectKey = prepared((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(eq(idempotencyKeys.id, sql.placeholder('id'))),
);

/** The result of the first success under this key, if there was one. */
export async function findResult(ctx: Context, key: IdempotencyKey): Promise<string | undefined> {
  const [stored] = await selectKey(ctx, { id: key.id });
  if (stored && stored.fingerprint !== key.fingerprint) {
    throw new Refusal(422, {
      code: 'idempotency_key_reused',
      message: 'That Idempotency-Key was already used for a different request.',
    });
  }
  return stored?.resultId;
}

const insertKey = prepared((db) =>
  db.insert(idempotencyKeys).values({
    id: sql.placeholder('id'),
    fingerprint: sql.placeholder('fingerprint'),
    resultId: sql.placeholder('resultId'),
    expiresAt: sql.placeholder('expiresAt'),
  }),
);

/** Throws when a twin of this request got there first, which rolls this one's effect back. */
export async function storeResult(ctx: Context, key: IdempotencyKey, resultId: string): Promise<void> {
  await insertKey(ctx, { ...key, resultId, expiresAt: secondsAfter(ctx.now, KEY_LIFE_SECONDS) });
}

export async function eraseIdempotencyKeys(ctx: Context, userId: string): Promise<void> {
  // ";" follows ":", so this is every id that starts with the user's.
  await ctx.db
    .delete(idempotencyKeys)
    .where(and(gt(idempotencyKeys.id, `${userId}:`), lt(idempotencyKeys.id, `${userId};`)));
}
