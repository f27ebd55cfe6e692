import { secondsAfter } from '@vouch/contract/rules/time';
import { countOf } from '@vouch/contract/rules/text';
import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import { sql } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { preparedSql } from '../../platform/database/queries';
import { transact } from '../../platform/database/transact';
import { forbidden, type Refusal, tooSoon } from '../../platform/refusal';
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

interface Attempt {
  isRight: boolean | null;
  isEnrolled: boolean;
  wasLocked: boolean;
  wrongInARow: number;
  lockedUntil: string | null;
  pausedUntil: string | null;
}

/** Salted with the user's id, which is known before any row is read. */
export function hashProof(ctx: UserContext, kind: keyof Proof, proof: string): string {
  return ctx.secrets.digest(kind, ctx.user.id, proof);
}

// A right guess queues for the row as wrong ones do, or guesses sent side by side would all see a count of 0.
// Its lock changes no data, so its commit need not wait for the disk.
const attemptProof = preparedSql<Attempt>(sql`
  with attempt as (
    select *, hash = ${sql.placeholder('pinHash')} as is_right,
      coalesce(locked_until > ${sql.placeholder('now')}, false) as was_locked,
      wrong_in_a_row + 1 >= ${sql.raw(String(PIN_LIMITS.wrongTriesBeforeLock))} as is_last_try
    from wallet_pins where user_id = ${sql.placeholder('userId')} for no key update
  ), counted as (
    update wallet_pins set
      wrong_in_a_row = case when is_right or is_last_try then 0 else attempt.wrong_in_a_row + 1 end,
      locked_until = case when is_last_try and not is_right then ${sql.placeholder('lockEnd')}::timestamptz end
    from attempt
    where wallet_pins.user_id = attempt.user_id and not was_locked
      and (not is_right or (is_right and attempt.wrong_in_a_row > 0))
    returning wallet_pins.wrong_in_a_row, wallet_pins.locked_until
  )
  select is_right as "isRight", was_locked as "wasLocked", paused_until as "pausedUntil",
    coalesce(counted.wrong_in_a_row, 0) as "wrongInARow",
    case when was_locked then attempt.locked_until else counted.locked_until end as "lockedUntil",
    exists (select from wallet_devices
      where user_id = attempt.user_id and secret_hash = ${sql.placeholder('secretHash')}) as "isEnrolled",
    case when counted is null then set_config('synchronous_commit', 'off', true) end
  from attempt left join counted on true`);

function complaintAbout(ctx: UserContext, attempt: Attempt, { pin, deviceSecret }: Proof): Refusal | undefined {
  if (attempt.lockedUntil) {
    return tooSoon('pin_locked', 'Too many wrong PINs were entered.', ctx.now, new Date(attempt.lockedUntil));
  }
  if (pin) {
    const triesLeft = countOf(PIN_LIMITS.wrongTriesBeforeLock - attempt.wrongInARow, 'try', 'tries');
    return attempt.isRight ? undefined : forbidden('wrong_pin', `That PIN is wrong. ${triesLeft} left.`, 'pin');
  }
  if (!deviceSecret) return forbidden('pin_needed', 'Enter your PIN to confirm this.', 'pin');
  return attempt.isEnrolled
    ? undefined
    : forbidden('device_revoked', 'Biometrics are no longer set up on this device. Enter your PIN.', 'pin');
}

/**
 * For a write's `prepare`, so that a refusal does not roll back the count of wrong PINs. It refuses nothing itself:
 * `act` names what else is wrong first, and then calls `requireConfirmation`.
 */
export async function checkConfirmation(ctx: UserContext, proof: Proof): Promise<Confirmation> {
  if (ctx.afterCommit) throw new Error('A PIN must be checked outside a transaction');
  const [attempt] = await attemptProof(ctx, {
    userId: ctx.user.id,
    pinHash: proof.pin ? hashProof(ctx, 'pin', proof.pin) : null,
    secretHash: proof.deviceSecret ? hashProof(ctx, 'deviceSecret', proof.deviceSecret) : null,
    now: ctx.now,
    lockEnd: secondsAfter(ctx.now, PIN_LIMITS.lockSeconds),
  });
  if (!attempt) return { hasPin: false };

  if (attempt.lockedUntil && !attempt.wasLocked) {
    const news = `Your wallet PIN was locked after ${PIN_LIMITS.wrongTriesBeforeLock} wrong tries.`;
    await transact(ctx, (inside) => sendSecurityNotice(inside, ctx.user.id, 'Your wallet PIN was locked', news));
  }
  const pausedUntil = new Date(attempt.pausedUntil ?? 0);
  return {
    hasPin: true,
    complaint: complaintAbout(ctx, attempt, proof),
    pause:
      pausedUntil > ctx.now
        ? tooSoon(
            'coins_paused',
            'Your PIN was reset, so no coins can leave your wallet for now.',
            ctx.now,
            pausedUntil,
          )
        : undefined,
  };
}

/** For the `act` of whatever hands coins to someone else. It lets a user with no PIN through. */
export function requireConfirmation({ pause, complaint }: Confirmation): void {
  const refusal = pause ?? complaint;
  if (refusal) throw refusal;
}

/** For what cannot be done without a PIN at all. */
export function requirePin({ hasPin, complaint }: Confirmation): void {
  if (!hasPin) throw forbidden('pin_not_set', 'Set a wallet PIN first.');
  if (complaint) throw complaint;
}
