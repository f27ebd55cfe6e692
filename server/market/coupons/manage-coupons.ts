import type { BodyOf } from '@vouch/contract/api';
import { MAX_COUPON_DAYS, MAX_COUPONS } from '@vouch/contract/rules/market';
import { daysAfter } from '@vouch/contract/rules/time';
import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { onConstraint } from '../../platform/database/errors';
import { takeTurn } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import { conflict, invalid, notFound } from '../../platform/refusal';
import { lockOwnListing } from '../listings/find-listings';
import { coupons } from '../tables';

export async function createCoupon(ctx: UserContext, body: BodyOf<'POST /coupons'>): Promise<string> {
  const { expiresAt = daysAfter(ctx.now, body.days) } = body;
  if (expiresAt <= ctx.now || expiresAt > daysAfter(ctx.now, MAX_COUPON_DAYS)) {
    throw invalid('bad_expiry', `A coupon expires in the future, at most ${MAX_COUPON_DAYS} days ahead.`, 'expiresAt');
  }
  if (body.listingId) await lockOwnListing(ctx, body.listingId);
  await takeTurn(ctx, `coupons of ${ctx.user.id}`);
  if ((await ctx.db.$count(coupons, eq(coupons.sellerId, ctx.user.id))) >= MAX_COUPONS) {
    throw conflict('too_many_coupons', `You can have ${MAX_COUPONS} coupons. Delete one to add another.`);
  }
  const id = newId();
  await ctx.db
    .insert(coupons)
    .values({ ...body, id, sellerId: ctx.user.id, expiresAt, createdAt: ctx.now })
    .catch(
      onConstraint('one_coupon_for_a_code', conflict('code_taken', `You already have a coupon ${body.code}.`, 'code')),
    );
  return id;
}

export async function deleteCoupon(ctx: UserContext, id: string): Promise<void> {
  const deleted = await ctx.db
    .delete(coupons)
    .where(and(eq(coupons.id, id), eq(coupons.sellerId, ctx.user.id)))
    .returning({ id: coupons.id });
  if (deleted.length === 0) throw notFound('coupon');
}
