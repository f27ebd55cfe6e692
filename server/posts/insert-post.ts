import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { defineWrite, runWrites, type Write } from '../platform/database/writes';
import { newId } from '../platform/ids';
import { posts, postTopics } from './tables';
import type { PostRow } from './visibility';

type NewPost = Pick<PostRow, 'authorId' | 'kind' | 'feed' | 'text' | 'topics'> &
  Partial<Pick<PostRow, 'media' | 'groupId'>>;

export type IdentifiedPost = NewPost & Pick<PostRow, 'id' | 'createdAt'>;

const insertPosts = defineWrite<IdentifiedPost[]>(
  (rows) => sql`
    insert into posts (id, author_id, kind, feed, text, topics, media, group_id, created_at)
    select id, "authorId", kind, feed, text, topics, coalesce(media, '[]'), "groupId", "createdAt"
    from jsonb_to_recordset(${rows}) as post (
      id uuid, "authorId" uuid, kind text, feed text, text text, topics text[], media jsonb, "groupId" uuid, "createdAt" timestamptz)
    returning 1`,
);

const insertTopics = defineWrite<(typeof postTopics.$inferInsert)[]>(
  (rows) => sql`
    insert into post_topics (feed, topic, post_id)
    select * from jsonb_to_recordset(${rows}) as tagged (feed text, topic text, "postId" uuid) returning 1`,
);

/** Publishes posts of any kind. The caller has checked what is in them. */
export function postWrites(newPosts: IdentifiedPost[]): Write[] {
  const topics = newPosts.flatMap(({ id, feed, topics }) => topics.map((topic) => ({ feed, topic, postId: id })));
  return [insertPosts(newPosts), insertTopics(topics)];
}

/** Gives the post's id. */
export async function insertPost(ctx: Context, post: NewPost): Promise<string> {
  const id = newId();
  await runWrites(ctx, postWrites([{ id, createdAt: ctx.now, ...post }]));
  return id;
}

/** For the feature that made a post and lets its owner change it. */
export async function revisePost(ctx: Context, id: string, changes: Pick<NewPost, 'text' | 'topics'>): Promise<void> {
  const [post] = await ctx.db.select().from(posts).where(eq(posts.id, id)).for('no key update');
  if (post?.status !== 'published') return;
  await ctx.db.update(posts).set(changes).where(eq(posts.id, id));
  await ctx.db.delete(postTopics).where(eq(postTopics.postId, id));
  for (const topic of changes.topics) await ctx.db.insert(postTopics).values({ feed: post.feed, topic, postId: id });
}
