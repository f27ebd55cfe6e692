import { countOf } from '@vouch/contract/rules/text';
import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import { sql } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { askedTable, batchedRows } from '../../platform/database/lookups';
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
  position: number;
  isRight: boolean | null;
  isEnrolled: boolean;
  hasJustLocked: boolean;
  wrongInARow: number;
  lockedUntil: string | null;
  pausedUntil: string | null;
}

/** Salted with the user's id, which is known before any row is read. */
export function hashProof(ctx: UserContext, kind: keyof Proof, proof: string): string {
  return ctx.secrets.digest(kind, ctx.user.id, proof);
}

interface Guess {
  userId: string;
  pinHash?: string;
  secretHash?: string;
}

const now = sql`${sql.placeholder('now')}::timestamptz`;

// A right guess queues for the row as wrong ones do, or guesses sent side by side would all see a count of 0.
// Locks alone change no data, so a batch that counts nothing need not wait for the disk.
const judgeGuesses = preparedSql<Attempt>(sql`
  with asked as (select * from ${askedTable('"userId" uuid, "pinHash" text, "secretHash" text')}),
  attempt as (
    select pin.*, first, hash = "pinHash" as is_right, coalesce(locked_until > ${now}, false) as was_locked,
      wrong_in_a_row + tries as if_wrong, wrong_in_a_row + tries >= ${PIN_LIMITS.wrongTriesBeforeLock} as is_last_try
    from (select "userId", "pinHash", count(*) as tries, min(position) as first from asked group by 1, 2 order by 1) as guess,
      lateral (select * from wallet_pins where user_id = "userId" for no key update) as pin
  ), counted as (
    update wallet_pins set
      wrong_in_a_row = case when is_right or is_last_try then 0 else if_wrong end,
      locked_until = case when is_last_try and not is_right then ${now} + make_interval(secs => ${PIN_LIMITS.lockSeconds}) end
    from attempt
    where wallet_pins.user_id = attempt.user_id and not was_locked
      and (not is_right or (is_right and attempt.wrong_in_a_row > 0))
      and wallet_pins.user_id = any (array (select user_id from attempt where not is_right or wrong_in_a_row > 0))
    returning wallet_pins.user_id, wallet_pins.wrong_in_a_row, wallet_pins.locked_until
  )
  select position, is_right as "isRight", paused_until as "pausedUntil",
    counted.locked_until is not null and position = first as "hasJustLocked",
    coalesce(counted.wrong_in_a_row, 0) as "wrongInARow",
    case when was_locked then attempt.locked_until else counted.locked_until end as "lockedUntil",
    (select true from wallet_devices where user_id = "userId" and secret_hash = "secretHash" limit 1) is not null as "isEnrolled",
    case when not exists (select from counted) then set_config('synchronous_commit', 'off', true) end
  from asked join attempt on user_id = "userId" left join counted using (user_id)`);

// One person's different guesses are judged one after the other.
const attemptProof = batchedRows(
  judgeGuesses,
  (one: Guess, other: Guess) => one.userId === other.userId && one.pinHash !== other.pinHash,
);

function complaintAbout(ctx: UserContext, attempt: Attempt, { pin, deviceSecret }: Proof): Refusal | undefined {
  if (attempt.lockedUntil) {
    return tooSoon('pin_locked', 'Too many wrong PINs were entered.', ctx.now, new Date(attempt.lockedUntil));
  }
  if (pin) {
    if (attempt.isRight) return undefined;
    const triesLeft = countOf(PIN_LIMITS.wrongTriesBeforeLock - attempt.wrongInARow, 'try', 'tries');
    return forbidden('wrong_pin', `That PIN is wrong. ${triesLeft} left.`, 'pin');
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
    pinHash: proof.pin && hashProof(ctx, 'pin', proof.pin),
    secretHash: proof.deviceSecret && hashProof(ctx, 'deviceSecret', proof.deviceSecret),
  });
  if (!attempt) return { hasPin: false };

  if (attempt.hasJustLocked) {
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
