import { expect, onTestFinished, test, vi } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { postAsk } from '../asks/testing';
import { publish } from '../posts/testing';
import type { Client } from '../testing/client';
import { startServer, type TestServer } from '../testing/server';
import { signUpWithBank } from '../wallet/testing';
import { cashoutsOf, ERASURE, findReceipt } from './testing';

async function start() {
  const vouch = await startServer();
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(vouch.stop);
  return vouch;
}

/** Makes the last steps of one account's erasure fail, after its posts and its bank account have gone. */
async function breakErasureOf(vouch: TestServer, { id }: Client) {
  await vouch.query(`create function break() returns trigger language plpgsql as $$ begin raise 'Broken'; end $$`);
  await vouch.query(`create trigger break before update on users for each row
    when (new.id = '${id}' and new.erased_at is not null) execute function break()`);
  return () => vouch.query('drop trigger break on users');
}

test('an erasure that fails halfway holds up no other, shows as overdue, and finishes later with one payout', async () => {
  const vouch = await start();
  const [stuck, next] = [await signUpWithBank(vouch, 300), await vouch.signUp()];
  await publish(stuck, { text: 'Halfway' });
  const [first, second] = [await requestDeletion(stuck), await requestDeletion(next)];
  const mend = await breakErasureOf(vouch, stuck);

  await vouch.advance(ERASURE);
  expect((await findReceipt(vouch, second)).erasedAt).not.toBeNull();
  expect(await (await vouch.admin()).call('GET /admin/deletions', { query: { view: 'overdue' } })).toMatchObject({
    overdueCount: 1,
    items: [{ receipt: first.receipt, erasedAt: null, failedAttempts: 2 }],
  });
  expect(await cashoutsOf(vouch, stuck, 'requested')).toEqual([]);
  expect(await (await stuck.signIn()).refused('POST /me/restore')).toMatchObject({
    status: 409,
    code: 'erasure_begun',
  });

  await mend();
  await vouch.advance(60);
  expect((await findReceipt(vouch, first)).erasedAt).not.toBeNull();
  expect(await cashoutsOf(vouch, stuck, 'requested')).toMatchObject([{ coins: 300 }]);
  expect(JSON.stringify(await vouch.dump())).not.toContain('Halfway');
  expect((await stuck.messages()).filter(({ subject }) => subject === 'Your data is erased')).toHaveLength(1);
  expect((await vouch.books()).balanced).toBe(true);
});

test('Restore at the last moment either wins whole or is refused, beside a process whose clock has reached the day', async () => {
  const vouch = await start();
  const people = await Promise.all(Array.from({ length: 12 }, () => vouch.signUp({ coins: 100 })));
  for (const user of people) {
    await publish(user, { text: `By ${user.id}` });
    await requestDeletion(user);
    await user.signIn();
  }
  await vouch.query(`update deletions set next_attempt_at = requested_at`);

  const sweep = vouch.server.sweeper.runAll();
  await vi.waitFor(async () => expect(await vouch.query('select from deletions where attempts > 0')).not.toEqual([]), {
    interval: 1,
    timeout: 60_000,
  });
  const replies = await Promise.all(people.map((user) => user.attempt('POST /me/restore')));
  await sweep;

  for (const [index, { id }] of people.entries()) {
    const isRestored = replies[index]!.status === 200;
    expect([200, 401, 409]).toContain(replies[index]!.status);
    const [state] = await vouch.query(`select status, erased_at is not null as erased, kind,
      (select count(*) from posts where text = 'By ${id}') as posts from users join ledger_accounts using (id) where id = '${id}'`);
    expect(state).toEqual(
      isRestored
        ? { status: 'active', erased: false, kind: 'wallet', posts: 1 }
        : { status: 'deleted', erased: true, kind: 'owed', posts: 0 },
    );
  }
});

test('an Ask that slipped in beside the request is refunded before erasure', async () => {
  const vouch = await start();
  const ana = await vouch.signUp({ coins: 500 });
  const request = await requestDeletion(ana);
  await vouch.query(`update users set purge_at = null where id = '${ana.id}'`);
  await postAsk(await ana.signIn(), { openDays: 100 });
  await vouch.query(`update users set purge_at = '${request.purgeAt}' where id = '${ana.id}'`);

  await vouch.advance(ERASURE);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(500);
  expect(await vouch.books()).toMatchObject({ balanced: true, escrowCoins: 0 });
});
