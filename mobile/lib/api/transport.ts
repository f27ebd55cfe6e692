import type { RefusalReply } from '@vouch/contract/api/fields';
import { requestLineOf, type RequestParts } from '@vouch/contract/rules/requests';
import { followServerClock } from '@/lib/clock';
import { reportReachability } from '@/stores/connection';
import { expireSession, useSession } from '@/stores/session';
import { apiUrl } from './address';
import { ApiError, noAnswer } from './errors';

const TIMEOUT_MS = 15_000;

/** Any call's request, without its particular types. */
export interface AnyRequest extends RequestParts {
  body?: Record<string, unknown>;
}

export function authHeaders(token = useSession.getState().token): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Turns a reply that is no success into an error, and ends the sign-in if its token was the cause. */
export function errorFromReply(status: number, text: string, token = useSession.getState().token): ApiError {
  if (status === 401 && token) void expireSession(token);
  try {
    const refusal = JSON.parse(text) as RefusalReply;
    if (status < 500 && refusal.code && refusal.message) return new ApiError(status, refusal);
  } catch {
    // A proxy's own error page says nothing about what the server did.
  }
  return noAnswer(Math.max(status, 500), false);
}

/** Makes one HTTP request. The timeout runs until `read` settles. */
export async function send<Result>(
  name: string,
  request: AnyRequest,
  read: (response: Response) => Promise<Result>,
  key?: string,
): Promise<Result> {
  const { method, path } = requestLineOf(name, request);
  const { token } = useSession.getState();
  const hasBody = method !== 'GET';
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl(path), {
      method,
      signal: timeout.signal,
      headers: {
        ...authHeaders(token),
        ...(hasBody && { 'Content-Type': 'application/json' }),
        ...(key && { 'Idempotency-Key': key }),
      },
      body: hasBody ? JSON.stringify(request.body ?? {}) : undefined,
    });
    reportReachability(response.status < 500);
    if (!response.ok) throw errorFromReply(response.status, await response.text(), token);
    followServerClock(response.headers.get('Date'));
    return await read(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    reportReachability(false);
    throw noAnswer(0, timeout.signal.aborted);
  } finally {
    clearTimeout(timer);
  }
}
