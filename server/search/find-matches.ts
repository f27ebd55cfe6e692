import { type SQL, sql } from 'drizzle-orm';
import { LIMITS } from './limits';
import type { Source } from './sources';

const hasEveryWord = sql`search @@ (select every_prefix from typed)`;

/**
 * A subquery of a source's matches as `(type, id, owner_id, search)`. It reads `words`, `typed`, `network` and `signals`.
 *
 * The index reads every row that holds a word before it gives the first, so common words are kept from it, and
 * checked on the rows that it gives. When that cannot give all matches, the newest ones are added, and so are
 * the matches that the network raises, found from its side. Nothing is cut by its text rank.
 */
export function matchesIn({ type, rows, subject, favoured }: Source): SQL {
  return sql`(
    with sample as materialized (
      select search from ${rows} as source order by id desc limit ${LIMITS.sampleRows}
    ), rare as materialized (
      select string_agg(prefix::text, ' & ')::tsquery as query from words
      where (select count(*) from sample where search @@ prefix) < ${LIMITS.commonInSample}
    ), looked_up as materialized (
      -- Planned apart from its limit, which would tempt the planner to scan the table.
      select * from ${rows} as source where (select query from rare) is not null and search @@ (select query from rare)
    ), indexed as materialized (
      select * from looked_up where ${hasEveryWord} limit ${LIMITS.matches}
    ), cut as materialized (
      select from rare, typed
      where every_prefix is not null and (query is null or (select count(*) from indexed) = ${LIMITS.matches})
    )
    select distinct on (id) ${sql.raw(`'${type}'`)} as type, * from (
      select * from indexed
      union all (
        select * from (select * from ${rows} as source order by id desc limit ${LIMITS.newestRows}) as newest
        where exists (select from cut) and ${hasEveryWord} limit ${LIMITS.matches})
      union all
      select found.*
      from (select id from signals where subject = ${sql.raw(`'${subject}'`)} union (${favoured}) order by id) as raised,
        lateral (select * from ${rows} as source where source.id = raised.id offset 0) as found
      where exists (select from cut) and ${hasEveryWord}
    ) as matches)`;
}
