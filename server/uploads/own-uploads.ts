import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { isAnyOf } from '../platform/database/queries';
import { invalid } from '../platform/refusal';
import { uploads } from './tables';

export type Upload = typeof uploads.$inferSelect & { url: string };

/** Gives the uploads behind addresses, in their order. A user can attach only what they uploaded themselves. */
export async function requireOwnUploads(
  ctx: UserContext,
  urls: string[],
  kind: Upload['kind'],
  field: string,
): Promise<Upload[]> {
  if (urls.length === 0) return [];
  const names = urls.map((url) => url.split('/media/').at(-1) ?? '');
  const rows = await ctx.db
    .select()
    .from(uploads)
    .where(and(isAnyOf(uploads.name, names), eq(uploads.ownerId, ctx.user.id), eq(uploads.kind, kind)));
  return names.map((name) => {
    const row = rows.find((upload) => upload.name === name);
    if (!row)
      throw invalid(
        'unknown_upload',
        `That is not ${kind === 'image' ? 'an image' : 'a clip'} that you uploaded.`,
        field,
      );
    return { ...row, url: `/media/${name}` };
  });
}
