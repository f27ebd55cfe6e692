import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { posts, postTopics } from './tables';
import type { PostRow } from './visibility';

export type NewPost = Pick<PostRow, 'authorId' | 'kind' | 'feed' | 'text' | 'topics'> &
  Partial<Pick<PostRow, 'media' | 'groupId'>>;

async function indexTopics(
  ctx: Context,
  postId: string,
  { feed, topics }: Pick<NewPost, 'feed' | 'topics'>,
): Promise<void> {
  if (topics.length > 0) await ctx.db.insert(postTopics).values(topics.map((topic) => ({ feed, topic, postId })));
}

/** Publishes a post of any kind, and gives its id. The caller has checked what is in it. */
export async function insertPost(ctx: Context, post: NewPost): Promise<string> {
  const id = newId();
  await ctx.db.insert(posts).values({ ...post, id, createdAt: ctx.now });
  await indexTopics(ctx, id, post);
  return id;
}

/** For the feature that made a post and lets its owner change it. */
export async function revisePost(ctx: Context, id: string, changes: Pick<NewPost, 'text' | 'topics'>): Promise<void> {
  const [post] = await ctx.db.select().from(posts).where(eq(posts.id, id)).for('no key update');
  if (post?.status !== 'published') return;
  await ctx.db.update(posts).set(changes).where(eq(posts.id, id));
  await ctx.db.delete(postTopics).where(eq(postTopics.postId, id));
  await indexTopics(ctx, id, { ...post, ...changes });
}
