import type { Parsed } from './parsed';
import { countOf } from './text';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export function secondsAfter(moment: Date, seconds: number): Date {
  return new Date(moment.getTime() + seconds * 1000);
}

export function daysAfter(moment: Date, days: number): Date {
  return secondsAfter(moment, days * DAY_SECONDS);
}

export function secondsBetween(earlier: Date, later: Date): number {
  return Math.ceil((later.getTime() - earlier.getTime()) / 1000);
}

/** Rounds up, so that nobody comes back too early. */
export function describeWait(seconds: number): string {
  if (seconds < MINUTE_SECONDS) return countOf(seconds, 'second');
  if (seconds <= HOUR_SECONDS) return countOf(Math.ceil(seconds / MINUTE_SECONDS), 'minute');
  return countOf(Math.ceil(seconds / HOUR_SECONDS), 'hour');
}

/** "20 January 2027", for pages and messages, whose reader's time zone is not known. */
export function describeDay(moment: Date): string {
  return moment.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

/** Reads "14" or "14 days". */
export function parseDays(typed: string, maxDays: number): Parsed<number> {
  const value = Number(/^(\d+)\s*(days?)?$/i.exec(typed.normalize('NFKC').trim())?.[1]);
  return value >= 1 && value <= maxDays ? { value } : { problem: `Enter a whole number of days from 1 to ${maxDays}.` };
}
