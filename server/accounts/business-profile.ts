import type { BodyOf } from '@vouch/contract/api';
import type { BusinessProfile } from '@vouch/contract/api/dashboard';
import { eq, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../platform/context';
import { forbidden } from '../platform/refusal';
import { businessProfiles } from './tables';

export function requireBusiness(ctx: UserContext): void {
  if (ctx.user.type !== 'business') throw forbidden('not_a_business', 'Only a business account can do that.');
}

export async function findBusiness(ctx: Context, userId: string): Promise<BusinessProfile | null> {
  const [profile] = await ctx.db.select().from(businessProfiles).where(eq(businessProfiles.userId, userId));
  return profile ?? null;
}

/** The operator verified a name, so the mark does not pass to another. */
export async function saveBusiness(ctx: UserContext, { name, category }: BodyOf<'PUT /me/business'>): Promise<void> {
  requireBusiness(ctx);
  await ctx.db
    .insert(businessProfiles)
    .values({ userId: ctx.user.id, name, category })
    .onConflictDoUpdate({
      target: businessProfiles.userId,
      set: { name, category, verified: sql`${businessProfiles.verified} and ${businessProfiles.name} = ${name}` },
    });
}
