import type { Context } from '../context';
import type { Refusal } from '../refusal';
import { defineWrite, runWrites, type Statement, type Write } from './writes';

interface Question {
  guardOf(items: object[]): Write;
  clashes(one: object, other: object): boolean;
}

/** A question about one request that goes to the database with its writes, which saves a trip when all is well. */
export interface Check {
  question: Question;
  item: object;
  /** Runs when the check gave a row, outside any transaction. With no refusal, the request goes on. */
  review(finding: unknown): Refusal | Promise<Refusal | undefined>;
}

/** Why a request's writes did not run. */
export interface Holdup {
  /** Absent if another request was the cause. */
  review?(): ReturnType<Check['review']>;
  /** Those that did not run either. */
  checksLeft: Check[];
}

/**
 * `build` is as for a write, and gets the items with their `position`. Its query gives a row, with that position, only
 * for an item that needs a review. Items that `clash` are never in one statement.
 */
export function defineCheck<Item extends object, Finding>(
  build: Statement['build'],
  clashes: (one: Item, other: Item) => boolean = () => false,
): (item: Item, review: (finding: Finding) => ReturnType<Check['review']>) => Check {
  const question: Question = { guardOf: defineWrite<object[]>(build), clashes };
  return (item, review) => ({ question, item, review });
}

/** Requests share a statement only if they ask the same questions. So those that ask none are never held back. */
export function checksClash(ones: Check[], others: Check[]): boolean {
  return (
    ones.length !== others.length ||
    ones.some(({ question, item }, index) => {
      const other = others[index];
      return question !== other?.question || question.clashes(item, other.item);
    })
  );
}

/**
 * Runs the checks of some requests and then their writes, as one statement. The first check to give a row stops the
 * rest for all of them, and what it changed itself is kept. Then each request gets its holdup.
 */
export async function runCheckedWrites(
  ctx: Context,
  writes: Write[],
  requests: Check[][],
  lockWaitMs?: number,
): Promise<Holdup[] | undefined> {
  const guards = (requests[0] ?? []).map(({ question }, index) =>
    question.guardOf(requests.map((checks, position) => ({ position, ...checks[index]?.item }))),
  );
  const objection = await runWrites(ctx, writes, { guards, lockWaitMs });
  if (!objection) return undefined;
  return requests.map((checks, position) => {
    const [check, ...checksLeft] = checks.slice(objection.guardIndex);
    const finding = objection.rows.find((row) => row.position === position);
    return { review: check && finding && (() => check.review(finding)), checksLeft };
  });
}
