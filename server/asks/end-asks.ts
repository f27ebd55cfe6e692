import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { ASK_TRANSITIONS, type AskEnding, REFERRAL_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { sql } from 'drizzle-orm';
import { notify } from '../activity/notify';
import { post } from '../ledger/post';
import type { Context } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { endingOf } from './escrow';
import { chosenNotices, endedNotice, type Parties, rejectedNotices } from './notices';
import { rescore } from './scores';
import type { AskRow, ReferralRow } from './tables';

const value = sql.placeholder;
const { choose, lapse } = REFERRAL_TRANSITIONS;
// In hours, which no time zone stretches.
const keptFor = `${ASK_LIMITS.keepDetailsDays * 24} hours`;

const markEnded = preparedSql<Parties>(sql`
  with ended as (
    update asks set status = ${value('status')}, ending = ${value('ending')}, closed_referral_id = ${value('winnerId')},
      remind_at = null,
      -- An Ask ends at its deadline, however late the sweep comes.
      ended_at = least(expires_at, ${value('now')}), erase_at = least(expires_at, ${value('now')}) + ${keptFor}::interval
    where id = any(${value('ids')})
    returning owner_id, reward_coins, first_accept_at, closed_referral_id
  ), recorded as (
    update asker_records set contact_asks = contact_asks + added.contacts, paid_asks = paid_asks + added.payments
    from (
      select owner_id, count(*) as contacts, count(closed_referral_id) as payments from ended
      where reward_coins > 0 and (first_accept_at is not null or closed_referral_id is not null) group by owner_id
    ) as added
    where user_id = owner_id
  )
  update referrals set settled_at = ${value('now')},
    status = case when id = ${value('winnerId')} then ${choose.to} else ${lapse.to} end,
    rejection = case when id = ${value('winnerId')} then null else ${value('rejection')} end
  where ask_id = any(${value('ids')}) and status = any(${sql.param(lapse.from)})
  returning id, referrer_id as "referrerId", referee_user_id as "refereeUserId", answer`);

/**
 * The one way that Asks end, however many: their referrals settle and their escrows empty in one posting.
 * The caller has locked them, and they are open. Only an award has a winner, and it ends one Ask.
 */
export async function endAsks(ctx: Context, open: AskRow[], ending: AskEnding, winner?: ReferralRow): Promise<void> {
  const [first] = open;
  if (!first) return;
  const { to: status, rejection } = ASK_TRANSITIONS[ending];
  const settled = await markEnded(ctx, {
    ids: open.map(({ id }) => id),
    status,
    ending,
    rejection,
    winnerId: winner?.id ?? null,
    now: ctx.now,
  });
  const referrerIds = settled.map(({ referrerId }) => referrerId);
  await rescore(ctx, referrerIds, winner && { referrerId: winner.referrerId, askerId: first.ownerId });

  // A member who was chosen through one referrer is not also told that they lost through another.
  const losers = settled
    .filter(({ id }) => id !== winner?.id)
    .map((loser) => (loser.refereeUserId === winner?.refereeUserId ? { ...loser, refereeUserId: null } : loser));
  await notify(ctx, [
    ...open.map((ask) => endedNotice(ctx, ask, ending)),
    ...losers.flatMap((loser) => rejectedNotices(loser, rejection)),
    ...(winner ? chosenNotices(ctx, first, winner) : []),
  ]);
  await post(ctx, endingOf(open, ending, winner?.referrerId));
}
