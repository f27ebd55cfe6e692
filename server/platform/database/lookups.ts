import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { batched } from './batches';
import { preparedSql } from './queries';

/** A batch's items as the table `asked`. `columns` gives the SQL types of their fields. */
export function askedTable(columns: string, items = sql`${sql.placeholder('asked')}::text::jsonb`): SQL {
  return sql`jsonb_to_recordset(${items}) as asked (position int, ${sql.raw(columns)})`;
}

/** Batches a prepared query that reads `askedTable`, and may read `now`. Each item gets the rows with its `position`. */
export function batchedRows<Item extends object, Row extends { position: number }>(
  select: (ctx: Context, values: Record<string, unknown>) => Promise<Row[]>,
  clashes?: (one: Item, other: Item) => boolean,
): (ctx: Context, item: Item) => Promise<Row[]> {
  return batched(async (ctx, items) => {
    const asked = JSON.stringify(items.map((item, position) => ({ position, ...item })));
    const results = items.map((): Row[] => []);
    for (const row of await select(ctx, { asked, now: ctx.now })) results[row.position]?.push(row);
    return results;
  }, clashes);
}

/** `batchedRows` for the common case: SQL written as if for one item, which it knows as `asked`. */
export function batchedLookup<Item extends object, Row>(
  columns: string,
  query: SQL,
): (ctx: Context, item: Item) => Promise<Row[]> {
  // `offset 0` keeps it a lookup for each item. As a join, it would be planned for 100 items and might scan a table.
  return batchedRows(
    preparedSql<Row & { position: number }>(
      sql`select position, found.* from ${askedTable(columns)}, lateral (${query} offset 0) as found`,
    ),
  );
}

/** Batches a query for the rows of some `ids`, which must allow for `MAX_BATCH_ITEMS` of them. */
export function batchedById<Row>(
  select: (ctx: Context, values: Record<string, unknown>) => Promise<Row[]>,
  idOf: (row: Row) => string,
): (ctx: Context, id: string) => Promise<Row | undefined> {
  return batched(async (ctx, ids) => {
    const rows = new Map((await select(ctx, { ids })).map((row) => [idOf(row), row]));
    return ids.map((id) => rows.get(id));
  });
}
