import type { OutputOf } from '@vouch/contract/api';
import { eq, sql } from 'drizzle-orm';
import { loadConnections } from '../accounts/network';
import { countLeavers, requireUser, toUser } from '../accounts/people';
import { businessProfiles, users } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { onlyRow, prepared } from '../platform/database/queries';

const userId = sql.placeholder('id');
const leavingFollowers = countLeavers(
  sql`select from follows where follower_id = leaver.id and followee_id = ${userId}`,
);
const leavingFollowees = countLeavers(
  sql`select from follows where follower_id = ${userId} and followee_id = leaver.id`,
);

const selectCounts = prepared((db) =>
  db
    .select({
      followerCount: sql<number>`${users.followerCount} - ${leavingFollowers}`,
      followingCount: sql<number>`${users.followingCount} - ${leavingFollowees}`,
    })
    .from(users)
    .where(eq(users.id, userId)),
);

export async function viewProfile(ctx: UserContext, id: string): Promise<OutputOf<'GET /users/:id'>> {
  const row = await requireUser(ctx, id);
  const connection = await loadConnections(ctx, [id]);
  const [business = null] =
    row.type === 'business' ? await ctx.db.select().from(businessProfiles).where(eq(businessProfiles.userId, id)) : [];
  return { ...toUser(ctx, row), ...connection(id), ...onlyRow(await selectCounts(ctx, { id })), business };
}
