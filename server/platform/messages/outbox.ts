import { channelOf } from '@vouch/contract/rules/channels';
import { DAY_SECONDS, HOUR_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOfIds, isPickedBy, prepared } from '../database/queries';
import { transact } from '../database/transact';
import { defineWrite, runWrites, type Write } from '../database/writes';
import { newId } from '../ids';
import type { Sweep } from '../sweeps';
import { outbox } from '../tables';
import type { Message } from './courier';
import { spendFromTextCap } from './reach';

const LONGEST_WAIT_SECONDS = 7 * DAY_SECONDS;
const FIRST_RETRY_SECONDS = 10;
/** Longer than a delivery can take. After it, another process may take over from one that died. */
const CLAIM_SECONDS = 120;
const DELIVERIES_AT_ONCE = 10;

const value = sql.placeholder;

const insertMessages = defineWrite<{ id: string; hash: string; sealed: string; expiresAt: string }[]>(
  (rows, now) => sql`
    insert into outbox (id, contact_hash, sealed_message, expires_at, next_attempt_at)
    select *, ${now} from jsonb_to_recordset(${rows}) as message (id uuid, hash text, sealed text, "expiresAt" timestamptz)
    returning 1`,
);

const claimDue = prepared((db) => {
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(lte(outbox.nextAttemptAt, sql`${value('now')}`), gt(outbox.expiresAt, sql`${value('now')}`)))
    // Codes expire soonest, so they never wait behind a burst of notices.
    .orderBy(outbox.expiresAt, outbox.id)
    .limit(DELIVERIES_AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ attempts: sql`${outbox.attempts} + 1`, nextAttemptAt: sql`${value('claimedUntil')}` })
    .where(isPickedBy(outbox.id, due))
    .returning();
});

const deleteDelivered = prepared((db) => db.delete(outbox).where(isAnyOfIds(outbox.id)));

/** For the transaction of their cause, whose commit wakes the delivery. It is tried until `lifeSeconds` have passed. */
export function messagesWrite(ctx: Context, messages: Message[], lifeSeconds = LONGEST_WAIT_SECONDS): Write {
  const expiresAt = secondsAfter(ctx.now, lifeSeconds).toISOString();
  if (messages.length > 0) ctx.afterCommit?.push(() => ctx.wake(deliverySweep.name));
  return insertMessages(
    messages.map((message) => ({
      id: newId(),
      hash: ctx.secrets.digest('outbox', message.to),
      sealed: ctx.secrets.seal(JSON.stringify(message)),
      expiresAt,
    })),
  );
}

export async function sendMessages(ctx: Context, messages: Message[], lifeSeconds?: number): Promise<void> {
  if (messages.length === 0) return;
  await transact(ctx, (inside) => runWrites(inside, [messagesWrite(inside, messages, lifeSeconds)]));
}

export async function dropMessagesTo(ctx: Context, contact: string): Promise<void> {
  await ctx.db.delete(outbox).where(eq(outbox.contactHash, ctx.secrets.digest('outbox', contact)));
}

/** Gives the time of the next attempt, or nothing when the message is delivered. */
async function attempt(ctx: Context, row: typeof outbox.$inferSelect): Promise<Date | undefined> {
  try {
    const message = JSON.parse(ctx.secrets.unseal(row.sealedMessage)) as Message;
    const deliver = ctx.courier[channelOf(message.to)];
    if (!deliver) throw new Error('Its channel is not set up');
    const capEndsAt = await spendFromTextCap(ctx, message.to);
    if (!capEndsAt) await deliver(message, row.id);
    return capEndsAt;
  } catch (error) {
    ctx.log.warn(
      { error, messageId: row.id, attempts: row.attempts },
      'A message was not delivered, and will be tried again',
    );
    return secondsAfter(ctx.now, Math.min(FIRST_RETRY_SECONDS * 2 ** (row.attempts - 1), HOUR_SECONDS));
  }
}

export const deliverySweep: Sweep = {
  name: 'deliver messages',
  async run(ctx) {
    const claimed = await claimDue(ctx, { now: ctx.now, claimedUntil: secondsAfter(ctx.now, CLAIM_SECONDS) });
    const deliveredIds: string[] = [];
    await Promise.all(
      claimed.map(async (row) => {
        const nextAttemptAt = await attempt(ctx, row);
        if (nextAttemptAt) await ctx.db.update(outbox).set({ nextAttemptAt }).where(eq(outbox.id, row.id));
        else deliveredIds.push(row.id);
      }),
    );
    if (deliveredIds.length > 0) await deleteDelivered(ctx, { ids: deliveredIds });
    // Fewer than were asked for means that none is left, and whoever queues the next wakes this sweep.
    return claimed.length < DELIVERIES_AT_ONCE ? 0 : claimed.length;
  },
};
