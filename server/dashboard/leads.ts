import type { Served } from '@vouch/contract/api/call';
import type { Lead } from '@vouch/contract/api/dashboard';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { requireBusiness } from '../accounts/business-profile';
import { isVisibleTo, loadPeople } from '../accounts/people';
import { referrals } from '../asks/tables';
import { listings, referralListings } from '../market/tables';
import type { UserContext } from '../platform/context';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { posts } from '../posts/tables';
import { isPostVisibleTo } from '../posts/visibility';

/** The ids of the latest referrals that name a business or carry a listing of its, each kind read from its own index. */
export function latestLeadIds(businessId: string, count: number, before = LAST_ID): SQL {
  return sql`
    (select id from referrals where referee_user_id = ${businessId} and id < ${before} order by id desc limit ${count})
    union
    (select referral_id from referral_listings where seller_id = ${businessId} and referral_id < ${before}
      order by referral_id desc limit ${count})
    order by id desc limit ${count}`;
}

/** On `referrals`. A referral that was chosen for another referee counts for the business only through an order. */
export function isConvertedFor(businessId: string): SQL<boolean> {
  return sql`((referrals.status = 'converted' and (referrals.referee_user_id = ${businessId} or referrals.referee_user_id is null))
    or (select true from orders where seller_id = ${businessId} and referral_id = referrals.id and stage = 'fulfilled' limit 1)) is true`;
}

export async function listLeads(ctx: UserContext, cursor?: string): Promise<Page<Served<typeof Lead>>> {
  requireBusiness(ctx);
  const businessId = ctx.user.id;
  const rows = await ctx.db
    .select({
      id: referrals.id,
      referrerId: referrals.referrerId,
      status: referrals.status,
      createdAt: referrals.createdAt,
      namesYou: sql<boolean>`${referrals.refereeUserId} is not distinct from ${businessId}`,
      isConverted: isConvertedFor(businessId),
      isReferrerVisible: sql<boolean>`${isVisibleTo(businessId, referrals.referrerId)}`,
      ask: { id: posts.id, text: posts.text },
      listingTitle: listings.title,
    })
    .from(referrals)
    .leftJoin(posts, and(eq(posts.id, referrals.askId), isPostVisibleTo(businessId)))
    .leftJoin(referralListings, eq(referralListings.referralId, referrals.id))
    .leftJoin(listings, and(eq(listings.id, referralListings.listingId), eq(listings.sellerId, businessId)))
    .where(sql`${referrals.id} = any(array(${latestLeadIds(businessId, PAGE_FETCH, cursor)}))`)
    .orderBy(desc(referrals.id));
  const person = await loadPeople(
    ctx,
    rows.map(({ referrerId }) => referrerId),
  );
  const page = toPage(rows.map((row) => ({ ...row, referrer: person(row.referrerId) })));
  // A deleted referrer's lead stays, without their name. One behind a block goes.
  return { ...page, items: page.items.filter((lead) => lead.isReferrerVisible || lead.referrer.status === 'deleted') };
}
