import type { ReferralAction } from '@vouch/contract/rules/asks-states';
import { eq, inArray, type SQL, sql } from 'drizzle-orm';
import { isVisibleTo } from '../accounts/people';
import type { Context, UserContext } from '../platform/context';
import { isAnyOfIds, prepared } from '../platform/database/queries';
import { notFound } from '../platform/refusal';
import { type AskRow, asks, type ReferralRow, referrals } from './tables';
import { requireReferralAction, roleIn } from './transitions';

export interface ReferralOnAsk {
  ask: AskRow;
  referral: ReferralRow;
}

const selectAskForUpdate = prepared((db) =>
  db
    .select()
    .from(asks)
    .where(sql`${asks.id} = ${sql.placeholder('id')} and ${isVisibleTo(sql.placeholder('viewerId'), asks.ownerId)}`)
    .for('no key update'),
);

/** Every change to an Ask or to its referrals starts here, or at one of the locks below. */
export async function lockAsk(ctx: UserContext, id: string): Promise<AskRow> {
  const [ask] = await selectAskForUpdate(ctx, { id, viewerId: ctx.user.id });
  if (!ask) throw notFound('Ask');
  return ask;
}

/** In the order of ids, so that two callers cannot deadlock. */
export function lockAsks(ctx: Context, which: SQL): Promise<AskRow[]> {
  return ctx.db.select().from(asks).where(which).orderBy(asks.id).for('no key update');
}

export function lockAsksOfReferrals(ctx: Context, which: SQL): Promise<AskRow[]> {
  return lockAsks(ctx, inArray(asks.id, ctx.db.select({ id: referrals.askId }).from(referrals).where(which)));
}

export const lockAsksById = prepared((db) =>
  db.select().from(asks).where(isAnyOfIds(asks.id)).orderBy(asks.id).for('no key update'),
);

/** Reads the referral after its Ask is locked, so that what is read is current. */
export async function lockReferral(ctx: Context, id: string): Promise<ReferralOnAsk> {
  const [ask] = await lockAsksOfReferrals(ctx, eq(referrals.id, id));
  const [referral] = await ctx.db.select().from(referrals).where(eq(referrals.id, id));
  if (!ask || !referral) throw notFound('referral');
  return { ask, referral };
}

/** Also checks that the caller may take the action. To anyone with no part in it, a referral does not exist. */
export async function lockReferralFor(ctx: UserContext, id: string, action: ReferralAction): Promise<ReferralOnAsk> {
  const { ask, referral } = await lockReferral(ctx, id);
  const role = roleIn(ctx.user.id, ask, referral);
  if (!role) throw notFound('referral');
  requireReferralAction(ctx, ask, referral, role, action);
  return { ask, referral };
}
