import type { RefusalReply } from '@vouch/contract/api/fields';
import type { UnresolvedWrite } from './unresolved-writes';

/** A call that did not succeed. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  /** The request field that the message belongs beside. */
  readonly field?: string;
  readonly retryAfterSeconds?: number;
  readonly receivedAtMs = Date.now();
  /** 0 when no reply came. */
  readonly status: number;
  /** The write whose result is still unknown, for Retry to resume. */
  unresolved?: UnresolvedWrite;

  constructor(status: number, refusal: RefusalReply) {
    super(refusal.message);
    this.status = status;
    this.code = refusal.code;
    this.field = refusal.field;
    this.retryAfterSeconds = refusal.retryAfterSeconds;
  }

  /** True when the server said no, and false when it gave no usable answer, so that Retry makes sense. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && this.code !== 'unconfirmed';
  }
}

export function noAnswer(status: number, didTimeOut: boolean): ApiError {
  if (didTimeOut) return new ApiError(0, { code: 'timeout', message: 'The server took too long to answer.' });
  return status === 0
    ? new ApiError(0, { code: 'unreachable', message: 'The server could not be reached. Check your connection.' })
    : new ApiError(status, { code: 'server_error', message: 'The server had a problem. Try again in a moment.' });
}

/** A write whose answer was lost may well have happened, so it is never called a failure. */
export function unconfirmed(status: number): ApiError {
  return new ApiError(status, {
    code: 'unconfirmed',
    message: 'We could not confirm the result. Retry is safe: it will not happen twice.',
  });
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
