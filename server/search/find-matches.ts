import { type SQL, sql } from 'drizzle-orm';
import { LIMITS } from './limits';
import type { Source } from './sources';

const hasEveryWord = sql`search @@ (select every_prefix from typed)`;

/**
 * A subquery of a source's matches as `(type, id, owner_id, search)`. It reads `words`, `typed`, `network` and `signals`.
 *
 * The index reads every row that holds a word before it gives the first. So it is never asked for a common word,
 * which is checked on the rows that it gives, and not asked at all when the newest rows give enough. Whenever matches
 * are left unread, those that the network raises are found from its side. Nothing is cut by its text rank.
 */
export function matchesIn({ type, rows, subject, favoured }: Source): SQL {
  return sql`(
    with sample as materialized (
      select search from ${rows} as source order by id desc limit ${LIMITS.sampleRows}
    ), newest as materialized (
      select * from (select * from ${rows} as source order by id desc limit ${LIMITS.newestRows}) as latest
      where ${hasEveryWord} limit ${LIMITS.matches}
    ), index_query as materialized (
      select string_agg(prefix::text, ' & ')::tsquery as query from words
      where (select count(*) from sample where search @@ prefix) < ${LIMITS.commonInSample} and case
        when (select count(*) from sample where ${hasEveryWord}) < ${LIMITS.frequentInSample} then true
        else (select count(*) from newest) < ${LIMITS.matches} end
    ), looked_up as materialized (
      -- Planned apart from its limit, which would tempt the planner to scan the table.
      select * from ${rows} as source
      where (select query from index_query) is not null and search @@ (select query from index_query)
    ), indexed as materialized (
      select * from looked_up where ${hasEveryWord} limit ${LIMITS.matches}
    ), cut as materialized (
      select from index_query, typed
      where every_prefix is not null and (query is null or (select count(*) from indexed) = ${LIMITS.matches})
    )
    select distinct on (id) ${sql.raw(`'${type}'`)} as type, * from (
      select * from indexed
      union all select * from newest where exists (select from cut)
      union all select found.*
      from (
        (select id from signals where subject = ${sql.raw(`'${subject}'`)} order by weight desc, id desc limit ${LIMITS.raisedRows})
        union (${favoured}) order by id
      ) as raised,
        lateral (select * from ${rows} as source where source.id = raised.id offset 0) as found
      where exists (select from cut) and ${hasEveryWord}
    ) as matches)`;
}
