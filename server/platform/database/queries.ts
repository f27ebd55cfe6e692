import { is, Placeholder, type Query, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { type Db, DRIZZLE_OPTIONS } from './database';

/** Runs SQL that the query builder cannot say. Times come back as strings. */
export async function queryRows<Row>(ctx: Pick<Context, 'db'>, query: SQL): Promise<Row[]> {
  return ((await ctx.db.execute(query)) as { rows: Row[] }).rows;
}

/** For a query that always gives a row. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('A query that always gives a row gave none');
  return row;
}

/** Like `inArray`, with one parameter however long the list. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** `isAnyOf` for a prepared query. The subquery hides the list's length, or a short one would be planned at every call. */
export function isAnyOfIds(column: SQLWrapper, placeholder = 'ids'): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholder)}::uuid[])::uuid[])`;
}

/** For a limited, locking subquery. With `in`, the planner may run it again for each row, and pass its limit. */
export function isPickedBy(column: SQLWrapper, subquery: SQLWrapper): SQL {
  return sql`${column} = any(array${subquery})`;
}

/** The `now` that a prepared query is run with, typed for where PostgreSQL cannot tell. */
export const preparedNow = sql`${sql.placeholder('now')}::timestamptz`;

let preparedCount = 0;

/**
 * For queries on hot paths: built once for each connection instead of once for each call, and planned once by
 * PostgreSQL. `build` marks its values with `sql.placeholder`.
 */
export function prepared<Result>(
  build: (db: Db) => { prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> } },
): (ctx: Pick<Context, 'db'>, values: Record<string, unknown>) => Promise<Result> {
  const name = `q${(preparedCount += 1)}`;
  const queries = new WeakMap<Db, ReturnType<ReturnType<typeof build>['prepare']>>();
  return ({ db }, values) => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);
    return query.execute(values);
  };
}

/** Drizzle makes a parameter of each mention of a placeholder, and both sides would convert each one. */
function shareParameters({ sql: text, params }: Query): Query {
  const nameOf = (param: unknown): unknown => (is(param, Placeholder) ? param.name : Symbol());
  const names = params.map(nameOf);
  const shared = [...new Set(names)];
  return {
    sql: text.replace(/\$(\d+)/g, (_, number: string) => `$${shared.indexOf(names[Number(number) - 1]) + 1}`),
    params: shared.map((name) => params[names.indexOf(name)]),
  };
}

/** `prepared`, for SQL that the query builder cannot say. */
export function preparedSql<Row>(
  query: SQL,
): (ctx: Pick<Context, 'db'>, values: Record<string, unknown>) => Promise<Row[]> {
  const compiled = shareParameters(new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(query));
  const run = prepared((db) => ({ prepare: (name) => db._.session.prepareQuery(compiled, undefined, name, false) }));
  return async (ctx, values) => ((await run(ctx, values)) as { rows: Row[] }).rows;
}

/** Makes transactions that name the same thing take turns, for rules that count rows before adding one. */
export async function takeTurn(ctx: Context, name: string): Promise<void> {
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

const lockShared = preparedSql(
  sql`select pg_advisory_xact_lock_shared(hashtextextended(name, 0)) from unnest(${sql.placeholder('names')}::text[]) as name`,
);

/** Waits for whoever has taken one of these turns, and keeps the next waiting. Those who only share it run side by side. */
export async function shareTurns(ctx: Context, names: string[]): Promise<void> {
  await lockShared(ctx, { names: names.toSorted() });
}
