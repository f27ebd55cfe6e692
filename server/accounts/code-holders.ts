import { CODE_LIMITS } from '@vouch/contract/rules/accounts';
import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { type Refusal, tooSoon } from '../platform/refusal';
import { codeHolders } from './tables';

type CodeHolder = typeof codeHolders.$inferSelect;

/** A signed-in user's codes are counted apart from their contact's, so that a stranger cannot block them. */
export function holderIdOf(ctx: Context, { contact, userId }: { contact: string; userId?: string }): string {
  return ctx.secrets.digest('code holder', userId ?? contact);
}

/** Locked until the transaction ends, so that guesses made side by side are counted one by one. */
export async function lockHolder(ctx: Context, id: string): Promise<CodeHolder> {
  const expiresAt = secondsAfter(ctx.now, DAY_SECONDS);
  return onlyRow(
    await ctx.db
      .insert(codeHolders)
      .values({ id, expiresAt })
      .onConflictDoUpdate({ target: codeHolders.id, set: { expiresAt } })
      .returning(),
  );
}

export async function saveHolder(ctx: Context, { id, ...holder }: CodeHolder): Promise<void> {
  await ctx.db.update(codeHolders).set(holder).where(eq(codeHolders.id, id));
}

export function withinLast(seconds: number, timesMs: number[], now: Date): number[] {
  return timesMs.filter((timeMs) => timeMs > now.getTime() - seconds * 1000);
}

export function lockoutOf({ lockedUntil }: CodeHolder, now: Date): Refusal | undefined {
  return lockedUntil && lockedUntil > now
    ? tooSoon('code_locked', 'Too many wrong codes.', now, lockedUntil)
    : undefined;
}

export function afterWrongCode(holder: CodeHolder, now: Date): CodeHolder {
  const wrongAtMs = [...withinLast(DAY_SECONDS, holder.wrongAtMs, now), now.getTime()];
  const wrongInARow = (holder.wrongInARow + 1) % CODE_LIMITS.wrongTriesBeforeLock;
  const shortLockMs = wrongInARow === 0 ? now.getTime() + CODE_LIMITS.lockSeconds * 1000 : 0;
  const dayLockMs = wrongAtMs.length >= CODE_LIMITS.wrongTriesPerDay ? Math.min(...wrongAtMs) + DAY_SECONDS * 1000 : 0;
  const lockedUntilMs = Math.max(shortLockMs, dayLockMs);
  return { ...holder, wrongAtMs, wrongInARow, lockedUntil: lockedUntilMs ? new Date(lockedUntilMs) : null };
}
