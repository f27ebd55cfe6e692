import type { UserContext } from '../platform/context';
import { conflict, forbidden } from '../platform/refusal';
import { changeCollab, closeCollab } from './change-collab';

export async function closeEarly(ctx: UserContext, id: string): Promise<void> {
  await changeCollab(ctx, id, async (change) => {
    if (change.collab.businessId !== ctx.user.id) {
      throw forbidden('not_the_business', 'Only its business can close a collaboration.');
    }
    if (change.collab.status === 'closed') throw conflict('collab_closed', 'This collaboration is already closed.');
    await closeCollab(ctx, change);
  });
}
