import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type DatabaseFault, faultOf } from './errors';
import { preparedSql } from './queries';

interface Statement {
  id: number;
  build(input: SQL, now: SQL): SQL | { parts: SQL; last: SQL };
  explain?(fault: DatabaseFault): Error | undefined;
}

/** A change that reads nothing back, held as a value so that several can go to the database at once. */
export interface Write {
  statement: Statement;
  input: object;
}

let statementCount = 0;

/**
 * `build` gets the input as `jsonb`, and gives a `select`, or a change with `returning`. Where that needs a `with`,
 * the named `parts` are given apart from the `last` query, because they must stand at the top of the statement.
 * Their names are fixed, so such a write can be in a statement only once.
 * `explain` can turn a fault of this statement into a refusal.
 */
export function defineWrite<Input extends object>(
  build: Statement['build'],
  explain?: Statement['explain'],
): (input: Input) => Write {
  const statement = { id: (statementCount += 1), build, explain };
  return (input) => ({ statement, input });
}

function combine(writes: Write[]): ReturnType<typeof preparedSql> {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const steps = writes.map(({ statement }, index) => ({
    name: sql.raw(`step_${index}`),
    built: statement.build(sql`${sql.placeholder(String(index))}::text::jsonb`, now),
  }));
  const definitions = steps.map(({ name, built }) =>
    'parts' in built ? sql`${built.parts}, ${name} as (${built.last})` : sql`${name} as (${built})`,
  );
  // Counting the rows of each step is what makes them run, and in this order.
  const counts = steps.map(({ name }) => sql`(select count(*) from ${name})`);
  return preparedSql(sql`with ${sql.join(definitions, sql`, `)} select ${sql.join(counts, sql` + `)}`);
}

const combinations = new Map<string, ReturnType<typeof combine>>();

/**
 * Runs writes in their order as one statement, so they are all or nothing with no transaction around them.
 * They do not see each other's rows, and no two may change the same row. A write of an empty list is left out.
 */
export async function runWrites(ctx: Context, allWrites: Write[]): Promise<void> {
  const writes = allWrites.filter(({ input }) => !Array.isArray(input) || input.length > 0);
  if (writes.length === 0) return;
  const shape = writes.map(({ statement }) => statement.id).join();
  const run = combinations.get(shape) ?? combine(writes);
  combinations.set(shape, run);
  const values: Record<string, unknown> = { now: ctx.now };
  writes.forEach(({ input }, index) => (values[index] = JSON.stringify(input)));
  try {
    await run(ctx, values);
  } catch (error) {
    throw writes.map(({ statement }) => statement.explain?.(faultOf(error))).find(Boolean) ?? error;
  }
}
