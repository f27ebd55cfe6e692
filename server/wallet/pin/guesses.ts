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

// A right guess queues for the row as wrong ones do, or guesses sent side by side would all see a count of 0.
function verdictParts(now: SQL, guesses?: SQL): SQL {
  return sql`
    guesses as (select * from ${askedTable('"userId" uuid, "pinHash" text, "secretHash" text', guesses)}),
    attempt as (
      select pin.*, first, hash = "pinHash" as is_right, coalesce(locked_until > ${now}, false) as was_locked,
        wrong_in_a_row + tries as if_wrong, wrong_in_a_row + tries >= ${PIN_LIMITS.wrongTriesBeforeLock} as is_last_try
      from (select "userId", "pinHash", count(*) as tries, min(position) as first from guesses group by 1, 2 order by 1) as guess,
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
    ), verdicts as (
      select position,
        case
          when was_locked or counted.locked_until is not null then 'locked'
          when "pinHash" is not null then case when not is_right then 'wrong' end
          when "secretHash" is null then 'missing'
          when (select true from wallet_devices where user_id = "userId" and secret_hash = "secretHash" limit 1) is null then 'revoked'
        end as fault,
        counted.locked_until is not null and position = first as "hasJustLocked",
        counted.wrong_in_a_row as "wrongInARow",
        case when was_locked then attempt.locked_until else counted.locked_until end as "lockedUntil",
        case when paused_until > ${now} then paused_until end as "pausedUntil"
      from guesses join attempt on user_id = "userId" left join counted using (user_id)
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
