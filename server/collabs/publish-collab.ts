import type { BodyOf } from '@vouch/contract/api';
import { DEFAULT_COLLAB_DAYS, MAX_COLLAB_DAYS } from '@vouch/contract/rules/collabs';
import { daysAfter } from '@vouch/contract/rules/time';
import { requireBusiness } from '../accounts/business-profile';
import { post } from '../ledger/post';
import { requireListing } from '../market/listings/find-listings';
import type { UserContext } from '../platform/context';
import { invalid } from '../platform/refusal';
import { insertPost } from '../posts/insert-post';
import { collabs } from './tables';

type Request = BodyOf<'POST /collabs'>;

function endDateOf({ now }: UserContext, { endsAt, openDays = DEFAULT_COLLAB_DAYS }: Request): Date {
  if (!endsAt) return daysAfter(now, openDays);
  if (endsAt > now && endsAt <= daysAfter(now, MAX_COLLAB_DAYS)) return endsAt;
  throw invalid('wrong_end_date', `The end date must be within the next ${MAX_COLLAB_DAYS} days.`, 'endsAt');
}

async function requireOwnListing(ctx: UserContext, id: string): Promise<void> {
  const { sellerId, status } = await requireListing(ctx, id);
  if (sellerId === ctx.user.id && status === 'active') return;
  throw invalid('wrong_listing', 'Choose a listing of your own that is on sale.', 'listingId');
}

export async function publishCollab(ctx: UserContext, request: Request): Promise<string> {
  requireBusiness(ctx);
  const { brief, feed, topics, model, rate, capCoins, budgetCoins, listingId } = request;
  const businessId = ctx.user.id;
  const endsAt = endDateOf(ctx, request);
  if (listingId) await requireOwnListing(ctx, listingId);

  const id = await insertPost(ctx, { authorId: businessId, kind: 'collab', feed, text: brief, topics });
  const terms = { model, rate, capCoins, budgetCoins, listingId, endsAt };
  await ctx.db.insert(collabs).values({ ...terms, id, businessId, status: 'open', createdAt: ctx.now });
  await post(ctx, {
    opens: [{ id, kind: 'escrow', ownerId: businessId, purpose: 'collab' }],
    transfers: [{ from: businessId, to: id, coins: budgetCoins, reason: 'collabEscrow', refId: id }],
  });
  return id;
}
