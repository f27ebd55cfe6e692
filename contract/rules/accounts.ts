import type { Parsed } from './parsed';
import { DAY_SECONDS, MINUTE_SECONDS } from './time';

export const CODE_LIMITS = {
  lifeSeconds: 10 * MINUTE_SECONDS,
  wrongTriesBeforeLock: 5,
  lockSeconds: 15 * MINUTE_SECONDS,
  wrongTriesPerDay: 20,
  sendsPerWindow: 5,
  sendWindowSeconds: 15 * MINUTE_SECONDS,
} as const;

export const TOKEN_IDLE_SECONDS = 90 * DAY_SECONDS;
export const MIN_INTERESTS = 3;
export const MAX_NAME_CHARACTERS = 60;
export const MAX_BIO_CHARACTERS = 200;
const MAX_HANDLE_CHARACTERS = 30;
export const MAX_REASON_CHARACTERS = 300;
export const DELETED_USER_NAME = 'Deleted user';

/** Reads a one-time code or a PIN, which people paste with spaces or a dash. */
export function parseSixDigits(typed: string, noun: 'code' | 'PIN'): Parsed<string> {
  const value = typed.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d{6}$/.test(value) ? { value } : { problem: `The ${noun} has six digits.` };
}

export function parseHandle(typed: string): Parsed<string> {
  const value = typed.trim().replace(/^@/, '').toLowerCase();
  if (value.length < 3 || value.length > MAX_HANDLE_CHARACTERS) {
    return { problem: `A handle has 3 to ${MAX_HANDLE_CHARACTERS} characters.` };
  }
  return /^[a-z0-9_.]+$/.test(value) ? { value } : { problem: 'A handle has only letters a to z, digits, _ and dots.' };
}
