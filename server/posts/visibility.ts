import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { NIL as NOBODY } from 'uuid';
import { isVisibleTo } from '../accounts/people';
import { canReadGroup } from '../groups/membership';
import type { UserContext } from '../platform/context';
import { notFound } from '../platform/refusal';
import { posts } from './tables';

export type PostRow = Omit<typeof posts.$inferSelect, 'search'>;

/**
 * The one rule for who sees a post, as a condition on `posts`: it is published, its author is neither deleted nor
 * blocked, and its group is open to the viewer. A null viewer is a visitor who is not signed in.
 * A query that goes author by author gives that id as `authorId`, so that each author is checked once.
 */
export function isPostVisibleTo(viewer: string | SQLWrapper | null, authorId: SQLWrapper = posts.authorId): SQL {
  const viewerId = viewer ?? NOBODY;
  return sql`(${posts.status} = 'published'
    and (${authorId} is null or ${isVisibleTo(viewerId, authorId)})
    and ${canReadGroup(viewerId, posts.groupId)})`;
}

/** A post that the caller can see. With `lock`, it stays as it is until the transaction ends. */
export async function requirePost(ctx: UserContext, id: string, { lock = false } = {}): Promise<PostRow> {
  const query = ctx.db
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), isPostVisibleTo(ctx.user.id)));
  const [post] = await (lock ? query.for('no key update') : query);
  if (!post) throw notFound('post');
  return post;
}
