import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type DatabaseFault, faultOf } from './errors';
import { onlyRow, preparedSql, preparedNow } from './queries';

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

/** The rows of the first guard that gave any. */
interface Objection {
  guardIndex: number;
  rows: Record<string, unknown>[];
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

/** The step gets null as its input if any of the first `guardCount` steps gave a row. */
function defineStep({ statement }: Write, index: number, guardCount: number): SQL {
  const name = sql.raw(`step_${index}`);
  const given = sql`${sql.placeholder(String(index))}::text::jsonb`;
  const areSilent = Array.from({ length: guardCount }, (_, guard) => `not exists (select from step_${guard})`);
  const input = guardCount > 0 ? sql`case when ${sql.raw(areSilent.join(' and '))} then ${given} end` : given;
  const built = statement.build(input, preparedNow);
  return 'parts' in built ? sql`${built.parts}, ${name} as (${built.last})` : sql`${name} as (${built})`;
}

/** For each guard, its rows. */
type Findings = Objection['rows'][];

function combine(
  steps: Write[],
  guardCount: number,
  lockWaitMs?: number,
): ReturnType<typeof preparedSql<{ findings?: Findings }>> {
  const definitions = steps.map((step, index) => defineStep(step, index, Math.min(index, guardCount)));
  // Reading each step's rows is what makes them run, and in this order.
  const reads = steps.map((_, index) => `array(select ${index < guardCount ? 'step' : 1} from step_${index} as step)`);
  const columns = [
    ...(lockWaitMs ? [`set_config('lock_timeout', '${lockWaitMs}', true)`] : []),
    ...(guardCount > 0 ? [`json_build_array(${reads.slice(0, guardCount).join(', ')}) as findings`] : []),
    reads
      .slice(guardCount)
      .map((read) => `cardinality(${read})`)
      .join(' + '),
  ];
  return preparedSql(sql`with ${sql.join(definitions, sql`, `)} select ${sql.raw(columns.join(', '))}`);
}

const combinations = new Map<string, ReturnType<typeof combine>>();

interface WriteOptions {
  /** These run first. Once one gives a row, every later guard and write gets null as its input, and must do nothing. */
  guards?: Write[];
  /** The statement fails if it waits longer than this for a lock. */
  lockWaitMs?: number;
}

/**
 * Runs writes in their order as one statement, so they are all or nothing with no transaction around them.
 * They do not see each other's rows, and no two may change the same row. A write of an empty list is left out.
 */
export async function runWrites(
  ctx: Context,
  allWrites: Write[],
  { guards = [], lockWaitMs }: WriteOptions = {},
): Promise<Objection | undefined> {
  const writes = allWrites.filter(({ input }) => !Array.isArray(input) || input.length > 0);
  if (writes.length === 0) {
    if (guards.length > 0) throw new Error('Guards were given with nothing to write');
    return undefined;
  }
  const steps = [...guards, ...writes];
  const shape = `${lockWaitMs}:${guards.length}:${steps.map(({ statement }) => statement.id).join()}`;
  const run = combinations.get(shape) ?? combine(steps, guards.length, lockWaitMs);
  combinations.set(shape, run);
  const values: Record<string, unknown> = { now: ctx.now };
  steps.forEach(({ input }, index) => (values[index] = JSON.stringify(input)));
  try {
    const { findings = [] } = onlyRow(await run(ctx, values));
    return findings.map((rows, guardIndex) => ({ guardIndex, rows })).find(({ rows }) => rows.length > 0);
  } catch (error) {
    throw writes.map(({ statement }) => statement.explain?.(faultOf(error))).find(Boolean) ?? error;
  }
}
