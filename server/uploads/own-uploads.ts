import { and, eq, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../platform/context';
import { isAnyOf } from '../platform/database/queries';
import { invalid } from '../platform/refusal';
import { discardUploads } from './discard-uploads';
import { uploads } from './tables';

type Upload = typeof uploads.$inferSelect & { url: string };

export function urlOf(name: string): string {
  return `/media/${name}`;
}

function nameOf(url: string): string {
  return url.split('/media/').at(-1) ?? '';
}

/**
 * Gives the uploads behind addresses, in their order, and keeps them from the sweep of unused files.
 * A user can attach only what they uploaded themselves.
 */
export async function requireOwnUploads(
  ctx: UserContext,
  urls: string[],
  kind: Upload['kind'],
  field: string,
): Promise<Upload[]> {
  if (urls.length === 0) return [];
  const names = urls.map(nameOf);
  const rows = await ctx.db
    .update(uploads)
    .set({ useCount: sql`${uploads.useCount} + 1`, discardAt: null })
    .where(
      and(isAnyOf(uploads.name, names), eq(uploads.ownerId, ctx.user.id), eq(uploads.kind, kind), uploads.isServed),
    )
    .returning();
  return names.map((name) => {
    const row = rows.find((upload) => upload.name === name);
    const noun = kind === 'image' ? 'an image' : 'a clip';
    if (!row) throw invalid('unknown_upload', `That is not ${noun} that you uploaded.`, field);
    return { ...row, url: urlOf(name) };
  });
}

/** Undoes one `requireOwnUploads`. A file that nothing else uses is discarded. */
export async function releaseUploads(ctx: Context, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const areReleased = isAnyOf(uploads.name, urls.map(nameOf));
  await ctx.db
    .update(uploads)
    .set({ useCount: sql`${uploads.useCount} - 1` })
    .where(areReleased);
  await discardUploads(ctx, sql`${areReleased} and ${uploads.useCount} <= 0`);
}
