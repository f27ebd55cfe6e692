import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import { defineWrite } from '../platform/database/writes';

/** One for each referral that settled. It names the asker only if the referral converted. */
interface Settlement {
  referrerId: string;
  askerId?: string;
}

/** Recomputes the scores of referrers whose referrals have just settled, from their running counts. */
export const scoresWrite = defineWrite<Settlement[]>((settlements) => ({
  parts: sql`settled as (
    select * from jsonb_to_recordset(${settlements}) as settled ("referrerId" uuid, "askerId" uuid)
  ), won as (
    select "referrerId" as referrer_id, "askerId" as asker_id, count(*) as added from settled where "askerId" is not null group by 1, 2
  ), pairs as (
    insert into conversion_pairs (referrer_id, asker_id, conversions) select * from won order by 1, 2
    on conflict (referrer_id, asker_id) do update set conversions = conversion_pairs.conversions + excluded.conversions
    returning referrer_id, asker_id, conversions
  ), gains as (
    select id, coalesce(sum(added), 0) as conversions, count(*) filter (where conversions = added) as askers
    from (select id from users where id = any(array(select "referrerId" from settled)) order by id for no key update) as locked
    left join (pairs join won using (referrer_id, asker_id)) on referrer_id = id
    group by id
  )`,
  last: sql`update users set
    referrals_converted = referrals_converted + gains.conversions,
    converted_askers = converted_askers + gains.askers,
    conversion_score = round(100.0 * (referrals_converted + gains.conversions) / greatest(referrals_made, ${ASK_LIMITS.minScoredReferrals}))
  from gains where users.id = gains.id and users.id = any(array(select "referrerId" from settled)) returning 1`,
}));
