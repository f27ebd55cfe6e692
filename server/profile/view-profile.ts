import type { OutputOf } from '@vouch/contract/api';
import { eq, sql } from 'drizzle-orm';
import { findBusiness } from '../accounts/business-profile';
import { loadConnections, withoutLeavers } from '../accounts/network';
import { requireUser, toUser } from '../accounts/people';
import { users } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { onlyRow, prepared } from '../platform/database/queries';

const userId = sql.placeholder('id');

const selectCounts = prepared((db) =>
  db
    .select({
      followerCount: withoutLeavers(
        users.followerCount,
        sql`select follower_id from follows where followee_id = ${userId}`,
      ),
      followingCount: withoutLeavers(
        users.followingCount,
        sql`select followee_id from follows where follower_id = ${userId}`,
      ),
    })
    .from(users)
    .where(eq(users.id, userId)),
);

export async function viewProfile(ctx: UserContext, id: string): Promise<OutputOf<'GET /users/:id'>> {
  const row = await requireUser(ctx, id);
  const connection = await loadConnections(ctx, [id]);
  const business = row.type === 'business' ? await findBusiness(ctx, id) : null;
  return { ...toUser(ctx, row), ...connection(id), ...onlyRow(await selectCounts(ctx, { id })), business };
}
