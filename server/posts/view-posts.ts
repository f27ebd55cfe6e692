import type { Served } from '@vouch/contract/api/call';
import type { Post } from '@vouch/contract/api/posts';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import { groups } from '../groups/tables';
import type { UserContext } from '../platform/context';
import { isAnyOfIds, prepared } from '../platform/database/queries';
import { notFound } from '../platform/refusal';
import { postLikes, postReactions, posts } from './tables';
import { isPostVisibleTo } from './visibility';

export type ServedPost = Served<typeof Post>;

const viewerId = sql.placeholder('viewerId');
const { search: _search, ...postColumns } = getTableColumns(posts);

const selectPosts = prepared((db) =>
  db
    .select({
      ...postColumns,
      group: { id: groups.id, name: groups.name, isPrivate: groups.isPrivate },
      isLiked: isNotNull(postLikes.userId).mapWith(Boolean),
      myReaction: postReactions.reaction,
    })
    .from(posts)
    .leftJoin(groups, eq(groups.id, posts.groupId))
    .leftJoin(postLikes, and(eq(postLikes.postId, posts.id), eq(postLikes.userId, viewerId)))
    .leftJoin(postReactions, and(eq(postReactions.postId, posts.id), eq(postReactions.userId, viewerId)))
    .where(and(isAnyOfIds(posts.id), isPostVisibleTo(viewerId))),
);

/** Gives posts in the order of their ids, leaving out those that the caller may not see. */
export async function viewPosts(ctx: UserContext, ids: string[]): Promise<ServedPost[]> {
  const rows = ids.length > 0 ? await selectPosts(ctx, { ids, viewerId: ctx.user.id }) : [];
  const person = await loadPeople(
    ctx,
    rows.map((row) => row.authorId),
  );
  return rows
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    .map((row) => ({
      author: row.authorId ? person(row.authorId) : null,
      isStarter: row.authorId === null,
      mediaUrls: row.media.map(({ url }) => url),
      ...row,
    }));
}

export async function viewPost(ctx: UserContext, id: string): Promise<ServedPost> {
  const [post] = await viewPosts(ctx, [id]);
  if (!post) throw notFound('post');
  return post;
}
