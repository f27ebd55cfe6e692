import type { BodyOf } from '@vouch/contract/api';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import { keepClearOfDeletions, lockActors } from '../accounts/lock-actors';
import { isVisibleTo } from '../accounts/people';
import { noticeWrites } from '../activity/notify';
import type { Caller, Context, UserContext } from '../platform/context';
import { batchedLookup } from '../platform/database/lookups';
import { isAnyOfIds, preparedSql } from '../platform/database/queries';
import type { Outcome } from '../platform/http/shared-commit';
import { newId } from '../platform/ids';
import { conflict, notFound } from '../platform/refusal';
import { requireDayPassed } from './daily-limits';
import { lockAsksById } from './locks';
import { referredNotices } from './notices';
import { readMember, readOutsider, type Referee } from './read-referee';
import type { AskRow, ReferralRow } from './tables';
import { requireAskAction } from './transitions';

interface PlannedReferral {
  referrer: Caller;
  askId: string;
  body: BodyOf<'POST /asks/:id/referrals'>;
}

type NewReferral = Referee & Pick<ReferralRow, 'id' | 'askId' | 'referrerId' | 'note' | 'answer'>;

interface Standing {
  isOwnerFrozen: boolean;
  isReferable: boolean | null;
}

interface Insertion {
  isNew: boolean;
  isOfMember: boolean;
  onAskCount: number;
  nthBeforeAt: string | null;
}

const value = sql.placeholder;

// No row for an owner who is hidden from the referrer. A frozen member could neither give a contact nor decline.
const selectStanding = batchedLookup<{ askId: string; referrerId: string; refereeUserId?: string | null }, Standing>(
  '"askId" uuid, "referrerId" uuid, "refereeUserId" uuid',
  sql`
  select (select status = 'frozen' from users where users.id = owner_id) as "isOwnerFrozen",
    (select status = 'active' and ${isVisibleTo(sql`owner_id`, sql`users.id`)} from users
      where users.id = "refereeUserId" and onboarded_at is not null and ${isVisibleTo(sql`"referrerId"`, sql`users.id`)}) as "isReferable"
  from asks where asks.id = "askId" and ${isVisibleTo(sql`"referrerId"`, sql`owner_id`)}`,
);

async function checkReferral(
  ctx: UserContext,
  locked: AskRow[],
  { askId, body }: PlannedReferral,
): Promise<{ ask: AskRow; referral: NewReferral }> {
  const { refereeUserId, note } = body;
  const ask = locked.find(({ id }) => id === askId);
  const [standing] = await selectStanding(ctx, { askId, referrerId: ctx.user.id, refereeUserId });
  if (!ask || !standing) throw notFound('Ask');
  requireAskAction(ctx, ask, 'refer');
  if (standing.isOwnerFrozen) throw conflict('owner_frozen', 'This Ask is not taking referrals at the moment.');
  // Made under the Ask's lock, so that the order of ids is the order in which its referrals came.
  const id = newId();
  const referee = refereeUserId
    ? readMember(ctx, ask, refereeUserId, standing.isReferable)
    : readOutsider(ctx, id, body);
  return { ask, referral: { id, askId, referrerId: ctx.user.id, note, answer: null, ...referee } };
}

const countReferrals = preparedSql(sql`
  with counted as (
    update asks set referral_count = referral_count + cardinality(array_positions(${value('askIds')}::uuid[], id)),
      first_referral_at = coalesce(first_referral_at, ${value('now')})
    where ${isAnyOfIds(sql`id`, 'askIds')})
  update users set referrals_made = referrals_made + 1 where ${isAnyOfIds(sql`id`, 'referrerIds')}`);

// Inserts nothing for a duplicate. Its counts are of the referrals before these.
const insertReferrals = preparedSql<Insertion>(sql`
  with made as (
    select * from jsonb_to_recordset(${value('rows')}::text::jsonb) as made (
      id uuid, "askId" uuid, "referrerId" uuid, "refereeUserId" uuid, "refereeName" text, "refereeContact" text,
      "contactHash" text, "inviteHash" text, note text)
  ), inserted as (
    insert into referrals (
      id, ask_id, referrer_id, referee_user_id, referee_name, referee_contact, contact_hash, invite_hash, note, group_id, status, created_at)
    select *,
      coalesce(
        (select group_id from referrals where referee_user_id = "refereeUserId" and ask_id = "askId" order by referrer_id limit 1),
        (select group_id from referrals where contact_hash = "contactHash" and referee_user_id is null and ask_id = "askId"
          order by referrer_id limit 1),
        first_value(id) over (partition by "askId", "refereeUserId", "contactHash" order by id)),
      'pending', ${value('now')}
    from made on conflict do nothing returning id)
  select id in (select id from inserted) as "isNew", "refereeUserId" is not null as "isOfMember",
    (select count(*) from referrals where referrer_id = "referrerId" and ask_id = "askId") as "onAskCount",
    (select created_at from referrals where referrer_id = "referrerId"
      order by id desc offset ${sql.raw(String(ASK_LIMITS.referralsPerDay - 1))} limit 1) as "nthBeforeAt"
  from made`);

function requireWithinLimits(ctx: Context, { isNew, isOfMember, onAskCount, nthBeforeAt }: Insertion): void {
  if (!isNew) {
    const field = isOfMember ? 'refereeUserId' : 'refereeContact';
    throw conflict('already_referred', 'You have already referred this person to this Ask.', field);
  }
  if (onAskCount >= ASK_LIMITS.referralsPerAsk) {
    throw conflict('ask_limit', `You can make ${ASK_LIMITS.referralsPerAsk} referrals on one Ask.`);
  }
  requireDayPassed(ctx, nthBeforeAt, `You can make ${ASK_LIMITS.referralsPerDay} referrals in 24 hours.`);
}

/** Makes referrals by different people, all or none. */
export async function referAll(ctx: Context, plans: PlannedReferral[]): Promise<Outcome> {
  const askIds = plans.map(({ askId }) => askId);
  const referrerIds = plans.map(({ referrer }) => referrer.id);
  const memberIds = plans.flatMap(({ body }) => body.refereeUserId ?? []);
  await keepClearOfDeletions(ctx, [...referrerIds, ...memberIds]);
  const locked = await lockAsksById(ctx, { ids: askIds });
  // This also makes each person's referrals take turns, so their counts are exact.
  await lockActors(ctx, referrerIds, memberIds);
  const made = await Promise.all(plans.map((plan) => checkReferral({ ...ctx, user: plan.referrer }, locked, plan)));

  await countReferrals(ctx, { askIds, referrerIds, now: ctx.now });
  const rows = JSON.stringify(made.map(({ referral }) => referral));
  for (const insertion of await insertReferrals(ctx, { rows, now: ctx.now })) requireWithinLimits(ctx, insertion);
  const notices = made.flatMap(({ ask, referral }) => referredNotices(ask, referral));
  return { resultIds: made.map(({ referral }) => referral.id), writes: await noticeWrites(ctx, notices) };
}
