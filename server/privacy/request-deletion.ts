import { formatReceipt, RECEIPT_ALPHABET, RECEIPT_CHARACTERS } from '@vouch/contract/rules/privacy';
import { hideAccount } from '../accounts/deletion-state';
import { deletionTurnOf } from '../accounts/lock-actors';
import { revokeAllTokens } from '../accounts/tokens';
import type { Context } from '../platform/context';
import { onlyRow, takeTurn } from '../platform/database/queries';
import { newId } from '../platform/ids';
import type { PersonalData } from '../platform/personal-data';
import { randomCharacters } from '../platform/secrets';
import { findDeletion } from './find-deletion';
import { sendReceipt } from './messages';
import { purgeDateFrom } from './preview';
import { type DeletionRow, deletions } from './tables';

function makeReceipt(): string {
  return formatReceipt(randomCharacters(RECEIPT_ALPHABET, RECEIPT_CHARACTERS));
}

export async function windDown(ctx: Context, parts: PersonalData[], userId: string): Promise<void> {
  for (const part of parts.toReversed()) await part.windDown?.(ctx, userId);
}

/** For everyone whom a transaction will delete, before it locks any row. */
export async function takeDeletionTurns(ctx: Context, userIds: string[]): Promise<void> {
  // A wind-down locks its own account and then other people's, so two at once could each wait for the other.
  await takeTurn(ctx, 'deletion requests');
  for (const userId of userIds.toSorted()) await takeTurn(ctx, deletionTurnOf(userId));
}

/** Runs in the caller's transaction. A second request keeps the first one's receipt and day. */
export async function requestDeletion(
  ctx: Context,
  parts: PersonalData[],
  userId: string,
  { receipt = makeReceipt(), purgeAt = purgeDateFrom(ctx.now) }: { receipt?: string; purgeAt?: Date } = {},
): Promise<DeletionRow> {
  await takeDeletionTurns(ctx, [userId]);
  const earlier = await findDeletion(ctx, userId);
  await revokeAllTokens(ctx, userId);
  if (earlier) return earlier;

  for (const part of parts) await part.lockFirst?.(ctx, userId);
  // Hidden first, so that nothing which the wind-down sends to others carries the name.
  const contact = await hideAccount(ctx, userId, purgeAt);
  await windDown(ctx, parts, userId);
  const deletion = onlyRow(
    await ctx.db
      .insert(deletions)
      .values({ id: newId(), userId, receipt, requestedAt: ctx.now, purgeAt, nextAttemptAt: purgeAt })
      .returning(),
  );
  await sendReceipt(ctx, contact, deletion);
  // The log outlives a restored backup, and tells the operator which deletions to apply again.
  ctx.afterCommit?.push(() => ctx.log.info({ userId, receipt, purgeAt }, 'Deletion requested'));
  return deletion;
}
