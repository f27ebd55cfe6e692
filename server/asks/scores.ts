import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { preparedSql } from '../platform/database/queries';

const value = sql.placeholder;

const updateScores = preparedSql(sql`
  with won as (
    select referrer_id, asker_id, count(*) as added
    from unnest(${value('winnerIds')}::uuid[], ${value('askerIds')}::uuid[]) as won (referrer_id, asker_id) group by 1, 2
  ), pairs as (
    insert into conversion_pairs (referrer_id, asker_id, conversions) select * from won order by 1, 2
    on conflict (referrer_id, asker_id) do update set conversions = conversion_pairs.conversions + excluded.conversions
    returning referrer_id, asker_id, conversions
  ), gains as (
    select id, coalesce(sum(added), 0) as conversions, count(*) filter (where conversions = added) as askers
    from (select id from users where id = any(${value('ids')}) order by id for no key update) as locked
    left join (pairs join won using (referrer_id, asker_id)) on referrer_id = id
    group by id
  )
  update users set
    referrals_converted = referrals_converted + gains.conversions,
    converted_askers = converted_askers + gains.askers,
    conversion_score = round(100.0 * (referrals_converted + gains.conversions) / greatest(referrals_made, ${ASK_LIMITS.minScoredReferrals}))
  from gains where users.id = gains.id and users.id = any(${value('ids')})`);

/** Recomputes the scores of referrers whose referrals have just settled, from their running counts. */
export async function rescore(
  ctx: Context,
  referrerIds: string[],
  conversions: { referrerId: string; askerId: string }[] = [],
): Promise<void> {
  if (referrerIds.length === 0) return;
  await updateScores(ctx, {
    ids: [...new Set(referrerIds)],
    winnerIds: conversions.map(({ referrerId }) => referrerId),
    askerIds: conversions.map(({ askerId }) => askerId),
  });
}
