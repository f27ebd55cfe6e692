import { countOf } from '@vouch/contract/rules/text';
import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import type { UserContext } from '../../platform/context';
import type { Check } from '../../platform/database/checks';
import { transact } from '../../platform/database/transact';
import { forbidden, type Refusal, tooSoon } from '../../platform/refusal';
import { type Guess, guessCheck, judgeGuess, type Verdict } from './guesses';
import { sendSecurityNotice } from './security-notice';

export interface Proof {
  pin?: string;
  deviceSecret?: string;
}

export interface Confirmation {
  hasPin: boolean;
  /** Why the proof does not do. */
  complaint?: Refusal;
  /** Present while outgoing coins are paused after a reset. */
  pause?: Refusal;
}

/** Salted with the user's id, which is known before any row is read. */
export function hashProof(ctx: UserContext, kind: keyof Proof, proof: string): string {
  return ctx.secrets.digest(kind, ctx.user.id, proof);
}

function guessOf(ctx: UserContext, { pin, deviceSecret }: Proof): Guess {
  if (ctx.afterCommit) throw new Error('A PIN must be checked outside a transaction');
  return {
    userId: ctx.user.id,
    pinHash: pin && hashProof(ctx, 'pin', pin),
    secretHash: deviceSecret && hashProof(ctx, 'deviceSecret', deviceSecret),
  };
}

function complaintAbout(ctx: UserContext, { fault, lockedUntil, wrongInARow }: Verdict): Refusal | undefined {
  switch (fault) {
    case null:
      return undefined;
    case 'locked':
      return tooSoon('pin_locked', 'Too many wrong PINs were entered.', ctx.now, new Date(lockedUntil ?? 0));
    case 'wrong': {
      const triesLeft = countOf(PIN_LIMITS.wrongTriesBeforeLock - (wrongInARow ?? 0), 'try', 'tries');
      return forbidden('wrong_pin', `That PIN is wrong. ${triesLeft} left.`, 'pin');
    }
    case 'missing':
      return forbidden('pin_needed', 'Enter your PIN to confirm this.', 'pin');
    case 'revoked':
      return forbidden('device_revoked', 'Biometrics are no longer set up on this device. Enter your PIN.', 'pin');
  }
}

async function actOnVerdict(ctx: UserContext, verdict: Verdict): Promise<Confirmation> {
  if (verdict.hasJustLocked) {
    const news = `Your wallet PIN was locked after ${PIN_LIMITS.wrongTriesBeforeLock} wrong tries.`;
    await transact(ctx, (inside) => sendSecurityNotice(inside, ctx.user.id, 'Your wallet PIN was locked', news));
  }
  const reason = 'Your PIN was reset, so no coins can leave your wallet for now.';
  return {
    hasPin: true,
    complaint: complaintAbout(ctx, verdict),
    pause: verdict.pausedUntil ? tooSoon('coins_paused', reason, ctx.now, new Date(verdict.pausedUntil)) : undefined,
  };
}

/**
 * For a write's `prepare`, so that a refusal does not roll back the count of wrong PINs. It refuses nothing itself:
 * `act` names what else is wrong first, and then calls `requireConfirmation`.
 */
export async function checkConfirmation(ctx: UserContext, proof: Proof): Promise<Confirmation> {
  const [verdict] = await judgeGuess(ctx, guessOf(ctx, proof));
  return verdict ? actOnVerdict(ctx, verdict) : { hasPin: false };
}

function refusalIn({ pause, complaint }: Confirmation): Refusal | undefined {
  return pause ?? complaint;
}

/** For the `act` of whatever hands coins to someone else. It lets a user with no PIN through. */
export function requireConfirmation(confirmation: Confirmation): void {
  const refusal = refusalIn(confirmation);
  if (refusal) throw refusal;
}

/** `checkConfirmation` and `requireConfirmation` in one, for `writeInOneTrip`. */
export function confirmationCheck(ctx: UserContext, proof: Proof): Check {
  return guessCheck(guessOf(ctx, proof), async (verdict) => refusalIn(await actOnVerdict(ctx, verdict)));
}

/** For what cannot be done without a PIN at all. */
export function requirePin({ hasPin, complaint }: Confirmation): void {
  if (!hasPin) throw forbidden('pin_not_set', 'Set a wallet PIN first.');
  if (complaint) throw complaint;
}
