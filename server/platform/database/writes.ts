import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type DatabaseFault, faultOf } from './errors';
import { onlyRow, preparedSql } from './queries';

export interface Statement {
  id: number;
  build(input: SQL, now: SQL): SQL | { parts: SQL; last: SQL };
  explain?(fault: DatabaseFault): Error | undefined;
}

/** A change that reads nothing back, held as a value so that several can go to the database at once. */
export interface Write {
  statement: Statement;
  input: object;
}

/** A row that a guard gave. */
interface GuardRow {
  guardIndex: number;
  row: Record<string, unknown>;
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

const now = sql`${sql.placeholder('now')}::timestamptz`;

function defineStep({ statement }: Write, index: number, isGuarded: boolean): SQL {
  const name = sql.raw(`step_${index}`);
  const input = sql`${sql.placeholder(String(index))}::text::jsonb`;
  const built = statement.build(isGuarded ? sql`(select ${input} where not exists (select from guarded))` : input, now);
  return 'parts' in built ? sql`${built.parts}, ${name} as (${built.last})` : sql`${name} as (${built})`;
}

function combine(guards: Write[], writes: Write[]): ReturnType<typeof preparedSql<{ guardRows?: GuardRow[] | null }>> {
  const isGuarded = guards.length > 0;
  const guardRows = guards.map(
    (_, index) => `select ${index} as "guardIndex", to_jsonb(step) as row from step_${index} as step`,
  );
  const definitions = [
    ...guards.map((guard, index) => defineStep(guard, index, false)),
    ...(isGuarded ? [sql.raw(`guarded as (${guardRows.join(' union all ')})`)] : []),
    ...writes.map((write, index) => defineStep(write, guards.length + index, isGuarded)),
  ];
  // Counting the rows of each step is what makes them run, and in this order.
  const counts = writes.map((_, index) => `(select count(*) from step_${guards.length + index})`).join(' + ');
  const columns = isGuarded ? `(select jsonb_agg(guarded) from guarded) as "guardRows", ${counts}` : counts;
  return preparedSql(sql`with ${sql.join(definitions, sql`, `)} select ${sql.raw(columns)}`);
}

const combinations = new Map<string, ReturnType<typeof combine>>();

/**
 * Runs writes in their order as one statement, so they are all or nothing with no transaction around them.
 * They do not see each other's rows, and no two may change the same row. A write of an empty list is left out.
 * `guards` run first. If they give any rows, each write gets null as its input and must do nothing. Gives those rows.
 */
export async function runWrites(ctx: Context, allWrites: Write[], guards: Write[] = []): Promise<GuardRow[]> {
  const writes = allWrites.filter(({ input }) => !Array.isArray(input) || input.length > 0);
  if (writes.length === 0) return [];
  const steps = [...guards, ...writes];
  const shape = `${guards.length}:${steps.map(({ statement }) => statement.id).join()}`;
  const run = combinations.get(shape) ?? combine(guards, writes);
  combinations.set(shape, run);
  const values: Record<string, unknown> = { now: ctx.now };
  steps.forEach(({ input }, index) => (values[index] = JSON.stringify(input)));
  try {
    return onlyRow(await run(ctx, values)).guardRows ?? [];
  } catch (error) {
    throw writes.map(({ statement }) => statement.explain?.(faultOf(error))).find(Boolean) ?? error;
  }
}
