import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { PAGE_FETCH } from '../paging';
import { prefixQuery } from './text-search';

type Searchable = PgTable & Record<'id' | 'search', PgColumn>;

/** About where reading one more row costs what it saves at the index, in a table of 100,000. */
function rowsTriedFirst(wantedRows: number): number {
  return Math.round(300 * Math.sqrt(wantedRows));
}

/**
 * A subquery of `(id, search)`: the rows `within` a cheap condition that match a tsquery, newest first. Read about
 * `wantedRows` of it.
 *
 * The planner cannot tell a common word from a rare one, and either plan reads the whole table for the other. So the
 * newest rows are tried first, which is enough for a common word, and the index is asked only when they run out.
 */
export function newestMatches(table: Searchable, words: SQL, within: SQL | undefined, wantedRows: number): SQL {
  const tried = sql.raw(String(rowsTriedFirst(wantedRows)));
  const newest = sql`select id, search from ${table} where ${within ?? sql`true`} order by id desc`;
  return sql`(
    with wanted as materialized (select ${words} as words), untried as materialized (${newest} offset ${tried} limit 1)
    select * from (${newest} limit ${tried}) as latest where search @@ (select words from wanted)
    union all (
      select id, search from (
        select * from ${table} where exists (select from untried) and search @@ (select words from wanted) offset 0
      ) as ${table}
      where id <= (select id from untried) and ${within ?? sql`true`} order by id desc)
    offset 0)`;
}

/** A condition for one page of a list that is newest first. `isShown` may be costly: only matches are put to it. */
export function isOnPageOfMatches(
  table: Searchable,
  typed: string,
  within: SQL | undefined,
  isShown: SQL = sql`true`,
): SQL {
  return sql`${table.id} = any(array(
    select id from ${newestMatches(table, prefixQuery(typed), within, PAGE_FETCH)} as matched
    where (select ${isShown} from ${table} where ${table.id} = matched.id) limit ${PAGE_FETCH}))`;
}
