import type { IncomingHttpHeaders } from 'node:http';
import { type CallName, calls } from '@vouch/contract/api';
import type { Call } from '@vouch/contract/api/call';
import type { Caller, Context } from '../context';
import type { Check } from '../database/checks';
import { forbidden, Refusal } from '../refusal';

export interface Callers {
  find(ctx: Context, token: string, idempotencyKey?: string): Promise<Caller | undefined>;
  /** Whose token it was when this process last looked. It proves nothing until `check` has passed. */
  recall(token: string): Caller | undefined;
  /** Calls for the review unless the token is still good, the account active and the key unused. */
  check(caller: Caller, idempotencyKey: string | undefined, review: Check['review']): Check;
}

function tokenIn(headers: IncomingHttpHeaders): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

export function keyIn(headers: IncomingHttpHeaders): string | undefined {
  return headers['idempotency-key']?.toString();
}

/** The only source of a 401, because the app signs out on one. */
async function identify(ctx: Context, headers: IncomingHttpHeaders, callers: Callers): Promise<Caller> {
  const token = tokenIn(headers);
  const caller = token ? await callers.find(ctx, token, keyIn(headers)) : undefined;
  if (!caller) throw new Refusal(401, { code: 'signed_out', message: 'Sign in to go on.' });
  return caller;
}

export function requireActive(status: Caller['status']): void {
  if (status === 'deleted') {
    throw forbidden('account_deleted', 'This account is waiting to be erased. Restore it to go on.');
  }
  if (status === 'frozen') {
    throw forbidden('account_frozen', 'Your account is frozen, so you can browse but not make changes.');
  }
}

function requireAccess(caller: Caller, call: Call, isWrite: boolean): void {
  if (call.access === 'signedIn') return;
  if (caller.status === 'deleted') requireActive(caller.status);
  if (call.access === 'admin' && caller.type !== 'admin') throw forbidden('not_admin', 'Only an admin can do that.');
  if (!isWrite) return;
  if (call.alsoFor !== 'frozen') requireActive(caller.status);
  if (call.access === 'member' && !caller.onboarded && call.alsoFor !== 'onboarding') {
    throw forbidden('onboarding_needed', 'Finish setting up your account first: a name, your interests and the terms.');
  }
}

/** Gives the caller of a call, or refuses them. One who was only recalled must still pass `Callers.check`. */
export async function admitCaller(
  ctx: Context,
  callers: Callers,
  name: CallName,
  headers: IncomingHttpHeaders,
  isRecallEnough = false,
): Promise<Caller> {
  const token = isRecallEnough && tokenIn(headers);
  const caller = (token && callers.recall(token)) || (await identify(ctx, headers, callers));
  requireAccess(caller, calls[name], !name.startsWith('GET'));
  return caller;
}
