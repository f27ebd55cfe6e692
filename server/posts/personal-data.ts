import { countOf } from '@vouch/contract/rules/text';
import { and, eq, inArray, not, notExists, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { exportRows, type PersonalData } from '../platform/personal-data';
import { countCommentsOf } from './comments';
import { shiftReactionCount } from './engage';
import { emptyPosts } from './remove-post';
import { comments, postLikes, postReactions, posts, postTopics, postViews } from './tables';

/** Deletes what a person left on posts, and takes it off each post's counts. */
async function eraseEngagement(ctx: Context, userId: string): Promise<void> {
  const erasures = [
    [sql`post_likes where user_id = ${userId} returning *`, sql`like_count = like_count - 1`],
    [sql`post_views where user_id = ${userId} returning *`, sql`view_count = view_count - 1`],
    [
      sql`post_reactions where user_id = ${userId} returning *`,
      sql`reaction_counts = ${shiftReactionCount(sql`gone.reaction`, -1)}`,
    ],
  ];
  for (const [rows, correction] of erasures) {
    await ctx.db.execute(sql`
      with gone as (delete from ${rows}) update posts set ${correction} from gone where posts.id = gone.post_id`);
  }
  await countCommentsOf(ctx, userId, false);
  await ctx.db.delete(comments).where(eq(comments.authorId, userId));
}

async function erasePosts(ctx: Context, userId: string): Promise<void> {
  const areTheirs = eq(posts.authorId, userId);
  await emptyPosts(ctx, areTheirs);
  const standAlone = and(
    areTheirs,
    inArray(posts.kind, ['post', 'clip']),
    not(posts.isPaid),
    notExists(ctx.db.select().from(comments).where(eq(comments.postId, posts.id))),
  );
  const ids = ctx.db.select({ id: posts.id }).from(posts).where(standAlone);
  for (const table of [postLikes, postReactions, postViews]) {
    await ctx.db.delete(table).where(inArray(table.postId, ids));
    await ctx.db.update(table).set({ authorId: null }).where(eq(table.authorId, userId));
  }
  await ctx.db.delete(posts).where(standAlone);
}

export const postData: PersonalData = {
  erasedTables: [postTopics, postLikes, postReactions, postViews, comments],
  keptTables: [
    {
      table: posts,
      reason: 'A post stays as an empty row where other people’s comments, an Ask or a collaboration point at it.',
    },
  ],
  async preview({ db }, userId) {
    const arePublished = and(eq(posts.authorId, userId), eq(posts.status, 'published'));
    const counts = {
      post: await db.$count(posts, and(arePublished, eq(posts.kind, 'post'))),
      clip: await db.$count(posts, and(arePublished, eq(posts.kind, 'clip'))),
      comment: await db.$count(comments, eq(comments.authorId, userId)),
      like: await db.$count(postLikes, eq(postLikes.userId, userId)),
      reaction: await db.$count(postReactions, eq(postReactions.userId, userId)),
    };
    return Object.entries(counts).map(([noun, count]) => count > 0 && { fate: 'erased', title: countOf(count, noun) });
  },
  windDown: (ctx, userId) => countCommentsOf(ctx, userId, false),
  restore: (ctx, userId) => countCommentsOf(ctx, userId, true),
  exports: {
    posts: exportRows(posts.authorId, posts.id, {
      id: posts.id,
      kind: posts.kind,
      feed: posts.feed,
      text: posts.text,
      topics: posts.topics,
      media: posts.media,
      groupId: posts.groupId,
      status: posts.status,
      likeCount: posts.likeCount,
      viewCount: posts.viewCount,
      createdAt: posts.createdAt,
    }),
    comments: exportRows(comments.authorId, comments.id, {
      postId: comments.postId,
      text: comments.text,
      createdAt: comments.createdAt,
    }),
    likes: exportRows(postLikes.userId, postLikes.postId, { postId: postLikes.postId, createdAt: postLikes.createdAt }),
    reactions: exportRows(postReactions.userId, postReactions.postId, {
      postId: postReactions.postId,
      reaction: postReactions.reaction,
      createdAt: postReactions.createdAt,
    }),
    views: exportRows(postViews.userId, postViews.postId, { postId: postViews.postId, createdAt: postViews.createdAt }),
  },
  async erase(ctx, userId) {
    await eraseEngagement(ctx, userId);
    await erasePosts(ctx, userId);
  },
};
