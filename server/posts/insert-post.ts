import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { posts, postTopics } from './tables';
import type { PostRow } from './visibility';

type NewPost = Pick<PostRow, 'authorId' | 'kind' | 'feed' | 'text' | 'topics'> &
  Partial<Pick<PostRow, 'media' | 'groupId'>>;

const value = sql.placeholder;

const insertWithTopics = preparedSql(sql`
  with post as (
    insert into posts (id, author_id, kind, feed, text, topics, media, group_id, created_at)
    values (${value('id')}, ${value('authorId')}, ${value('kind')}, ${value('feed')}, ${value('text')},
      ${value('topics')}::text[], ${value('media')}::text::jsonb, ${value('groupId')}, ${value('now')})
    returning id, feed, topics)
  insert into post_topics (feed, topic, post_id) select feed, unnest(topics), id from post`);

/** Publishes a post of any kind, and gives its id. The caller has checked what is in it. */
export async function insertPost(ctx: Context, { media = [], groupId = null, ...post }: NewPost): Promise<string> {
  const id = newId();
  await insertWithTopics(ctx, { ...post, id, groupId, media: JSON.stringify(media), now: ctx.now });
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
