import type { CallName, ReplyOf, RequestOf } from '@vouch/contract/api';
import { useSession } from '@/stores/session';
import { ApiError, unconfirmed } from './errors';
import { type AnyRequest, send } from './transport';
import { beginWrite, endWrite, resumeWrite, type UnresolvedWrite } from './unresolved-writes';

export type ReadName = Extract<CallName, `GET ${string}`>;
export type WriteName = Exclude<CallName, ReadName>;

/** The request may be left out where the call needs none. */
export type RequestArgs<Name extends CallName, Options> =
  object extends RequestOf<Name>
    ? [request?: RequestOf<Name>, options?: Options]
    : [request: RequestOf<Name>, options?: Options];

interface CallOptions {
  /** An idempotency key that the caller stores itself, as a draft does. `null` sends none, for a harmless repeat. */
  key?: string | null;
}

const readJson = (response: Response): Promise<unknown> => response.json();

/** These refusals are made before the server looks at the key, so they say nothing of an earlier attempt. */
function isTurnedAwayEarly({ status, code, field }: ApiError): boolean {
  return [401, 403, 429].includes(status) || /(^|_)(pin|code|device)/.test(`${code}_${field}`);
}

async function sendWithKey(name: string, request: AnyRequest, key: string): Promise<unknown> {
  try {
    return await send(name, request, readJson, key);
  } catch (error) {
    throw error instanceof ApiError && !error.isRefusal ? unconfirmed(error.status) : error;
  }
}

async function write(name: WriteName, request: AnyRequest): Promise<unknown> {
  const attempt = await beginWrite(name, request);
  try {
    const reply = await sendWithKey(name, request, attempt.key);
    await endWrite(attempt, 'succeeded');
    return reply;
  } catch (error) {
    const isDefinite = error instanceof ApiError && error.isRefusal && !(attempt.isRepeat && isTurnedAwayEarly(error));
    await endWrite(attempt, isDefinite ? 'refused' : 'unknown');
    if (!isDefinite && error instanceof ApiError) error.unresolved = attempt;
    throw error;
  }
}

/** Makes a call by its name in the contract. Rejects with an `ApiError`. */
export function call<Name extends CallName>(
  name: Name,
  ...args: RequestArgs<Name, CallOptions>
): Promise<ReplyOf<Name>>;
export function call(name: CallName, request: unknown = {}, { key }: CallOptions = {}): Promise<unknown> {
  const parts = request as AnyRequest;
  if (name.startsWith('GET ') || !useSession.getState().token || key === null) return send(name, parts, readJson);
  return key ? sendWithKey(name, parts, key) : write(name as WriteName, parts);
}

/** Sends an unresolved write again under its key. `secrets` puts back what was not stored, such as the PIN. */
export function retryWrite(unresolved: UnresolvedWrite, secrets: Record<string, unknown> = {}): Promise<unknown> {
  const { name, request } = unresolved;
  resumeWrite(unresolved);
  return write(name, { ...request, body: { ...request.body, ...secrets } });
}
