import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context, UserContext } from '../context';
import { prepared } from '../database/queries';
import { defineWrite, type Write } from '../database/writes';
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

function readKey(ctx: UserContext, request: FastifyRequest): IdempotencyKey | undefined {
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
async function findResult(ctx: Context, key: IdempotencyKey): Promise<string | undefined> {
  const [stored] = await selectKey(ctx, { id: key.id });
  if (stored && stored.fingerprint !== key.fingerprint) {
    throw new Refusal(422, {
      code: 'idempotency_key_reused',
      message: 'That Idempotency-Key was already used for a different request.',
    });
  }
  return stored?.resultId;
}

export function isKeyUsed(userId: SQL, key: SQL): SQL {
  return sql`(select true from idempotency_keys as used where used.id = ${userId} || ':' || ${key}) is not null`;
}

// In the order of ids, so that two batches with the same keys cannot deadlock.
const insertKeys = defineWrite<(IdempotencyKey & { resultId: string })[]>(
  (results, now) => sql`
    insert into idempotency_keys (id, fingerprint, result_id, expires_at)
    select *, ${now} + ${sql.raw(`interval '${KEY_LIFE_SECONDS} seconds'`)}
    from jsonb_to_recordset(${results}) as result (id text collate "C", fingerprint text, "resultId" text)
    order by id returning 1`,
);

/** Fails when a twin of a request got there first, which undoes the request's effect. */
export function keysWrite(results: { key?: IdempotencyKey; resultId: string }[]): Write {
  return insertKeys(results.flatMap(({ key, resultId }) => (key ? { resultId, ...key } : [])));
}

/**
 * Runs `act` unless the request's key has a result already, and gives the one result that the key ever has.
 * For a caller who was only recalled, `admit` must pass before they are shown an earlier result.
 */
export async function actOnce(
  ctx: UserContext,
  request: FastifyRequest,
  act: (key?: IdempotencyKey) => Promise<string>,
  admit?: () => Promise<unknown>,
): Promise<string> {
  const key = readKey(ctx, request);
  const earlier = key && ctx.user.hasUsedKey ? await findResult(ctx, key) : undefined;
  if (earlier !== undefined) return earlier;
  try {
    return await act(key);
  } catch (error) {
    // A twin that ran beside this request may be why it failed: it took the key, or spent the coins.
    const twins = key && (await findResult(ctx, key));
    if (twins === undefined) throw error;
    await admit?.();
    return twins;
  }
}

export async function eraseIdempotencyKeys(ctx: Context, userId: string): Promise<void> {
  // ";" follows ":", so this is every id that starts with the user's.
  await ctx.db
    .delete(idempotencyKeys)
    .where(and(gt(idempotencyKeys.id, `${userId}:`), lt(idempotencyKeys.id, `${userId};`)));
}
