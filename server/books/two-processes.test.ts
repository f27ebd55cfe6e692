import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { closeAsk, postAsk, refer } from '../asks/testing';
import { Client, TEST_PIN } from '../testing/client';
import { startVouch, type VouchProcess } from '../testing/process';
import { makeStorage, POSTGRES_URL } from '../testing/storage';
import { cashOut, signUpWithBank } from '../wallet/testing';

describe.runIf(POSTGRES_URL)('two server processes on one PostgreSQL', () => {
  let storage: Awaited<ReturnType<typeof makeStorage>>;
  const servers: VouchProcess[] = [];
  let first: VouchProcess;
  let admins: Client[];

  /** The same person, talking to one process or the other. */
  const via = (user: Client, turn: number) => Object.assign(new Client(servers[turn % 2]!.url), { token: user.token });
  const atOnce = <Result>(count: number, run: (turn: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, turn) => run(turn)));
  const send = (from: Client, to: Client, coins: number, key?: string) =>
    from.attempt('POST /wallet/send', { body: { toUserId: to.id, coins }, key });
  const walletOf = (user: Client) => user.call('GET /wallet');

  function tally(replies: { status: number; body: any }[]) {
    const counts: Record<string, number> = {};
    for (const outcome of replies.map(({ status, body }) => (status === 200 ? 'ok' : body.code)))
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
  }

  async function start() {
    const settings = { DATABASE_URL: storage.databaseUrl, ADMIN_CONTACTS: 'second@demo.test' };
    servers.push(await startVouch(['demo', '--empty', '--data', storage.dataFolder], { settings }));
  }

  // Each demo process keeps the codes that it delivers to itself, so everyone signs up before the second one starts.
  const people: Client[] = [];
  const withBank: Client[] = [];
  const askers: Client[] = [];
  beforeAll(async () => {
    storage = await makeStorage();
    await start();
    first = servers[0]!;
    admins = [await first.admin(), await first.signUp({ contact: 'second@demo.test' })];
    people.push(...(await atOnce(6, () => first.signUp())));
    withBank.push(...(await atOnce(3, () => signUpWithBank(first, 200_000))));
    askers.push(...(await atOnce(30, () => first.signUp({ coins: 1_000 }))));
    await start();
  });

  async function nextPerson(coins = 0) {
    const person = people.pop()!;
    if (coins) await person.call('POST /demo/coins', { body: { coins } });
    return person;
  }

  afterAll(async () => {
    const books = await first.books().finally(() => Promise.all(servers.map((server) => server.stop())));
    // The server retries after a deadlock, so only PostgreSQL's own count, complete once the processes are gone, shows one.
    const database = new pg.Client(storage.databaseUrl);
    await database.connect();
    const { rows } = await database.query(
      'select deadlocks::int from pg_stat_database where datname = current_database()',
    );
    await database.end();
    await storage.remove();
    expect([books.balanced, rows]).toEqual([true, [{ deadlocks: 0 }]]);
    for (const server of servers) expect(server.output()).not.toContain('"level":50');
  });

  it('lets through exactly those of 200 concurrent spends that a wallet can afford', async () => {
    const [payer, payee] = [await nextPerson(1_005), await nextPerson()];
    const ask = { text: 'Who can help?', feed: 'social', category: 'Food', isJob: false, rewardCoins: 10 };
    const replies = await atOnce(200, (turn) =>
      turn % 13 === 0 ? via(payer, turn).attempt('POST /asks', { body: ask }) : send(via(payer, turn), payee, 10),
    );
    expect(tally(replies)).toEqual({ ok: 100, not_enough_coins: 100 });
    const { available, escrow } = await walletOf(payer);
    expect([available, escrow + (await walletOf(payee)).balance]).toEqual([5, 1_000]);
  });

  it('does not deadlock on opposite sends', async () => {
    const [ana, bo] = [await nextPerson(1_000), await nextPerson(1_000)];
    const replies = await atOnce(200, (turn) =>
      turn % 4 < 2 ? send(via(ana, turn), bo, 3) : send(via(bo, turn), ana, 2),
    );
    expect(tally(replies)).toEqual({ ok: 200 });
    expect([(await walletOf(ana)).balance, (await walletOf(bo)).balance]).toEqual([900, 1_100]);
  });

  it('does not deadlock while many people post Asks and close their last ones', async () => {
    const post = (turn: number) => postAsk(via(askers[turn]!, 0), { rewardCoins: 10 });
    let open = await atOnce(askers.length, post);
    for (let round = 0; round < 10; round += 1) {
      const chosen = await atOnce(askers.length, (turn) => refer(askers.at(turn - 1)!, open[turn]));
      const close = (turn: number) => closeAsk(via(askers[turn]!, 1), open[turn], { referralId: chosen[turn].id });
      [open] = await Promise.all([atOnce(askers.length, post), atOnce(askers.length, close)]);
    }
    for (const asker of askers) expect(await walletOf(asker)).toMatchObject({ balance: 990, escrow: 10 });
  });

  it('moves coins once for one key sent 100 times', async () => {
    const [payer, payee] = [await nextPerson(1_000), await nextPerson()];
    const replies = await atOnce(100, (turn) => send(via(payer, turn), payee, 400, 'one key'));
    expect(tally(replies)).toEqual({ ok: 100 });
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect([(await walletOf(payer)).balance, (await walletOf(payee)).balance]).toEqual([600, 400]);
  });

  it('decides a cashout once when two admins and its owner decide it together', async () => {
    const owner = withBank.pop()!;
    let approvedCoins = 0;
    for (let round = 0; round < 20; round += 1) {
      const { id } = await cashOut(owner, 600);
      const body = { ids: [id], reason: 'No' };
      const [approval, ...others] = await Promise.all([
        via(admins[0]!, round).attempt('POST /admin/cashouts/approve', { body }),
        via(admins[1]!, round + 1).attempt(`POST /admin/cashouts/${round % 2 ? 'reject' : 'approve'}`, { body }),
        ...(round % 4 === 3 ? [via(owner, round).attempt('POST /cashouts/:id/cancel', { params: { id } })] : []),
      ]);
      expect(tally([approval!, ...others])).toEqual({ ok: 1, wrong_cashout_state: others.length });
      if (approval!.status === 200 || round % 2 === 0) approvedCoins += 600;
    }
    expect(await walletOf(owner)).toMatchObject({ balance: 200_000 - approvedCoins, pending: 0 });
  });

  it('never lets concurrent cashouts pass the daily cap', async () => {
    const owner = withBank.pop()!;
    const replies = await atOnce(40, (turn) =>
      via(owner, turn).attempt('POST /cashouts', { body: { coins: 4_000, pin: TEST_PIN } }),
    );
    expect(tally(replies)).toEqual({ ok: 12, over_daily_limit: 28 });
    expect(await walletOf(owner)).toMatchObject({ pending: 48_000, available: 152_000 });
  });

  it('puts a cashout in one batch, and returns a bounced one once, when two admins act together', async () => {
    const owner = withBank.pop()!;
    const ids = (await atOnce(10, () => cashOut(owner, 500))).map(({ id }) => id);
    await admins[0]!.call('POST /admin/cashouts/approve', { body: { ids } });
    const batches = await atOnce(6, (turn) => via(admins[turn % 2]!, turn).attempt('POST /admin/payout-batches'));
    expect(tally(batches)).toEqual({ ok: 1, nothing_to_batch: 5 });
    const bounces = await atOnce(6, (turn) =>
      via(admins[turn % 2]!, turn).attempt('POST /admin/cashouts/bounced', { body: { ids, reason: 'Closed' } }),
    );
    expect(tally(bounces)).toEqual({ ok: 1, wrong_cashout_state: 5 });
    expect(await walletOf(owner)).toMatchObject({ available: 200_000 });
  });
});
