import type { RefusalReply } from '@vouch/contract/api/fields';
import { describeWait, secondsBetween } from '@vouch/contract/rules/time';

/** A 4xx whose message is fit to show. Thrown inside a write, it rolls the write back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reply: RefusalReply,
  ) {
    super(reply.message);
  }
}

/** The request is wrong as it stands. `field` names the field to show the message beside. */
export function invalid(code: string, message: string, field?: string): Refusal {
  return new Refusal(400, { code, message, field });
}

export function forbidden(code: string, message: string, field?: string): Refusal {
  return new Refusal(403, { code, message, field });
}

/** Also for what exists but is not the caller's to see. `thing` completes "That … was not found". */
export function notFound(thing: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `That ${thing} was not found.` });
}

/** The request is fine, but the present state does not allow it. */
export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, { code, message, field });
}

/** Adds "Try again in …" to the cause. */
export function tooSoon(code: string, cause: string, now: Date, allowedAt: Date): Refusal {
  const retryAfterSeconds = Math.max(1, secondsBetween(now, allowedAt));
  return new Refusal(429, {
    code,
    message: `${cause} Try again in ${describeWait(retryAfterSeconds)}.`,
    retryAfterSeconds,
  });
}
