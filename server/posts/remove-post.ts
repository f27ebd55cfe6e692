import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../platform/context';
import { conflict, forbidden } from '../platform/refusal';
import { releaseUploads } from '../uploads/own-uploads';
import { posts, postTopics } from './tables';
import { requirePost } from './visibility';

export async function emptyPosts(ctx: Context, which: SQL): Promise<void> {
  await ctx.db.update(posts).set({ status: 'removed', text: '', topics: [], media: [] }).where(which);
  await ctx.db
    .delete(postTopics)
    .where(inArray(postTopics.postId, ctx.db.select({ id: posts.id }).from(posts).where(which)));
}

/** Takes a post's text and files away for good. Harmless when they are already gone. */
export async function removePost(ctx: Context, id: string): Promise<void> {
  const [post] = await ctx.db.select({ media: posts.media }).from(posts).where(eq(posts.id, id)).for('no key update');
  if (!post) return;
  await emptyPosts(ctx, eq(posts.id, id));
  await releaseUploads(
    ctx,
    post.media.map(({ url }) => url),
  );
}

/** Hiding them with their group is not enough, as a file is served to whoever holds its address. */
export async function removePostsOfGroup(ctx: Context, groupId: string): Promise<void> {
  const areInGroup = eq(posts.groupId, groupId);
  const withFiles = await ctx.db
    .select({ id: posts.id })
    .from(posts)
    .where(and(areInGroup, sql`${posts.media} <> '[]'`))
    .orderBy(posts.id);
  for (const { id } of withFiles) await removePost(ctx, id);
  await emptyPosts(ctx, areInGroup);
}

export async function deleteOwnPost(ctx: UserContext, id: string): Promise<void> {
  const [own] = await ctx.db.select().from(posts).where(eq(posts.id, id));
  // An author who has left a private group no longer sees the post, and may still take it down.
  const post = own?.authorId === ctx.user.id && own.status === 'published' ? own : await requirePost(ctx, id);
  if (post.authorId !== ctx.user.id) throw forbidden('not_author', 'Only its author can delete a post.');
  if (post.kind === 'ask' || post.kind === 'collab') {
    const noun = post.kind === 'ask' ? 'Ask' : 'collaboration';
    throw conflict('holds_coins', `End this ${noun} from its own page, so that its coins are settled.`);
  }
  await removePost(ctx, id);
}
