import { hash } from 'node:crypto';
import { TOKEN_IDLE_SECONDS } from '@vouch/contract/rules/accounts';
import { HOUR_SECONDS } from '@vouch/contract/rules/time';
import { sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';
import type { Caller, Context } from '../platform/context';
import { defineCheck } from '../platform/database/checks';
import { askedTable, batchedLookup } from '../platform/database/lookups';
import { preparedNow } from '../platform/database/queries';
import type { Callers } from '../platform/http/access';
import { isKeyUsed } from '../platform/http/idempotency';
import { typeOf, type UserRow } from './people';
import { hashToken, renewToken } from './tokens';

const MAX_REMEMBERED = 20_000;

interface Asked {
  tokenHash: string;
  key?: string;
}

type TokenRow = Omit<Caller, 'tokenHash'> & Pick<UserRow, 'type'> & { needsRenewal: boolean; isOrdinary: boolean };

const ASKED_COLUMNS = '"tokenHash" text, key text';

// The request's idempotency key is looked up here too, which saves every write a trip to the database.
// Renewing hourly keeps a write off nearly every request.
const callerOfToken = sql`
  select users.id, contact, type, status, onboarded_at is not null as onboarded,
    ${isKeyUsed(sql`users.id`, sql`asked.key`)} as "hasUsedKey",
    expires_at < ${preparedNow} + ${sql.raw(`interval '${TOKEN_IDLE_SECONDS - HOUR_SECONDS} seconds'`)} as "needsRenewal",
    status = 'active' and onboarded_at is not null as "isOrdinary"
  from tokens join users on users.id = user_id
  where hash = asked."tokenHash" and expires_at > ${preparedNow} and contact is not null`;

const selectByToken = batchedLookup<Asked, TokenRow>(ASKED_COLUMNS, callerOfToken);

const findDoubtful = defineCheck<Asked, unknown>(
  (items) => sql`
    select position from ${askedTable(ASKED_COLUMNS, items)}
    where (select "isOrdinary" and not "needsRenewal" and not "hasUsedKey" from (${callerOfToken}) as caller) is not true`,
);

/** Holds only ordinary callers, so that nobody is refused from memory, and no contact, which would outlast an erasure. */
const remembered = new LruMap<Caller>(MAX_REMEMBERED);

/** It never leaves this process, so it needs no key, and costs a quarter of `hashToken`. */
function memoryKeyOf(token: string): string {
  return hash('sha256', token, 'base64');
}

async function findCaller(ctx: Context, token: string, key?: string): Promise<Caller | undefined> {
  const tokenHash = hashToken(ctx, token);
  const [row] = await selectByToken(ctx, { tokenHash, key });
  if (!row?.isOrdinary) remembered.delete(memoryKeyOf(token));
  if (!row) return undefined;
  const { id, contact, status, onboarded, hasUsedKey } = row;
  const caller = { id, contact, type: typeOf(ctx, row), status, onboarded, hasUsedKey, tokenHash };
  if (row.isOrdinary) remembered.set(memoryKeyOf(token), { ...caller, contact: '', hasUsedKey: false });
  if (row.needsRenewal) await renewToken(ctx, tokenHash);
  return caller;
}

export const callers: Callers = {
  find: findCaller,
  recall: (token) => remembered.get(memoryKeyOf(token)),
  check: ({ tokenHash }, key, review) => findDoubtful({ tokenHash, key }, review),
};
