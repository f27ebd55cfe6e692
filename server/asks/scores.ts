import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { preparedSql } from '../platform/database/queries';

const winnerId = sql`${sql.placeholder('winnerId')}::uuid`;

const updateScores = preparedSql(sql`
  with pair as (
    insert into conversion_pairs (referrer_id, asker_id, conversions)
    select ${winnerId}, ${sql.placeholder('askerId')}::uuid, 1 where ${winnerId} is not null
    on conflict (referrer_id, asker_id) do update set conversions = conversion_pairs.conversions + 1
    returning referrer_id, conversions
  ), gains as (
    select id, (conversions is not null)::int as conversions, (conversions is not distinct from 1)::int as askers
    from (select id from users where id = any(${sql.placeholder('ids')}) order by id for no key update) as locked
    left join pair on referrer_id = id
  )
  update users set
    referrals_converted = referrals_converted + gains.conversions,
    converted_askers = converted_askers + gains.askers,
    conversion_score = round(100.0 * (referrals_converted + gains.conversions) / greatest(referrals_made, ${ASK_LIMITS.minScoredReferrals}))
  from gains where users.id = gains.id and users.id = any(${sql.placeholder('ids')})`);

/** Recomputes the scores of referrers whose referrals have just settled, from their running counts. */
export async function rescore(
  ctx: Context,
  referrerIds: string[],
  conversion?: { referrerId: string; askerId: string },
): Promise<void> {
  if (referrerIds.length === 0) return;
  await updateScores(ctx, {
    ids: [...new Set(referrerIds)],
    winnerId: conversion?.referrerId ?? null,
    askerId: conversion?.askerId ?? null,
  });
}
