import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { ASK_TRANSITIONS, type AskEnding, REFERRAL_TRANSITIONS } from '@vouch/contract/rules/asks-states';
import { sql } from 'drizzle-orm';
import { noticeWrites } from '../activity/notify';
import { postingWrite } from '../ledger/post';
import type { Context } from '../platform/context';
import { isAnyOfIds, isPickedBy, preparedSql } from '../platform/database/queries';
import { runWrites, type Write } from '../platform/database/writes';
import { endingOf, type Winners } from './escrow';
import { chosenNotices, endedNotice, lapsedNotices, type Parties } from './notices';
import { scoresWrite } from './scores';
import type { AskRow } from './tables';

const value = sql.placeholder;
const { choose, lapse } = REFERRAL_TRANSITIONS;
// In hours, which no time zone stretches.
const keptFor = `${ASK_LIMITS.keepDetailsDays * 24} hours`;

// Posting locks these rows in the same order, so the two cannot deadlock.
const recordsInOrder = sql`(
  select user_id from asker_records where user_id = any(array(select owner_id from ended)) order by user_id for no key update)`;

const markEnded = preparedSql<Parties & { askId: string }>(sql`
  with ended as (
    update asks set status = ${value('status')}, ending = ${value('ending')}, closed_referral_id = (${value('winnerIds')}::uuid[])[array_position(${value('ids')}::uuid[], id)],
      remind_at = null,
      -- An Ask ends at its deadline, however late the sweep comes.
      ended_at = least(expires_at, ${value('now')}), erase_at = least(expires_at, ${value('now')}) + ${keptFor}::interval
    where ${isAnyOfIds(sql`id`)}
    returning owner_id, reward_coins, first_accept_at, closed_referral_id
  ), recorded as (
    update asker_records set contact_asks = contact_asks + added.contacts, paid_asks = paid_asks + added.payments
    from (
      select owner_id, count(*) as contacts, count(closed_referral_id) as payments from ended
      where reward_coins > 0 and (first_accept_at is not null or closed_referral_id is not null) group by owner_id
    ) as added
    where user_id = owner_id and ${isPickedBy(sql`user_id`, recordsInOrder)}
  )
  update referrals set settled_at = ${value('now')},
    status = case when id = any(${value('winnerIds')}::uuid[]) then ${choose.to} else ${lapse.to} end,
    rejection = case when id = any(${value('winnerIds')}::uuid[]) then null else ${value('rejection')} end
  where ${isAnyOfIds(sql`ask_id`)} and status = any(${sql.param(lapse.from)})
  returning id, ask_id as "askId", referrer_id as "referrerId", referee_user_id as "refereeUserId", answer`);

/**
 * The one way that Asks end, however many: their referrals settle and their escrows empty in one posting.
 * The caller has locked them, and they are open. Only awards have winners.
 * It gives the last writes, of scores, notices and coins, for the caller to run.
 */
export async function settleAsks(
  ctx: Context,
  open: AskRow[],
  ending: AskEnding,
  winners: Winners = new Map(),
): Promise<Write[]> {
  if (open.length === 0) return [];
  const { to: status, rejection } = ASK_TRANSITIONS[ending];
  const ids = open.map(({ id }) => id);
  const winnerIds = ids.map((id) => winners.get(id)?.id ?? null);
  const settled = await markEnded(ctx, { ids, winnerIds, status, ending, rejection, now: ctx.now });
  const awards = open.flatMap((ask) => {
    const winner = winners.get(ask.id);
    return winner ? { ask, winner } : [];
  });
  const askerOf = new Map(awards.map(({ ask, winner }) => [winner.id, ask.ownerId]));
  const scores = scoresWrite(settled.map(({ id, referrerId }) => ({ referrerId, askerId: askerOf.get(id) })));

  const notices = await noticeWrites(ctx, [
    ...open.map((ask) => endedNotice(ctx, ask, ending)),
    ...lapsedNotices(settled, [...winners.values()], rejection),
    ...awards.flatMap(({ ask, winner }) => chosenNotices(ctx, ask, winner)),
  ]);
  return [scores, ...notices, postingWrite(endingOf(open, ending, winners))];
}

export async function endAsks(ctx: Context, open: AskRow[], ending: Exclude<AskEnding, 'award'>): Promise<void> {
  await runWrites(ctx, await settleAsks(ctx, open, ending));
}
