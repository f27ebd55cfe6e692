import type { BodyOf } from '@vouch/contract/api';
import { eq } from 'drizzle-orm';
import { logAdminActions } from '../accounts/audit';
import { HOUSE } from '../ledger/house-accounts';
import { post } from '../ledger/post';
import { lockBalance } from '../ledger/wallets';
import type { UserContext } from '../platform/context';
import type { PersonalData } from '../platform/personal-data';
import { conflict, forbidden, notFound } from '../platform/refusal';
import { requirePayoutsRunning } from '../wallet/cashouts/move-cashouts';
import { worthOf } from '../wallet/worth';
import { contactHashOf, reviewContactHash } from './contact-hashes';
import { lockDeletion } from './find-deletion';
import { deletions } from './tables';

/** `coins` is what the operator saw and paid, so a stale screen cannot write off a later credit or pay twice. */
export async function settleOwed(
  ctx: UserContext,
  parts: PersonalData[],
  id: string,
  { coins, reference }: BodyOf<'POST /admin/deletions/:id/settle'>,
): Promise<void> {
  const [found] = await ctx.db.select({ userId: deletions.userId }).from(deletions).where(eq(deletions.id, id));
  const deletion = found && (await lockDeletion(ctx, found.userId));
  if (!deletion) throw notFound('deletion');
  const { userId } = deletion;
  if (!deletion.erasedAt) throw conflict('not_erased', 'Nothing is owed until the account is erased.');
  if (deletion.contactHash === contactHashOf(ctx, ctx.user.contact)) {
    throw forbidden('own_account', 'Another admin has to settle what is owed to you.');
  }
  await requirePayoutsRunning(ctx);
  const owedCoins = await lockBalance(ctx, userId);
  if (coins > owedCoins) {
    throw conflict(
      'more_than_owed',
      owedCoins ? `Only ${worthOf(ctx, owedCoins)} is owed.` : 'Nothing is owed any more.',
      'coins',
    );
  }

  await post(ctx, { transfers: [{ from: userId, to: HOUSE.paidOut, coins, reason: 'owedPaid', refId: id }] });
  await logAdminActions(ctx, [{ action: 'Paid what was owed', userId, targetId: id, reason: reference }]);
  await reviewContactHash(ctx, parts, userId);
}
