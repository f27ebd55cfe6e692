import type { OutputOf } from '@vouch/contract/api';
import type { Dashboard } from '@vouch/contract/api/dashboard';
import { COUNTED_LEADS, RANKED_REFERRERS } from '@vouch/contract/rules/dashboard';
import { sql } from 'drizzle-orm';
import { findBusiness, requireBusiness } from '../accounts/business-profile';
import { isVisibleTo, loadPeople } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { onlyRow, queryRows } from '../platform/database/queries';
import { isConvertedFor, latestLeadIds } from './leads';

type Counts = Pick<Dashboard, 'leadCount' | 'conversionCount'>;
type LeadFigures = Counts & { hasOlderLeads: boolean; ranking: (Counts & { id: string })[] };

async function readLeadFigures(ctx: UserContext): Promise<LeadFigures> {
  const businessId = ctx.user.id;
  const query = sql`
    with latest as (select array(${latestLeadIds(businessId, COUNTED_LEADS + 1)}) as ids),
    by_referrer as (
      select referrer_id as id, count(*) as "leadCount", count(*) filter (where ${isConvertedFor(businessId)}) as "conversionCount"
      from referrals where id = any((select ids[:${COUNTED_LEADS}] from latest)::uuid[]) group by 1
    ), ranking as (
      select * from by_referrer where ${isVisibleTo(businessId, sql`by_referrer.id`)}
      order by (select conversion_score from users where users.id = by_referrer.id) desc,
        "conversionCount" desc, "leadCount" desc, id
      limit ${RANKED_REFERRERS}
    )
    select coalesce(sum("leadCount"), 0)::int as "leadCount", coalesce(sum("conversionCount"), 0)::int as "conversionCount",
      (select cardinality(ids) > ${COUNTED_LEADS} from latest) as "hasOlderLeads",
      (select coalesce(json_agg(ranking), '[]') from ranking) as ranking
    from by_referrer`;
  return onlyRow(await queryRows<LeadFigures>(ctx, query));
}

/** Coins that reached someone. A budget that is still in escrow is not spent. */
async function readSpending(ctx: UserContext): Promise<Dashboard['spending']> {
  const businessId = ctx.user.id;
  const query = sql`select
    (select coalesce(sum(paid_coins), 0)::bigint from collabs where business_id = ${businessId}) as "collabCoins",
    (select coalesce(sum(coins), 0)::bigint from ledger_transfers
      where from_id = ${businessId} and reason = 'referrerReward') as "rewardCoins",
    (select coalesce(sum(cashback_coins + commission_coins), 0)::bigint from orders
      where seller_id = ${businessId} and referral_id is not null and stage = 'fulfilled') as "referralCoins"`;
  return onlyRow(await queryRows<Dashboard['spending']>(ctx, query));
}

export async function viewDashboard(ctx: UserContext): Promise<OutputOf<'GET /dashboard'>> {
  requireBusiness(ctx);
  const [business, { ranking, ...counts }, spending] = await Promise.all([
    findBusiness(ctx, ctx.user.id),
    readLeadFigures(ctx),
    readSpending(ctx),
  ]);
  const person = await loadPeople(
    ctx,
    ranking.map(({ id }) => id),
  );
  return {
    ...counts,
    business,
    spending,
    spentCoins: spending.collabCoins + spending.rewardCoins + spending.referralCoins,
    referrers: ranking.map((ranked) => ({ ...person(ranked.id), ...ranked })),
  };
}
