import { earnedCoins } from '@vouch/contract/rules/collabs';
import { eq, sql } from 'drizzle-orm';
import { type Notice, notify } from '../activity/notify';
import { post, type Transfer } from '../ledger/post';
import type { Context } from '../platform/context';
import { worthOf } from '../wallet/worth';
import { type ApplicationRow, type CollabRow, collabs } from './tables';

/** A locked collaboration, with what the transaction has done to it so far. `saveChange` writes it out. */
export interface Change {
  collab: CollabRow;
  transfers: Transfer[];
  notices: Notice[];
}

export const escrowBacking = sql`select id, budget_coins - paid_coins - returned_coins from collabs where settled_at is null`;

export function freeCoinsOf({ budgetCoins, reservedCoins, paidCoins, returnedCoins }: CollabRow): number {
  return budgetCoins - reservedCoins - paidCoins - returnedCoins;
}

export function tell(change: Change, notice: Omit<Notice, 'subjectType' | 'subjectId'>): void {
  change.notices.push({ ...notice, subjectType: 'collab', subjectId: change.collab.id });
}

/** Brings a creator's pay up to what `paidCount` views or orders earn, out of their reserve. The caller stores the result. */
export function payUpTo(
  ctx: Context,
  change: Change,
  { creatorId, paidCoins: earlierCoins }: ApplicationRow,
  paidCount: number,
): Pick<ApplicationRow, 'paidCoins' | 'paidCount'> {
  const { collab } = change;
  const paidCoins = earnedCoins(collab, paidCount);
  const coins = paidCoins - earlierCoins;
  if (coins > 0) {
    collab.reservedCoins -= coins;
    collab.paidCoins += coins;
    change.transfers.push({ from: collab.id, to: creatorId, coins, reason: 'collabPay', refId: collab.id });
    tell(change, {
      userId: creatorId,
      actorId: collab.businessId,
      text: `You were paid ${worthOf(ctx, coins)} for your collaboration with {actor}.`,
      messageSubject: 'You were paid for a collaboration',
    });
  }
  return { paidCoins, paidCount };
}

function returnFreeCoins(ctx: Context, change: Change): void {
  const { collab } = change;
  const coins = freeCoinsOf(collab);
  if (coins === 0) return;
  collab.returnedCoins += coins;
  change.transfers.push({ from: collab.id, to: collab.businessId, coins, reason: 'collabRefund', refId: collab.id });
  tell(change, {
    userId: collab.businessId,
    text: `${worthOf(ctx, coins)} of your collaboration’s budget came back to your wallet.`,
  });
}

/** A closed collaboration keeps only what is reserved, and its escrow ends with the last reserve. */
export async function saveChange(ctx: Context, change: Change): Promise<void> {
  const { collab, transfers, notices } = change;
  if (collab.status === 'closed') returnFreeCoins(ctx, change);
  const { id, status, reservedCoins, paidCoins, returnedCoins } = collab;
  const isEnding = status === 'closed' && reservedCoins === 0 && !collab.settledAt;
  await ctx.db
    .update(collabs)
    .set({ status, reservedCoins, paidCoins, returnedCoins, settledAt: isEnding ? ctx.now : collab.settledAt })
    .where(eq(collabs.id, id));
  await notify(ctx, notices);
  if (transfers.length === 0 && !isEnding) return;
  await post(ctx, { transfers, ends: isEnding ? [{ id, ending: paidCoins > 0 ? 'paid' : 'returned' }] : [] });
}
