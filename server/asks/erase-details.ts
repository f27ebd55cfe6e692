import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { lockAsksOfReferrals } from './locks';
import { hashContact } from './referee-contacts';
import { rejectReferrals } from './reject-referrals';
import { type ReferralRow, referrals } from './tables';

const NO_CONTACT = { refereeContact: null, contactHash: null };

/** Where an erased referral was the earliest of several, the next becomes the earliest. */
async function regroup(ctx: Context, erased: Pick<ReferralRow, 'id' | 'askId'>[]): Promise<void> {
  await ctx.db.execute(sql`
    update referrals set group_id = remaining.earliest_id
    from (
      select referrals.id, first_value(referrals.id) over (partition by group_id order by referrals.id) as earliest_id
      from jsonb_to_recordset(${JSON.stringify(erased)}::text::jsonb) as erased (id uuid, "askId" uuid)
      join referrals on ask_id = erased."askId" and group_id = erased.id and erased_at is null
    ) as remaining
    where referrals.id = remaining.id`);
}

/**
 * Leaves the outcome and nothing about the person, not even which other referrals named them. Gives the count.
 * Their Asks are locked.
 */
export async function eraseDetails(ctx: Context, which: SQL): Promise<number> {
  const erased = await ctx.db
    .update(referrals)
    .set({
      ...NO_CONTACT,
      refereeName: null,
      note: '',
      rejectionReason: null,
      groupId: sql`${referrals.id}`,
      erasedAt: ctx.now,
    })
    .where(and(which, isNull(referrals.erasedAt)))
    .returning({ id: referrals.id, askId: referrals.askId });
  if (erased.length > 0) await regroup(ctx, erased);
  return erased.length;
}

/** The referrals in which someone typed this contact, under any spelling of its inbox. */
export function typedAs(ctx: Context, contact: string): SQL {
  return sql`(${eq(referrals.contactHash, hashContact(ctx, contact))} and ${isNull(referrals.refereeUserId)})`;
}

export async function forgetContact(ctx: Context, contact: string): Promise<number> {
  const typed = typedAs(ctx, contact);
  await lockAsksOfReferrals(ctx, typed);
  await rejectReferrals(ctx, typed, 'removeDetails');
  const erasedCount = await eraseDetails(ctx, typed);
  // A member's referral stands without the contact that they gave for it.
  const given = await ctx.db
    .update(referrals)
    .set(NO_CONTACT)
    .where(and(eq(referrals.contactHash, hashContact(ctx, contact)), isNotNull(referrals.refereeUserId)))
    .returning({ id: referrals.id });
  return erasedCount + given.length;
}
