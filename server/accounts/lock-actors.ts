import type { Context } from '../platform/context';
import { isAnyOfIds, prepared, shareTurns } from '../platform/database/queries';
import { requireActive } from '../platform/http/access';
import { users } from './tables';

const lockUsers = prepared((db) =>
  db
    .select({ id: users.id, status: users.status })
    .from(users)
    .where(isAnyOfIds(users.id))
    .orderBy(users.id)
    .for('no key update'),
);

export function deletionTurnOf(userId: string): string {
  return `deletion ${userId}`;
}

/** Call it before any lock, in a write that would tie these people to an Ask which their deletion has not locked. */
export function keepClearOfDeletions(ctx: Context, userIds: string[]): Promise<void> {
  return shareTurns(ctx, userIds.map(deletionTurnOf));
}

/**
 * Makes a deletion or freeze of these people, or of the `others`, wait for this transaction. Refuses if an actor's came
 * first, while their request waited, since what it opened now would miss the wind-down.
 */
export async function lockActors(ctx: Context, actorIds: string[], otherIds: string[] = []): Promise<void> {
  for (const { id, status } of await lockUsers(ctx, { ids: [...actorIds, ...otherIds] })) {
    if (actorIds.includes(id)) requireActive(status);
  }
}
