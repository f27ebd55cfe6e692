import type { OutputOf } from '@vouch/contract/api';
import { MAX_BLOCKS } from '@vouch/contract/rules/people';
import { countOf } from '@vouch/contract/rules/text';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { olderThan, PAGE_FETCH, toPage } from '../platform/paging';
import { conflict, invalid, notFound } from '../platform/refusal';
import { isFollow, lockPair, removeFollows } from './follows';
import { toUser } from './people';
import { blocks, users } from './tables';

/** Someone who has blocked the caller can be blocked too, so that lifting their block does not bring them back. */
export async function block(ctx: UserContext, userId: string): Promise<void> {
  const blockerId = ctx.user.id;
  if (userId === blockerId) throw invalid('own_account', 'You cannot block yourself.');
  await lockPair(ctx, userId);
  if (!(await ctx.db.$count(users, and(eq(users.id, userId), isNull(users.purgeAt))))) throw notFound('person');
  await ctx.db.insert(blocks).values({ blockerId, blockedId: userId, createdAt: ctx.now }).onConflictDoNothing();
  if ((await ctx.db.$count(blocks, eq(blocks.blockerId, blockerId))) > MAX_BLOCKS) {
    throw conflict(
      'too_many_blocks',
      `You can block up to ${countOf(MAX_BLOCKS, 'account')}. Unblock one to make room.`,
    );
  }
  await removeFollows(ctx, or(isFollow(blockerId, userId), isFollow(userId, blockerId)));
}

export async function unblock(ctx: UserContext, userId: string): Promise<void> {
  await ctx.db.delete(blocks).where(and(eq(blocks.blockerId, ctx.user.id), eq(blocks.blockedId, userId)));
}

export async function listBlocked(ctx: UserContext, cursor?: string): Promise<OutputOf<'GET /me/blocks'>> {
  const rows = await ctx.db
    .select({ user: users })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, ctx.user.id), isNull(users.purgeAt), olderThan(blocks.blockedId, cursor)))
    .orderBy(desc(blocks.blockedId))
    .limit(PAGE_FETCH);
  return toPage(rows.map(({ user }) => toUser(ctx, user)));
}
