import { randomInt } from 'node:crypto';
import type { BodyOf } from '@vouch/contract/api';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { onConstraint } from '../platform/database/errors';
import { onlyRow, takeTurn } from '../platform/database/queries';
import { conflict } from '../platform/refusal';
import { releaseUploads, requireOwnUploads } from '../uploads/own-uploads';
import { users } from './tables';

const HANDLE_STEM_CHARACTERS = 20;

/** Made from the name and never from the contact, which is private. */
async function findFreeHandle(ctx: UserContext, displayName: string): Promise<string> {
  const letters = displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, HANDLE_STEM_CHARACTERS);
  const stem = letters || 'member';
  await takeTurn(ctx, `handle ${stem}`);
  // A stem that is too short for a handle, or not from the name, starts with digits.
  let handle = letters.length >= 3 ? stem : `${stem}_${randomInt(10, 100)}`;
  for (let digits = 2; (await ctx.db.$count(users, eq(users.handle, handle))) > 0; digits = Math.min(digits + 1, 9)) {
    handle = `${stem}_${randomInt(10 ** (digits - 1), 10 ** digits)}`;
  }
  return handle;
}

/** Onboarding is this same change, made in as many steps as the person likes. */
export async function updateProfile(ctx: UserContext, { acceptTerms, ...changes }: BodyOf<'PATCH /me'>): Promise<void> {
  const isMe = eq(users.id, ctx.user.id);
  const before = onlyRow(await ctx.db.select().from(users).where(isMe).for('no key update'));
  const [avatar] = await requireOwnUploads(ctx, changes.avatarUrl ? [changes.avatarUrl] : [], 'image', 'avatarUrl');
  if (before.avatarUrl && changes.avatarUrl !== undefined) await releaseUploads(ctx, [before.avatarUrl]);
  const after = { ...before, ...changes };
  const termsAcceptedAt = before.termsAcceptedAt ?? (acceptTerms ? ctx.now : null);
  const isComplete =
    after.displayName !== '' &&
    after.interestsSocial.length > 0 &&
    after.interestsPro.length > 0 &&
    termsAcceptedAt !== null;
  await ctx.db
    .update(users)
    .set({
      ...changes,
      avatarUrl: avatar?.url ?? after.avatarUrl,
      handle: after.handle ?? (after.displayName ? await findFreeHandle(ctx, after.displayName) : null),
      termsAcceptedAt,
      onboardedAt: before.onboardedAt ?? (isComplete ? ctx.now : null),
    })
    .where(isMe)
    .catch(onConstraint('users_handle_unique', conflict('handle_taken', 'Someone else has that handle.', 'handle')));
}
