import type { BodyOf } from '@vouch/contract/api';
import { requireMember } from '../groups/membership';
import type { UserContext } from '../platform/context';
import { requireOwnUploads } from '../uploads/own-uploads';
import { insertPost } from './insert-post';

export async function publishPost(ctx: UserContext, { mediaUrls, ...post }: BodyOf<'POST /posts'>): Promise<string> {
  if (post.groupId) await requireMember(ctx, post.groupId);
  const files = await requireOwnUploads(ctx, mediaUrls, post.kind === 'clip' ? 'clip' : 'image', 'mediaUrls');
  const media = files.map(({ url, width, height }) => ({ url, width, height }));
  return insertPost(ctx, { ...post, media, authorId: ctx.user.id });
}
