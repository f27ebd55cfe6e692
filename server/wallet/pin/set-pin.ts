import { describeWait, secondsAfter } from '@vouch/contract/rules/time';
import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import { eq } from 'drizzle-orm';
import { type CheckedCode, spendCode } from '../../accounts/codes';
import type { UserContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { walletDevices, walletPins } from '../tables';
import { hashProof } from './confirmation';
import { sendSecurityNotice } from './security-notice';

/** Whoever can read the owner's messages can reset the PIN, so a reset leaves the owner a day to notice. */
export async function setPin(ctx: UserContext, pin: string, code: CheckedCode): Promise<void> {
  const userId = ctx.user.id;
  await spendCode(ctx, code);
  const hash = hashProof(ctx, 'pin', pin);
  const pausedUntil = secondsAfter(ctx.now, PIN_LIMITS.resetPauseSeconds);
  const saved = await ctx.db
    .insert(walletPins)
    .values({ userId, hash })
    .onConflictDoUpdate({ target: walletPins.userId, set: { hash, wrongInARow: 0, lockedUntil: null, pausedUntil } })
    .returning();
  if (!onlyRow(saved).pausedUntil) {
    return sendSecurityNotice(ctx, userId, 'Your wallet PIN was set', 'Your wallet PIN was set.');
  }
  await ctx.db.delete(walletDevices).where(eq(walletDevices.userId, userId));
  const news = `Your wallet PIN was reset. No coins can leave your wallet for ${describeWait(PIN_LIMITS.resetPauseSeconds)}.`;
  await sendSecurityNotice(ctx, userId, 'Your wallet PIN was reset', news);
}
