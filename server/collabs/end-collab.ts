import type { UserContext } from '../platform/context';
import { conflict, forbidden } from '../platform/refusal';
import { removePost } from '../posts/remove-post';
import { changeCollab, closeCollab, selectLive } from './change-collab';
import type { CollabRow } from './tables';

function requireOwn(ctx: UserContext, { businessId }: CollabRow): void {
  if (businessId !== ctx.user.id) throw forbidden('not_the_business', 'Only its business can end a collaboration.');
}

export async function closeEarly(ctx: UserContext, id: string): Promise<void> {
  await changeCollab(ctx, id, async (change) => {
    requireOwn(ctx, change.collab);
    if (change.collab.status === 'closed') throw conflict('collab_closed', 'This collaboration is already closed.');
    await closeCollab(ctx, change);
  });
}

/** The brief is what accepted creators work to and are judged by, so it stays as long as they do. */
export async function deleteCollab(ctx: UserContext, id: string): Promise<void> {
  await changeCollab(ctx, id, async (change) => {
    requireOwn(ctx, change.collab);
    await closeCollab(ctx, change);
    if ((await selectLive(ctx, change)).length > 0) {
      throw conflict(
        'creators_at_work',
        'Creators whom you accepted are not finished. You can delete it once they are.',
      );
    }
    await removePost(ctx, id);
  });
}
