import type { UserContext } from '../platform/context';
import { done, type Routes } from '../platform/http/routes';
import { notFound } from '../platform/refusal';
import { addComment, listComments, removeComment, viewComment } from './comments';
import { countViews, setLike, setReaction } from './engage';
import { publishPost } from './publish-post';
import { deleteOwnPost } from './remove-post';
import { type ServedPost, viewPost } from './view-posts';

function replyWithPost(ctx: UserContext, { params }: { params: { id: string } }): Promise<ServedPost> {
  return viewPost(ctx, params.id);
}

export function postRoutes(routes: Routes): void {
  routes.write('POST /posts', {
    act: (ctx, { body }) => publishPost(ctx, body),
    reply: (ctx, _input, id) => viewPost(ctx, id),
  });
  routes.write('DELETE /posts/:id', { act: (ctx, { params }) => deleteOwnPost(ctx, params.id), reply: done });

  routes.write('PUT /posts/:id/like', {
    act: (ctx, { params }) => setLike(ctx, params.id, true),
    reply: replyWithPost,
  });
  routes.write('DELETE /posts/:id/like', {
    act: (ctx, { params }) => setLike(ctx, params.id, false),
    reply: replyWithPost,
  });
  routes.write('PUT /posts/:id/reaction', {
    act: (ctx, { params, body }) => setReaction(ctx, params.id, body.reaction),
    reply: replyWithPost,
  });
  routes.write('DELETE /posts/:id/reaction', {
    act: (ctx, { params }) => setReaction(ctx, params.id, null),
    reply: replyWithPost,
  });
  routes.write('POST /views', { act: (ctx, { body }) => countViews(ctx, body.postIds), reply: done });

  routes.read('GET /posts/:id/comments', (ctx, { params, query }) => listComments(ctx, params.id, query.cursor));
  routes.write('POST /posts/:id/comments', {
    act: (ctx, { params, body }) => addComment(ctx, params.id, body.text),
    reply: (ctx, _input, id) => viewComment(ctx, id),
  });
  routes.write('DELETE /comments/:id', {
    async act(ctx, { params }) {
      if (!(await removeComment(ctx, params.id, ctx.user.id))) throw notFound('comment');
    },
    reply: done,
  });
}
