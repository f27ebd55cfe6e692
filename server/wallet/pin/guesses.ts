import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import { type SQL, sql } from 'drizzle-orm';
import { defineCheck } from '../../platform/database/checks';
import { askedTable, batchedRows } from '../../platform/database/lookups';
import { preparedSql, preparedNow } from '../../platform/database/queries';

export interface Guess {
  userId: string;
  pinHash?: string;
  secretHash?: string;
}

/** There is none for a user with no PIN. */
export interface Verdict {
  position: number;
  fault: 'locked' | 'wrong' | 'missing' | 'revoked' | null;
  hasJustLocked: boolean;
  /** Null unless this guess changed it. */
  wrongInARow: number | null;
  lockedUntil: string | null;
  pausedUntil: string | null;
}

const LOCK_TIME = sql.raw(`interval '${PIN_LIMITS.lockSeconds} seconds'`);

// A right guess queues for the row as wrong ones do, or guesses sent side by side would all see a count of 0.
function verdictParts(now: SQL, guesses?: SQL): SQL {
  return sql`
    guesses as (
      select *, count(*) over same_user as tries, min(position) over same_user as first
      from ${askedTable('"userId" uuid, "pinHash" text, "secretHash" text', guesses)}
      window same_user as (partition by "userId") order by "userId"
    ), attempts as (
      select *, locked_until > ${now} is true as was_locked, hash = "pinHash" as is_right,
        hash <> "pinHash" and wrong_in_a_row + tries >= ${PIN_LIMITS.wrongTriesBeforeLock} as is_last_try
      from guesses, lateral (select * from wallet_pins where user_id = "userId" for no key update) as pin offset 0
    ), verdicts as (
      select position, "userId",
        case
          when was_locked or is_last_try then 'locked'
          when "pinHash" is not null then case when not is_right then 'wrong' end
          when "secretHash" is null then 'missing'
          when (select true from wallet_devices where user_id = "userId" and secret_hash = "secretHash" limit 1) is null then 'revoked'
        end as fault,
        (is_last_try and not was_locked and position = first) is true as "hasJustLocked",
        case
          when was_locked then null
          when is_last_try or (is_right and wrong_in_a_row > 0) then 0
          when not is_right then wrong_in_a_row + tries::int
        end as "wrongInARow",
        case when was_locked then locked_until when is_last_try then ${now} + ${LOCK_TIME} end as "lockedUntil",
        case when paused_until > ${now} then paused_until end as "pausedUntil"
      from attempts
    ), counted as (
      update wallet_pins
      set (wrong_in_a_row, locked_until) = (select "wrongInARow", "lockedUntil" from verdicts where "userId" = user_id limit 1)
      where user_id = any (array (select "userId" from verdicts where "wrongInARow" is not null))
      returning 1
    )`;
}

/** One person's different guesses are judged one after the other. */
function mustTakeTurns(one: Guess, other: Guess): boolean {
  return one.userId === other.userId && one.pinHash !== other.pinHash;
}

// Locks alone change no data, so a batch that counts nothing need not wait for the disk.
export const judgeGuess = batchedRows(
  preparedSql<Verdict>(sql`
    with ${verdictParts(preparedNow)}
    select *, case when not exists (select from counted) then set_config('synchronous_commit', 'off', true) end from verdicts`),
  mustTakeTurns,
);

// A changed count holds the writes back too, so that their failure cannot undo it.
export const guessCheck = defineCheck<Guess, Verdict>(
  (guesses, now) => ({
    parts: verdictParts(now, guesses),
    last: sql`select * from verdicts where num_nonnulls(fault, "wrongInARow", "pausedUntil") > 0`,
  }),
  mustTakeTurns,
);
