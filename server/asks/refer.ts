import type { BodyOf } from '@vouch/contract/api';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { inboxOf } from '@vouch/contract/rules/contacts';
import { sql } from 'drizzle-orm';
import { readContact } from '../accounts/contacts';
import { isVisibleTo } from '../accounts/people';
import { notify } from '../activity/notify';
import type { UserContext } from '../platform/context';
import { onlyRow, preparedSql } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { conflict, invalid, notFound } from '../platform/refusal';
import { requireDayPassed } from './daily-limits';
import { lockAsk } from './locks';
import { referredNotices } from './notices';
import { hashContact, hashInviteToken, inviteTokenOf } from './referee-contacts';
import type { AskRow, ReferralRow } from './tables';
import { requireAskAction } from './transitions';

type NewReferral = BodyOf<'POST /asks/:id/referrals'>;
type Referee = Pick<ReferralRow, 'refereeUserId' | 'refereeName' | 'refereeContact' | 'contactHash' | 'inviteHash'>;

const value = sql.placeholder;

// A frozen member could neither give a contact nor decline.
const selectMember = preparedSql<{ isReferable: boolean }>(sql`
  select status = 'active' and ${isVisibleTo(value('ownerId'), sql`users.id`)} as "isReferable" from users
  where id = ${value('id')} and onboarded_at is not null and ${isVisibleTo(value('viewerId'), sql`users.id`)}`);

async function readMember(ctx: UserContext, ask: AskRow, id: string): Promise<Referee> {
  if (id === ctx.user.id) throw invalid('self_referral', 'You cannot refer yourself.', 'refereeUserId');
  if (id === ask.ownerId)
    throw invalid('owner_referral', 'You cannot refer the person who posted this Ask.', 'refereeUserId');
  const [member] = await selectMember(ctx, { id, viewerId: ctx.user.id, ownerId: ask.ownerId });
  if (!member) throw notFound('person');
  if (!member.isReferable)
    throw conflict('not_referable', 'That person cannot be referred to this Ask.', 'refereeUserId');
  return { refereeUserId: id, refereeName: null, refereeContact: null, contactHash: null, inviteHash: null };
}

/** It is compared with the caller's own contact and no other account's, so the reply tells nothing about who has one. */
function readOutsider(ctx: UserContext, referralId: string, { refereeContact, refereeName }: NewReferral): Referee {
  const contact = readContact(ctx, refereeContact ?? '', 'refereeContact');
  if (inboxOf(contact) === inboxOf(ctx.user.contact)) {
    throw invalid('self_referral', 'You cannot refer yourself.', 'refereeContact');
  }
  const inviteHash = hashInviteToken(ctx, inviteTokenOf(ctx, referralId));
  return {
    refereeUserId: null,
    refereeName: refereeName ?? null,
    refereeContact: contact,
    contactHash: hashContact(ctx, contact),
    inviteHash,
  };
}

// The lock on the referrer's row makes their referrals take turns, so the next statement's counts are exact.
const countReferral = preparedSql(sql`
  with counted as (
    update asks set referral_count = referral_count + 1, first_referral_at = coalesce(first_referral_at, ${value('now')})
    where id = ${value('askId')})
  update users set referrals_made = referrals_made + 1 where id = ${value('referrerId')}`);

// Inserts nothing for a duplicate. Its counts are of the referrals before this one.
const insertReferral = preparedSql<{ isNew: boolean; onAskCount: number; nthBeforeAt: string | null }>(sql`
  with inserted as (
    insert into referrals (
      id, ask_id, group_id, referrer_id, referee_user_id, referee_name, referee_contact, contact_hash, invite_hash, note, status, created_at)
    values (
      ${value('id')}, ${value('askId')},
      coalesce(
        (select group_id from referrals where referee_user_id = ${value('refereeUserId')} and ask_id = ${value('askId')}
          order by referrer_id limit 1),
        (select group_id from referrals where contact_hash = ${value('contactHash')} and referee_user_id is null and ask_id = ${value('askId')}
          order by referrer_id limit 1),
        ${value('id')}),
      ${value('referrerId')}, ${value('refereeUserId')}, ${value('refereeName')}, ${value('refereeContact')},
      ${value('contactHash')}, ${value('inviteHash')}, ${value('note')}, 'pending', ${value('now')})
    on conflict do nothing returning id)
  select exists (select from inserted) as "isNew",
    (select count(*) from referrals where referrer_id = ${value('referrerId')} and ask_id = ${value('askId')}) as "onAskCount",
    (select created_at from referrals where referrer_id = ${value('referrerId')}
      order by id desc offset ${sql.raw(String(ASK_LIMITS.referralsPerDay - 1))} limit 1) as "nthBeforeAt"`);

export async function refer(ctx: UserContext, askId: string, body: NewReferral): Promise<string> {
  const ask = await lockAsk(ctx, askId);
  requireAskAction(ctx, ask, 'refer');
  if (ask.isOwnerFrozen) throw conflict('owner_frozen', 'This Ask is not taking referrals at the moment.');
  const id = newId();
  const referee = body.refereeUserId ? await readMember(ctx, ask, body.refereeUserId) : readOutsider(ctx, id, body);
  const referral = { ...referee, id, askId, referrerId: ctx.user.id, note: body.note, answer: null, now: ctx.now };

  await countReferral(ctx, referral);
  const { isNew, onAskCount, nthBeforeAt } = onlyRow(await insertReferral(ctx, referral));
  if (!isNew) {
    const field = body.refereeUserId ? 'refereeUserId' : 'refereeContact';
    throw conflict('already_referred', 'You have already referred this person to this Ask.', field);
  }
  if (onAskCount >= ASK_LIMITS.referralsPerAsk) {
    throw conflict('ask_limit', `You can make ${ASK_LIMITS.referralsPerAsk} referrals on one Ask.`);
  }
  requireDayPassed(ctx, nthBeforeAt, `You can make ${ASK_LIMITS.referralsPerDay} referrals in 24 hours.`);
  await notify(ctx, referredNotices(ask, referral));
  return id;
}
