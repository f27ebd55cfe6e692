import type { OutputOf } from '@vouch/contract/api';
import { eq } from 'drizzle-orm';
import { loadConnections } from '../accounts/network';
import { requireUser, toUser } from '../accounts/people';
import { businessProfiles } from '../accounts/tables';
import type { UserContext } from '../platform/context';

export async function viewProfile(ctx: UserContext, id: string): Promise<OutputOf<'GET /users/:id'>> {
  const row = await requireUser(ctx, id);
  const connection = await loadConnections(ctx, [id]);
  const [business = null] =
    row.type === 'business' ? await ctx.db.select().from(businessProfiles).where(eq(businessProfiles.userId, id)) : [];
  const { followerCount, followingCount } = row;
  return { ...toUser(ctx, row), ...connection(id), followerCount, followingCount, business };
}
