import type { BodyOf } from '@vouch/contract/api';
import type { ReviewTarget } from '@vouch/contract/rules/market';
import { and, eq } from 'drizzle-orm';
import { requireUser } from '../../accounts/people';
import { notify } from '../../activity/notify';
import type { UserContext } from '../../platform/context';
import { onConstraint } from '../../platform/database/errors';
import { newId } from '../../platform/ids';
import { conflict, forbidden, notFound } from '../../platform/refusal';
import { requireListing } from '../listings/find-listings';
import { reviews } from '../tables';

export interface Target {
  targetType: ReviewTarget;
  targetId: string;
}

/** The account behind a target that the caller can see. */
export async function requireTargetOwner(ctx: UserContext, { targetType, targetId }: Target): Promise<string> {
  if (targetType === 'listing') return (await requireListing(ctx, targetId)).sellerId;
  const user = await requireUser(ctx, targetId);
  if (targetType === 'business' && user.type !== 'business') throw notFound('business');
  return user.id;
}

export async function writeReview(ctx: UserContext, body: BodyOf<'POST /reviews'>): Promise<string> {
  const targetOwnerId = await requireTargetOwner(ctx, body);
  const isOfListing = body.targetType === 'listing';
  if (targetOwnerId === ctx.user.id) {
    throw forbidden('own_review', `You cannot review ${isOfListing ? 'your own listing' : 'yourself'}.`);
  }
  const id = newId();
  await ctx.db
    .insert(reviews)
    .values({ ...body, id, targetOwnerId, authorId: ctx.user.id, createdAt: ctx.now })
    .catch(
      onConstraint(
        'one_review_for_a_target',
        conflict('already_reviewed', 'You have reviewed this already. Delete that review to write another.'),
      ),
    );
  await notify(ctx, [
    {
      userId: targetOwnerId,
      actorId: ctx.user.id,
      text: `{actor} reviewed ${isOfListing ? 'your listing' : 'you'}.`,
      subjectType: isOfListing ? 'listing' : 'user',
      subjectId: body.targetId,
    },
  ]);
  return id;
}

export async function deleteOwnReview(ctx: UserContext, id: string): Promise<void> {
  const deleted = await ctx.db
    .delete(reviews)
    .where(and(eq(reviews.id, id), eq(reviews.authorId, ctx.user.id)))
    .returning({ id: reviews.id });
  if (deleted.length === 0) throw notFound('review');
}
