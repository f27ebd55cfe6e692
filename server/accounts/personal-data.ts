import { countOf } from '@vouch/contract/rules/text';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { dropMessagesTo } from '../platform/messages/outbox';
import { exportRows, type PersonalData, type PreviewLines } from '../platform/personal-data';
import { holderIdOf } from './code-holders';
import { eraseFollowsAndBlocks } from './follows';
import { frozenHashOf } from './freeze';
import { type UserRow, viewMe } from './people';
import { adminActions, blocks, businessProfiles, codeHolders, follows, frozenContacts, tokens, users } from './tables';
import { revokeAllTokens } from './tokens';

/** Takes the place of an admin's words about the person, which may well name them. */
const ERASED_REASON = 'The reason was erased with the account.';

const BLANK_USER = {
  contact: null,
  handle: null,
  type: 'member',
  displayName: '',
  bio: '',
  avatarUrl: null,
  interestsSocial: [],
  interestsPro: [],
  conversionScore: 0,
  referralsMade: 0,
  referralsConverted: 0,
  convertedAskers: 0,
  termsAcceptedAt: null,
  onboardedAt: null,
} satisfies Partial<UserRow>;

/** Also for a feature whose admin actions concern two people, and are filed under one of them. */
export async function eraseAdminReasons(ctx: Context, which: SQL): Promise<void> {
  await ctx.db.update(adminActions).set({ reason: ERASED_REASON }).where(which);
}

async function readUser(ctx: Context, userId: string): Promise<UserRow> {
  return onlyRow(await ctx.db.select().from(users).where(eq(users.id, userId)));
}

async function preview(ctx: Context, userId: string): Promise<PreviewLines> {
  const { followerCount, followingCount, frozenReason } = await readUser(ctx, userId);
  return [
    { fate: 'ends', title: 'Your sign-in, on every device' },
    { fate: 'erased', title: 'Your profile and contact', detail: 'Name, handle, photo, bio, interests and score.' },
    followerCount + followingCount > 0 && {
      fate: 'erased',
      title: countOf(followerCount + followingCount, 'follow'),
      detail: `You follow ${countOf(followingCount, 'account')}, and have ${countOf(followerCount, 'follower')}.`,
    },
    frozenReason !== null && {
      fate: 'kept',
      title: 'The freeze',
      detail: 'As a fingerprint of your contact, so a new account with it starts frozen.',
    },
  ];
}

async function erase(ctx: Context, userId: string): Promise<void> {
  const { db } = ctx;
  await eraseFollowsAndBlocks(ctx, userId);
  // Locked, so that a freeze made at this moment is either seen here or made after.
  const { contact, frozenReason } = onlyRow(await db.select().from(users).where(eq(users.id, userId)).for('update'));
  if (contact === null) return;
  if (frozenReason !== null)
    await db
      .insert(frozenContacts)
      .values({ hash: frozenHashOf(ctx, contact) })
      .onConflictDoNothing();
  await db
    .update(users)
    .set({ ...BLANK_USER, frozenReason: frozenReason === null ? null : ERASED_REASON, erasedAt: ctx.now })
    .where(eq(users.id, userId));
  await eraseAdminReasons(ctx, eq(adminActions.userId, userId));
  await db.delete(businessProfiles).where(eq(businessProfiles.userId, userId));
  await db
    .delete(codeHolders)
    .where(inArray(codeHolders.id, [holderIdOf(ctx, { contact }), holderIdOf(ctx, { contact, userId })]));
  await revokeAllTokens(ctx, userId);
  await dropMessagesTo(ctx, contact);
}

export const accountData: PersonalData = {
  erasedTables: [tokens, codeHolders, follows, blocks, businessProfiles],
  keptTables: [
    { table: users, reason: 'Financial records need an id to point to. The row is blank.' },
    { table: frozenContacts, reason: 'A freeze outlives deletion, as a keyed hash.' },
    {
      table: adminActions,
      reason: 'It says which admin did what and when. Reasons given about the person are blanked.',
    },
  ],
  preview,
  exports: {
    async *profile(ctx, userId) {
      const { termsAcceptedAt } = await readUser(ctx, userId);
      yield { ...(await viewMe(ctx, userId)), termsAcceptedAt };
    },
    business: exportRows(businessProfiles.userId, businessProfiles.userId, {
      name: businessProfiles.name,
      category: businessProfiles.category,
      verified: businessProfiles.verified,
    }),
    following: exportRows(follows.followerId, follows.followeeId, {
      userId: follows.followeeId,
      since: follows.createdAt,
    }),
    followers: exportRows(follows.followeeId, follows.followerId, {
      userId: follows.followerId,
      since: follows.createdAt,
    }),
    blocked: exportRows(blocks.blockerId, blocks.blockedId, { userId: blocks.blockedId, since: blocks.createdAt }),
  },
  erase,
};
