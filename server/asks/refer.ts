import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import { isVisibleTo } from '../accounts/people';
import { noticeWrites } from '../activity/notify';
import type { Context, UserContext } from '../platform/context';
import { batchedLookup } from '../platform/database/lookups';
import { isPickedBy, preparedSql } from '../platform/database/queries';
import type { Write } from '../platform/database/writes';
import { conflict, invalid, notFound } from '../platform/refusal';
import { requireDayPassed } from './daily-limits';
import { lockAsksById } from './locks';
import { referredNotices } from './notices';
import type { NewReferral, PlannedReferral } from './plan-referral';
import type { AskRow } from './tables';
import { requireAskAction } from './transitions';

interface Standing {
  isOwnerFrozen: boolean;
  /** Null unless the referee is a member whom the referrer can see. */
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
const selectStanding = batchedLookup<Pick<NewReferral, 'askId' | 'referrerId' | 'refereeUserId'>, Standing>(
  '"askId" uuid, "referrerId" uuid, "refereeUserId" uuid',
  sql`
  select (select status = 'frozen' from users where users.id = owner_id) as "isOwnerFrozen",
    (select status = 'active' and ${isVisibleTo(sql`owner_id`, sql`users.id`)} from users
      where users.id = "refereeUserId" and onboarded_at is not null and ${isVisibleTo(sql`"referrerId"`, sql`users.id`)}) as "isReferable"
  from asks where asks.id = "askId" and ${isVisibleTo(sql`"referrerId"`, sql`owner_id`)}`,
);

async function requireReferable(ctx: UserContext, locked: AskRow[], referral: NewReferral): Promise<AskRow> {
  const { askId, referrerId, refereeUserId } = referral;
  const ask = locked.find(({ id }) => id === askId);
  const [standing] = await selectStanding(ctx, { askId, referrerId, refereeUserId });
  if (!ask || !standing) throw notFound('Ask');
  requireAskAction(ctx, ask, 'refer');
  if (standing.isOwnerFrozen) throw conflict('owner_frozen', 'This Ask is not taking referrals at the moment.');
  if (!refereeUserId) return ask;
  if (refereeUserId === ask.ownerId)
    throw invalid('owner_referral', 'You cannot refer the person who posted this Ask.', 'refereeUserId');
  if (standing.isReferable === null) throw notFound('person');
  if (!standing.isReferable)
    throw conflict('not_referable', 'That person cannot be referred to this Ask.', 'refereeUserId');
  return ask;
}

// The lock on a referrer's row makes their referrals take turns, so the next statement's counts are exact.
const countReferrals = preparedSql(sql`
  with counted as (
    update asks set referral_count = referral_count + cardinality(array_positions(${value('askIds')}::uuid[], id)),
      first_referral_at = coalesce(first_referral_at, ${value('now')})
    where id = any(${value('askIds')}))
  update users set referrals_made = referrals_made + 1
  where ${isPickedBy(sql`id`, sql`(select id from users where id = any(${value('referrerIds')}) order by id for no key update)`)}`);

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
        id),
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

/** A referral counts its referrer's earlier ones, and joins those of the same person on its Ask. */
export function countEachOther({ referral: one }: PlannedReferral, { referral: other }: PlannedReferral): boolean {
  const isSameReferee = one.refereeUserId === other.refereeUserId && one.contactHash === other.contactHash;
  return one.referrerId === other.referrerId || (one.askId === other.askId && isSameReferee);
}

/** Makes referrals that do not count each other, all or none. */
export async function referAll(ctx: Context, plans: PlannedReferral[]): Promise<Write[]> {
  const referrals = plans.map(({ referral }) => referral);
  const askIds = referrals.map(({ askId }) => askId);
  const locked = await lockAsksById(ctx, { ids: askIds });
  const notices = await Promise.all(
    plans.map(async ({ referrer, referral }) =>
      referredNotices(await requireReferable({ ...ctx, user: referrer }, locked, referral), referral),
    ),
  );
  await countReferrals(ctx, { askIds, referrerIds: referrals.map(({ referrerId }) => referrerId), now: ctx.now });
  const insertions = await insertReferrals(ctx, { rows: JSON.stringify(referrals), now: ctx.now });
  for (const insertion of insertions) requireWithinLimits(ctx, insertion);
  return noticeWrites(ctx, notices.flat());
}
