import type { OutputOf } from '@vouch/contract/api';
import { CASHOUT_LIMITS } from '@vouch/contract/rules/cashouts';
import { ERASURE_WAIT_DAYS } from '@vouch/contract/rules/privacy';
import { daysAfter } from '@vouch/contract/rules/time';
import { viewMe } from '../accounts/people';
import { readHoldings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import type { PersonalData, PreviewLine } from '../platform/personal-data';
import { findBank } from '../wallet/bank/bank-account';
import { worthOf } from '../wallet/worth';
import { findDeletion } from './find-deletion';

export type Preview = OutputOf<'GET /me/deletion'>;

const RECORDS: PreviewLine = {
  fate: 'kept',
  title: 'Your transactions, and the receipt for this request',
  detail: 'The law requires financial records. Other people see “Deleted user”.',
};

export function purgeDateFrom(requestedAt: Date): Date {
  return daysAfter(requestedAt, ERASURE_WAIT_DAYS);
}

async function describeDestination(ctx: Context, userId: string, isFrozen: boolean): Promise<string> {
  if (isFrozen) return 'Your account is frozen, so it will be owed to you. Ask support for it, with your receipt.';
  const bank = await findBank(ctx, userId);
  return bank
    ? `After erasure, all of it is paid to your bank account ending in ${bank.lastFour}.`
    : `You have no bank account linked, so it will be owed to you. Link one first, or claim it after erasure at ${ctx.publicUrl()}/claim`;
}

export async function previewDeletion(ctx: Context, parts: PersonalData[], userId: string): Promise<Preview> {
  const lines: PreviewLine[] = [];
  for (const part of parts) lines.push(...((await part.preview?.(ctx, userId)) ?? []).filter((line) => line !== false));
  const { status, frozenReason } = await viewMe(ctx, userId);
  const { available: availableCoins } = await readHoldings(ctx, userId);
  const returnedCoins = lines.reduce((sum, line) => sum + (line.returnedCoins ?? 0), 0);
  const leftCoins = availableCoins + returnedCoins;
  const includes =
    returnedCoins > 0 ? `That includes ${worthOf(ctx, returnedCoins)} that your open items return. ` : '';
  return {
    purgeAt: (await findDeletion(ctx, userId))?.purgeAt ?? purgeDateFrom(ctx.now),
    availableCoins,
    returnedCoins,
    canCashOut: status === 'active' && availableCoins >= CASHOUT_LIMITS.minimumCoins,
    coinsNotice:
      leftCoins === 0
        ? null
        : {
            title: `You keep your ${worthOf(ctx, leftCoins)}`,
            text: includes + (await describeDestination(ctx, userId, frozenReason !== null)),
          },
    lines: [...lines, RECORDS],
  };
}
