import { expect } from 'vitest';
import type { Demo } from '../../testing/client';
import { signUpWithBank } from '../../wallet/testing';
import { PRICE_CENTS } from './order-commands';
import { type Step, World } from './world';

const LONGEST_TIMER_SECONDS = 40 * 24 * 3600;

/** Runs share a server, so each lets the last one's timers run out, and then counts from the books as they stand. */
export async function openWorld(demo: Demo, startingCoins: number[]) {
  await demo.advance(LONGEST_TIMER_SECONDS);
  const admin = await demo.admin();
  const booksBefore = await demo.books();
  const world = new World([]);
  for (const coins of startingCoins) {
    const client = await signUpWithBank(demo, coins);
    await client.call('PATCH /me', { body: { type: 'business' } });
    const listing = await client.call('POST /listings', {
      body: { type: 'product', title: 'Board', priceCents: PRICE_CENTS, acceptsCoins: true },
    });
    world.holders.push({ client, listingId: listing.id, isFrozen: false, available: coins, pending: 0, escrow: 0 });
    world.house.received += coins;
  }

  /** Sends the request, checks its reply, and gives `ok` or the refusal's code. */
  async function take(step: Step): Promise<string> {
    const { by, call, request } = step;
    // The key changes only after a success, which shows that a refusal does not use one up.
    const key = request.key ?? `${world.holders[0]!.client.id} ${world.history.length}`;
    const refusals: Record<string, boolean> = { ...step.refusals, account_frozen: by !== 'admin' && by.isFrozen };
    const expected = Object.keys(refusals).filter((code) => refusals[code]);
    const { status, body } = await (by === 'admin' ? admin : by.client).attempt(call, { ...request, key });
    const outcome = status === 200 ? 'ok' : body.code;
    expect(expected.length > 0 ? expected : ['ok'], `${call}: ${body.message}`).toContain(outcome);
    if (status !== 200) return outcome;

    expect(body).toMatchObject(step.reply ?? {});
    if (!request.key && call !== 'POST /demo/clock') world.history.push({ step, key, hour: world.hour, reply: body });
    await step.apply?.(body);
    return outcome;
  }

  async function compare() {
    for (const { client, available, pending, escrow } of world.holders) {
      expect(await client.call('GET /wallet')).toMatchObject({
        balance: available + pending,
        available,
        pending,
        escrow,
      });
    }
    const totals = Object.entries(world.books()).map(([name, coins]) => [name, booksBefore[name] + coins]);
    expect(await admin.call('GET /admin/books')).toEqual({
      ...Object.fromEntries(totals),
      balanced: true,
      problems: [],
    });
  }

  /** The transactions that each person sees must add up to what their wallet says. */
  async function compareTransactions() {
    for (const { client, available, pending } of world.holders) {
      const sums = { settled: 0, pending: 0, failed: 0 };
      let cursor;
      do {
        const page = await client.call('GET /wallet', { query: { cursor } });
        for (const { state, amount } of page.transactions) sums[state as keyof typeof sums] += amount;
        cursor = page.nextCursor;
      } while (cursor);
      expect([sums.settled, sums.pending + pending]).toEqual([available + pending, 0]);
    }
  }

  return { world, take, compare, compareTransactions };
}
