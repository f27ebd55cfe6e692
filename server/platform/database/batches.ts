import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from './database';
import { preparedSql } from './queries';

const MAX_BATCH_ITEMS = 100;
/** A batch that waits on a lock holds up the next for no longer than this. */
const OVERTAKE_AFTER_MS = 25;

interface Waiter<Item, Result> {
  ctx: Context;
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Line<Item, Result> {
  waiters: Waiter<Item, Result>[];
  isMoving: boolean;
}

/**
 * Serves the calls that arrive together, or while an earlier batch is under way, with one trip to the database.
 * A call that arrives alone waits for nothing. `run` gives a result for each item, in their order.
 * An item that `clashes` with one in the batch is left for the next.
 */
export function batched<Item, Result>(
  run: (ctx: Context, items: Item[]) => Promise<Result[]>,
  clashes: (one: Item, other: Item) => boolean = () => false,
): (ctx: Context, item: Item) => Promise<Result> {
  // A transaction has a handle of its own, so its calls never share a batch with anyone else's.
  const lines = new WeakMap<Db, Line<Item, Result>>();

  function move(line: Line<Item, Result>): void {
    const batch: Waiter<Item, Result>[] = [];
    line.waiters = line.waiters.filter((waiter) => {
      const fits = batch.length < MAX_BATCH_ITEMS && !batch.some(({ item }) => clashes(item, waiter.item));
      return !(fits && batch.push(waiter));
    });
    const newest = batch.at(-1);
    line.isMoving = newest !== undefined;
    if (!newest) return;

    let hasMovedOn = false;
    function moveOn(): void {
      clearTimeout(overtaking);
      if (!hasMovedOn) setImmediate(move, line);
      hasMovedOn = true;
    }
    const overtaking = setTimeout(moveOn, OVERTAKE_AFTER_MS);
    const items = batch.map(({ item }) => item);
    void run(newest.ctx, items)
      .then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index] as Result)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      )
      .finally(moveOn);
  }

  return (ctx, item) =>
    new Promise((resolve, reject) => {
      const line = lines.get(ctx.db) ?? { waiters: [], isMoving: false };
      lines.set(ctx.db, line);
      line.waiters.push({ ctx, item, resolve, reject });
      if (!line.isMoving) setImmediate(move, line);
      line.isMoving = true;
    });
}

/** A batch's items as the table `asked`. `columns` gives the SQL types of their fields. */
export function askedTable(columns: string): SQL {
  return sql`jsonb_to_recordset(${sql.placeholder('asked')}::text::jsonb) as asked (position int, ${sql.raw(columns)})`;
}

/** A batched query that reads `askedTable` and gives at most one row for each item, with its `position`. */
export function batchedSql<Item extends object, Row>(
  query: SQL,
  clashes?: (one: Item, other: Item) => boolean,
): (ctx: Context, item: Item) => Promise<Row | undefined> {
  const select = preparedSql<Row & { position: number }>(query);
  return batched(async (ctx, items) => {
    const rows: (Row | undefined)[] = [];
    const asked = JSON.stringify(items.map((item, position) => ({ position, ...item })));
    for (const row of await select(ctx, { asked })) rows[row.position] = row;
    return rows;
  }, clashes);
}

/** `batchedSql` for the common case: a query for one row, written as if for one item, which it knows as `asked`. */
export function batchedLookup<Item extends object, Row>(
  columns: string,
  query: SQL,
): (ctx: Context, item: Item) => Promise<Row | undefined> {
  return batchedSql(sql`select position, found.* from ${askedTable(columns)}, lateral (${query} limit 1) as found`);
}
