import type { Served } from '@vouch/contract/api/call';
import type { Comment } from '@vouch/contract/api/posts';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { isVisibleTo, loadPeople } from '../accounts/people';
import { notify } from '../activity/notify';
import type { Context, UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { olderThan, type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { comments, posts } from './tables';
import { requirePost } from './visibility';

type ServedComment = Served<typeof Comment>;

async function shiftCommentCount(ctx: Context, postId: string, change: 1 | -1): Promise<void> {
  await ctx.db
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${change}` })
    .where(eq(posts.id, postId));
}

export async function addComment(ctx: UserContext, postId: string, text: string): Promise<string> {
  const { authorId } = await requirePost(ctx, postId, { lock: true });
  const id = newId();
  await ctx.db.insert(comments).values({ id, postId, authorId: ctx.user.id, text, createdAt: ctx.now });
  await shiftCommentCount(ctx, postId, 1);
  if (authorId && authorId !== ctx.user.id) {
    const about = { subjectType: 'post', subjectId: postId } as const;
    await notify(ctx, [{ ...about, userId: authorId, actorId: ctx.user.id, text: '{actor} commented on your post.' }]);
  }
  return id;
}

/** Gives whether there was one to remove. With `authorId`, only that person's is. */
export async function removeComment(ctx: Context, id: string, authorId?: string): Promise<boolean> {
  const [removed] = await ctx.db
    .delete(comments)
    .where(and(eq(comments.id, id), authorId ? eq(comments.authorId, authorId) : undefined))
    .returning();
  if (removed?.isCounted) await shiftCommentCount(ctx, removed.postId, -1);
  return removed !== undefined;
}

/** Takes all of a person's comments off their posts' counts, or puts them back. Harmless when done twice. */
export async function countCommentsOf(ctx: Context, authorId: string, isCounted: boolean): Promise<void> {
  await ctx.db.execute(sql`
    with changed as (
      update comments set is_counted = ${isCounted} where author_id = ${authorId} and is_counted <> ${isCounted}
      returning post_id)
    update posts set comment_count = comment_count + ${isCounted ? 1 : -1} * counted.total
    from (select post_id, count(*) as total from changed group by post_id) as counted
    where posts.id = counted.post_id`);
}

async function selectComments(ctx: UserContext, which: SQL | undefined): Promise<ServedComment[]> {
  const rows = await ctx.db
    .select()
    .from(comments)
    .where(and(which, isVisibleTo(ctx.user.id, comments.authorId)))
    .orderBy(desc(comments.id))
    .limit(PAGE_FETCH);
  const person = await loadPeople(
    ctx,
    rows.map((row) => row.authorId),
  );
  return rows.map((row) => ({ ...row, author: person(row.authorId) }));
}

export async function listComments(ctx: UserContext, postId: string, cursor?: string): Promise<Page<ServedComment>> {
  await requirePost(ctx, postId);
  return toPage(await selectComments(ctx, and(eq(comments.postId, postId), olderThan(comments.id, cursor))));
}

export async function viewComment(ctx: UserContext, id: string): Promise<ServedComment> {
  const [comment] = await selectComments(ctx, eq(comments.id, id));
  if (!comment) throw notFound('comment');
  return comment;
}
