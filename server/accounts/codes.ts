import { randomInt } from 'node:crypto';
import { CODE_LIMITS } from '@vouch/contract/rules/accounts';
import { describeWait, HOUR_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import type { Context, UserContext } from '../platform/context';
import { transact } from '../platform/database/transact';
import { sendMessages } from '../platform/messages/outbox';
import { requireReachable } from '../platform/messages/reach';
import { invalid, type Refusal, tooSoon } from '../platform/refusal';
import { randomToken } from '../platform/secrets';
import { addToTally } from '../platform/tallies';
import { afterWrongCode, holderIdOf, lockHolder, lockoutOf, saveHolder, withinLast } from './code-holders';

/** Each completes "123456 is your code to …". */
const PURPOSES = {
  signIn: 'sign in',
  pin: 'set your wallet PIN',
  delete: 'delete your data',
  contact: 'change your sign-in contact',
  newContact: 'confirm your new sign-in contact',
  claim: 'claim what you are owed',
} as const;

export interface CodeUse {
  contact: string;
  purpose: keyof typeof PURPOSES;
  /** Given when the person is signed in. */
  userId?: string;
}

export interface CheckedCode extends CodeUse {
  hash: string;
}

const CODES_PER_ADDRESS_PER_HOUR = 60;

/** For codes that anyone can ask for, so that one network cannot have every number in a country texted. */
export async function limitCodesByAddress(ctx: Context, networkAddress: string): Promise<void> {
  if (ctx.settings.mode === 'demo') return;
  const { count, endsAt } = await addToTally(ctx, ctx.secrets.digest('codes by address', networkAddress), HOUR_SECONDS);
  if (count > CODES_PER_ADDRESS_PER_HOUR)
    throw tooSoon('too_many_codes', 'Too many codes were asked for from your network.', ctx.now, endsAt);
}

/** A code that goes to the caller's own contact. */
export function ownCodeUse({ user }: UserContext, purpose: CodeUse['purpose']): CodeUse {
  return { contact: user.contact, userId: user.id, purpose };
}

export function describeSentCode(ctx: Context, contact: string): { contact: string; expiresAt: Date } {
  return { contact, expiresAt: secondsAfter(ctx.now, CODE_LIMITS.lifeSeconds) };
}

/** Replaces any earlier code for the same purpose. */
export async function sendCode(outside: Context, use: CodeUse): Promise<void> {
  await transact(outside, async (ctx) => {
    const { now, secrets, settings } = ctx;
    await requireReachable(ctx, use.contact);
    const holder = await lockHolder(ctx, holderIdOf(ctx, use));
    const lockout = lockoutOf(holder, now);
    if (lockout) throw lockout;
    const sentAtMs = withinLast(CODE_LIMITS.sendWindowSeconds, holder.sentAtMs, now);
    if (sentAtMs.length >= CODE_LIMITS.sendsPerWindow) {
      throw tooSoon(
        'too_many_codes',
        'Too many codes were sent.',
        now,
        secondsAfter(new Date(Math.min(...sentAtMs)), CODE_LIMITS.sendWindowSeconds),
      );
    }

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const salt = randomToken();
    const stored = {
      salt,
      hash: secrets.digest('code', salt, use.contact, code),
      expiresAtMs: now.getTime() + CODE_LIMITS.lifeSeconds * 1000,
    };
    await saveHolder(ctx, {
      ...holder,
      sentAtMs: [...sentAtMs, now.getTime()],
      codes: { ...holder.codes, [use.purpose]: stored },
    });
    const text = `${code} is your ${settings.OPERATOR_NAME} code to ${PURPOSES[use.purpose]}. It lasts ${describeWait(CODE_LIMITS.lifeSeconds)}. Do not share it.`;
    await sendMessages(
      ctx,
      [{ to: use.contact, subject: `Your ${settings.OPERATOR_NAME} code`, text, code }],
      CODE_LIMITS.lifeSeconds,
    );
  });
}

function wrongCode(field: string): Refusal {
  return invalid('wrong_code', 'That code is wrong or has expired.', field);
}

/** Call it before the action's transaction, so that the refusal does not roll back the count. Then `spendCode` inside. */
export async function checkCode(outside: Context, use: CodeUse, code: string, field = 'code'): Promise<CheckedCode> {
  if (outside.afterCommit) throw new Error('A code must be checked outside a transaction');
  const outcome = await transact(outside, async (ctx) => {
    const holder = await lockHolder(ctx, holderIdOf(ctx, use));
    const lockout = lockoutOf(holder, ctx.now);
    if (lockout) return lockout;
    const stored = holder.codes[use.purpose];
    if (
      stored &&
      stored.expiresAtMs > ctx.now.getTime() &&
      stored.hash === ctx.secrets.digest('code', stored.salt, use.contact, code)
    ) {
      return { ...use, hash: stored.hash };
    }
    const counted = afterWrongCode(holder, ctx.now);
    await saveHolder(ctx, counted);
    return lockoutOf(counted, ctx.now) ?? wrongCode(field);
  });
  if (outcome instanceof Error) throw outcome;
  return outcome;
}

/** Uses the code up with the action that it allows, so that it works once and a refused action does not cost it. */
export async function spendCode(ctx: Context, checked: CheckedCode): Promise<void> {
  const holder = await lockHolder(ctx, holderIdOf(ctx, checked));
  if (holder.codes[checked.purpose]?.hash !== checked.hash) throw wrongCode('code');
  await saveHolder(ctx, { ...holder, wrongInARow: 0, codes: { ...holder.codes, [checked.purpose]: undefined } });
}
