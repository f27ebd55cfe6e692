import type { BodyOf } from '@vouch/contract/api';
import { logAdminActions } from '../accounts/audit';
import { businessProfiles } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { conflict } from '../platform/refusal';
import { requireAccount } from './view-users';

export async function setVerified(
  ctx: UserContext,
  userId: string,
  { verified, reason }: BodyOf<'PUT /admin/users/:id/verified'>,
): Promise<void> {
  const { type, status, displayName } = await requireAccount(ctx, userId);
  if (type !== 'business' || status === 'deleted')
    throw conflict('not_a_business', 'That is not a business’s account.');
  // A business that has not filled in its profile goes by its display name.
  await ctx.db
    .insert(businessProfiles)
    .values({ userId, name: displayName, category: 'Other', verified })
    .onConflictDoUpdate({ target: businessProfiles.userId, set: { verified } });
  const action = verified ? 'Verified a business' : 'Took away a business’s verified mark';
  await logAdminActions(ctx, [{ action, userId, reason }]);
}
