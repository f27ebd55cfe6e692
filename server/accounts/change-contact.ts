import type { BodyOf } from '@vouch/contract/api';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { onConstraint } from '../platform/database/errors';
import { sendMessages } from '../platform/messages/outbox';
import { conflict, invalid } from '../platform/refusal';
import { checkCode, type CheckedCode, type CodeUse, sendCode, spendCode } from './codes';
import { readContact } from './contacts';
import { isContactFrozen } from './freeze';
import { users } from './tables';
import { revokeAllTokens } from './tokens';

interface Proof<Code> {
  old: Code;
  fresh: Code;
}

function isListedAsAdmin(ctx: UserContext, contact: string): boolean {
  return ctx.settings.ADMIN_CONTACTS.includes(contact);
}

/** Says nothing about the new contact that the caller could not know already. */
function codesFor(ctx: UserContext, typed: string): Proof<CodeUse> {
  const contact = readContact(ctx, typed, 'contact');
  const { id: userId, contact: oldContact, type } = ctx.user;
  if (contact === oldContact) throw invalid('same_contact', 'You already sign in with that.', 'contact');
  if (type === 'admin' && !isListedAsAdmin(ctx, contact)) {
    throw conflict(
      'admin_contact',
      'You are an admin through your present contact. Have the operator list the new one as an admin’s first.',
      'contact',
    );
  }
  return {
    old: { userId, contact: oldContact, purpose: 'contact' },
    fresh: { userId, contact, purpose: 'newContact' },
  };
}

export async function sendContactCodes(ctx: UserContext, typed: string): Promise<void> {
  const { old, fresh } = codesFor(ctx, typed);
  await sendCode(ctx, fresh);
  await sendCode(ctx, old);
}

export async function checkContactCodes(
  ctx: UserContext,
  body: BodyOf<'PUT /me/contact'>,
): Promise<Proof<CheckedCode>> {
  const { old, fresh } = codesFor(ctx, body.contact);
  return { old: await checkCode(ctx, old, body.code), fresh: await checkCode(ctx, fresh, body.newCode, 'newCode') };
}

/** Only here, with both codes proven, may a refusal tell something about the new contact. */
export async function changeContact(ctx: UserContext, { old, fresh }: Proof<CheckedCode>): Promise<void> {
  const { contact } = fresh;
  await spendCode(ctx, old);
  await spendCode(ctx, fresh);
  if (ctx.user.type !== 'admin' && isListedAsAdmin(ctx, contact)) {
    throw conflict(
      'admin_contact',
      'That contact is an admin’s, and has an account of its own. Sign in with it.',
      'contact',
    );
  }
  if (await isContactFrozen(ctx, contact)) {
    throw conflict('contact_frozen', 'An earlier account with that contact was frozen. Use another one.', 'contact');
  }
  const taken = conflict('contact_taken', 'Another account signs in with that contact. Use another one.', 'contact');
  await ctx.db
    .update(users)
    .set({ contact })
    .where(eq(users.id, ctx.user.id))
    .catch(onConstraint('users_contact_unique', taken));
  await revokeAllTokens(ctx, ctx.user.id, ctx.user.tokenHash);
  await sendMessages(ctx, [
    {
      to: old.contact,
      subject: 'Your sign-in contact was changed',
      text: `${ctx.settings.OPERATOR_NAME}: your account no longer signs in with this contact. If you did not change it, get help at once: ${ctx.publicUrl()}/support`,
    },
  ]);
}
