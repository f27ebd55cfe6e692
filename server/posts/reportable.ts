import { and, eq } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { removeComment } from './comments';
import { removePost, removePostsOfGroup } from './remove-post';
import { comments, posts } from './tables';

export const reportable: Feature['reportable'] = {
  post: {
    async describe(ctx, id) {
      const [post] = await ctx.db
        .select()
        .from(posts)
        .where(and(eq(posts.id, id), eq(posts.status, 'published')));
      if (!post?.authorId) return undefined;
      const urls = post.media.map(({ url }) => url);
      const media = post.kind === 'clip' ? { clipUrl: urls[0] } : { imageUrls: urls };
      return { ownerId: post.authorId, summary: post.text, ...media };
    },
    remove: removePost,
  },
  group: { remove: removePostsOfGroup },
  comment: {
    async describe(ctx, id) {
      const [comment] = await ctx.db.select().from(comments).where(eq(comments.id, id));
      return comment && { ownerId: comment.authorId, summary: comment.text };
    },
    async remove(ctx, id) {
      await removeComment(ctx, id);
    },
  },
};
