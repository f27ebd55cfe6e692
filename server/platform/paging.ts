import { asc, desc, gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export const PAGE_SIZE = 20;

/** The limit for a page's query. The extra row tells whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function olderThan(idColumn: PgColumn, cursor: string | undefined): SQL | undefined {
  return cursor ? lt(idColumn, cursor) : undefined;
}

export function newerThan(idColumn: PgColumn, cursor: string | undefined): SQL | undefined {
  return cursor ? gt(idColumn, cursor) : undefined;
}

/** For a list whose direction depends on its filter: what waits comes oldest first, and history newest first. */
export function pagingOf(
  idColumn: PgColumn,
  cursor: string | undefined,
  isOldestFirst: boolean,
): { isPastCursor: SQL | undefined; order: SQL } {
  return isOldestFirst
    ? { isPastCursor: newerThan(idColumn, cursor), order: asc(idColumn) }
    : { isPastCursor: olderThan(idColumn, cursor), order: desc(idColumn) };
}

/** Cuts rows that were fetched with one to spare. */
export function toPage<Row extends { id: string }>(rows: Row[], size = PAGE_SIZE): Page<Row> {
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? (items.at(-1)?.id ?? null) : null };
}
