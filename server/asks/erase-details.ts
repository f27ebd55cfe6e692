import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { lockAsksOfReferrals } from './locks';
import { hashContact } from './referee-contacts';
import { rejectReferrals } from './reject-referrals';
import { referrals } from './tables';

const NO_CONTACT = { refereeContact: null, contactHash: null };

/** Leaves the outcome and nothing about the person, not even which other referrals named them. Gives the count. */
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
    .returning({ id: referrals.id });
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
