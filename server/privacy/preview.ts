import type { OutputOf } from '@vouch/contract/api';
import { ERASURE_WAIT_DAYS } from '@vouch/contract/rules/privacy';
import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { readHoldings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import type { PersonalData, PreviewLine } from '../platform/personal-data';
import { findDeletion } from './find-deletion';

export type Preview = OutputOf<'GET /me/deletion'>;

export function purgeDateFrom(requestedAt: Date): Date {
  return secondsAfter(requestedAt, ERASURE_WAIT_DAYS * DAY_SECONDS);
}

export async function previewDeletion(ctx: Context, parts: PersonalData[], userId: string): Promise<Preview> {
  const lines: PreviewLine[] = [];
  for (const part of parts) lines.push(...((await part.preview?.(ctx, userId)) ?? []));
  return {
    purgeAt: (await findDeletion(ctx, userId))?.purgeAt ?? purgeDateFrom(ctx.now),
    availableCoins: (await readHoldings(ctx, userId)).available,
    returnedCoins: lines.reduce((sum, line) => sum + (line.returnedCoins ?? 0), 0),
    lines,
  };
}
