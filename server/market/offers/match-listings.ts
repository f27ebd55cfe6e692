import { MATCHING_LISTINGS } from '@vouch/contract/rules/market';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { asks } from '../../asks/tables';
import type { UserContext } from '../../platform/context';
import { newestMatches } from '../../platform/database/newest-matches';
import { isAnyOf, queryRows } from '../../platform/database/queries';
import type { Page } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { isOnSaleTo, selectListings } from '../listings/find-listings';
import { type ServedListing, viewListings } from '../listings/view-listings';
import { listings } from '../tables';

const MAX_WORDS = 24;
const LEADING_WORDS = 3;
const MAX_CANDIDATES = 500;

/** Stems of words that any Ask may hold, and that say nothing of what is wanted. */
const FILLER = (
  'anybodi anyon ask best could day get good got great help home hous ideal keep know like look love month near need new next one ' +
  'peopl person pleas realli recommend someon someth thank time today two use want week without work would year'
).split(' ');

/** The Ask's telling words in order, each cut to its stem so that "leaking" finds "leaks". Very short words must match whole. */
function wantedWords(askId: string): SQL {
  return sql`array(
    select quote_literal(word) || case when length(word) > 3 then ':*' else '' end from (
      select case when starts_with(lexeme, stem) and length(stem) > 3 then stem else lexeme end as word, positions[1] as place
      from posts, unnest(posts.search), unnest(ts_lexize('english_stem', lexeme)) as stem
      where posts.id = ${askId} and length(lexeme) > 2 and lexeme !~ '^[0-9]+$' and not ${isAnyOf(sql`stem`, FILLER)}
    ) as words order by place limit ${MAX_WORDS})`;
}

/** One word is chance, unless it is in the title or is among the Ask's first, which name the need. */
const isMoreThanChance = sql`(
  select count(*) > 1 or bool_or(place <= ${LEADING_WORDS} or ts_filter(ranked.search, '{a}') @@ word::tsquery)
  from asked, unnest(list) with ordinality as wanted (word, place) where ranked.search @@ word::tsquery)`;

export async function matchListings(ctx: UserContext, askId: string): Promise<Page<ServedListing>> {
  if ((await ctx.db.$count(asks, and(eq(asks.id, askId), eq(asks.ownerId, ctx.user.id)))) === 0) throw notFound('Ask');
  const isBuyable = sql`status = 'active' and seller_id <> ${ctx.user.id} and stock is distinct from 0`;
  const best = await queryRows<{ id: string }>(
    ctx,
    sql`
      with asked as materialized (
        select list, nullif(array_to_string(list, ' | '), '')::tsquery as words from (select ${wantedWords(askId)} as list offset 0) as telling)
      select id from (
        select id, search from (
          select * from ${newestMatches(listings, sql`(select words from asked)`, isBuyable, MAX_CANDIDATES)} as matched
          limit ${MAX_CANDIDATES}) as candidates
        order by ts_rank(search, (select words from asked)) desc, id desc offset 0) as ranked
      where ${isMoreThanChance} and (select ${isOnSaleTo(ctx.user.id)} from listings where listings.id = ranked.id) limit ${MATCHING_LISTINGS}`,
  );
  const ids = best.map(({ id }) => id);
  const rows = await selectListings(ctx, isAnyOf(listings.id, ids));
  rows.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  return { items: await viewListings(ctx, rows), nextCursor: null };
}
