import type { Reaction } from '@vouch/contract/rules/posts';
import { and, eq, notExists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { isAnyOf } from '../platform/database/queries';
import { postLikes, postReactions, posts, postViews } from './tables';
import { isPostVisibleTo, requirePost } from './visibility';

export async function setLike(ctx: UserContext, postId: string, isLiked: boolean): Promise<void> {
  const { authorId, likeCount } = await requirePost(ctx, postId, { lock: true });
  const userId = ctx.user.id;
  const changed = await (isLiked
    ? ctx.db
        .insert(postLikes)
        .values({ postId, userId, authorId, createdAt: ctx.now })
        .onConflictDoNothing()
        .returning()
    : ctx.db
        .delete(postLikes)
        .where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId)))
        .returning());
  if (changed.length === 0) return;
  await ctx.db
    .update(posts)
    .set({ likeCount: likeCount + (isLiked ? 1 : -1) })
    .where(eq(posts.id, postId));
}

/** A post's reaction counts with one of them moved. A count of zero is left out. */
export function shiftReactionCount(reaction: SQLWrapper | Reaction, change: 1 | -1): SQL {
  const count = sql`coalesce((${posts.reactionCounts} ->> ${reaction}::text)::int, 0) + ${change}::int`;
  return sql`jsonb_strip_nulls(${posts.reactionCounts} || jsonb_build_object(${reaction}::text, nullif(${count}, 0)))`;
}

export async function setReaction(ctx: UserContext, postId: string, reaction: Reaction | null): Promise<void> {
  const { authorId } = await requirePost(ctx, postId, { lock: true });
  const userId = ctx.user.id;
  const shift = async (which: Reaction, change: 1 | -1): Promise<unknown> =>
    ctx.db
      .update(posts)
      .set({ reactionCounts: shiftReactionCount(which, change) })
      .where(eq(posts.id, postId));

  const [earlier] = await ctx.db
    .delete(postReactions)
    .where(and(eq(postReactions.postId, postId), eq(postReactions.userId, userId)))
    .returning();
  if (earlier) await shift(earlier.reaction, -1);
  if (!reaction) return;
  await ctx.db
    .insert(postReactions)
    .values({ postId, userId, authorId, reaction, createdAt: earlier?.createdAt ?? ctx.now });
  await shift(reaction, 1);
}

/** Ids that are unknown, hidden, already seen or the caller's own are passed over. */
export async function countViews(ctx: UserContext, postIds: string[]): Promise<void> {
  const userId = ctx.user.id;
  const earlierView = ctx.db
    .select()
    .from(postViews)
    .where(and(eq(postViews.postId, posts.id), eq(postViews.userId, userId)));
  const unseen = await ctx.db
    .select({ postId: posts.id, authorId: posts.authorId })
    .from(posts)
    // A starter post has no author to earn from it, so it fails this comparison too.
    .where(
      and(
        isAnyOf(posts.id, postIds),
        sql`${posts.authorId} <> ${userId}`,
        isPostVisibleTo(userId),
        notExists(earlierView),
      ),
    )
    .orderBy(posts.id)
    .for('no key update');
  if (unseen.length === 0) return;
  const counted = await ctx.db
    .insert(postViews)
    .values(unseen.map((post) => ({ ...post, userId, createdAt: ctx.now })))
    .onConflictDoNothing()
    .returning();
  await ctx.db
    .update(posts)
    .set({ viewCount: sql`${posts.viewCount} + 1` })
    .where(
      isAnyOf(
        posts.id,
        counted.map(({ postId }) => postId),
      ),
    );
}
