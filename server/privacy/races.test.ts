import { expect, it } from 'vitest';
import { PLUMBER, postAsk, readAsk, refer } from '../asks/testing';
import { about } from '../testing/client';
import { serverForFile } from '../testing/server';
import { POSTGRES_URL } from '../testing/storage';

const ROUNDS = 5;
const vouch = await serverForFile();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Sends the deletion request beside four others. */
async function deleteDuring(leaver, request) {
  const code = await leaver.freshCode('delete');
  await Promise.all([times(4, request), leaver.call('DELETE /me', { body: { code } })]);
}

const liveOn = async (owner, ask) =>
  (await readAsk(owner, ask)).referrals.filter(({ status }) => status !== 'rejected');

it('leaves no Ask open that was posted beside its owner’s deletion request', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const leaver = await vouch.signUp({ coins: 100 });
    const body = { text: 'Who can help?', feed: 'social', category: 'Food', rewardCoins: 10 };
    await deleteDuring(leaver, () => leaver.attempt('POST /asks', { body }));
    await (await leaver.signIn()).call('POST /me/restore');
    expect(await leaver.call('GET /wallet')).toMatchObject({ balance: 100, escrow: 0 });
  }
});

it('leaves no referral live that was made beside the request of its referrer, or of the member it names', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const [owner, referrer, member, ...others] = await times(7, () => vouch.signUp());
    const ask = await postAsk(owner, { rewardCoins: 0 });
    const attempt = (user, body) => user.attempt('POST /asks/:id/referrals', about(ask, body));
    await deleteDuring(referrer, (index) => attempt(referrer, { ...PLUMBER, refereeContact: `p${index}@example.com` }));
    await deleteDuring(member, (index) => attempt(others[index], { refereeUserId: member.id }));
    expect(await liveOn(owner, ask)).toEqual([]);
  }
});

it.runIf(POSTGRES_URL)(
  'keeps a referrer free to be scored while their request waits for an Ask that is ending',
  async () => {
    const [owner, referrer] = await times(2, () => vouch.signUp());
    const ask = await postAsk(owner, { rewardCoins: 0 });
    await refer(referrer, ask);
    const code = await referrer.freshCode('delete');
    let reply;
    await vouch.server.services.database.transaction(async (db) => {
      await db.execute(`select from asks where id = '${ask.id}' for no key update`);
      reply = referrer.attempt('DELETE /me', { body: { code } });
      await vouch.lockWaits(1);
      expect(
        await vouch.query(`select from users where id = '${referrer.id}' for no key update skip locked`),
      ).toHaveLength(1);
    });
    expect((await reply).status).toBe(200);
  },
);

it.runIf(POSTGRES_URL)(
  'keeps an Ask free while a referral to it waits for the request of the member it names',
  async () => {
    const [owner, referrer, member] = await times(3, () => vouch.signUp());
    const ask = await postAsk(owner, { rewardCoins: 0 });
    const naming = about(ask, { refereeUserId: member.id });
    const code = await member.freshCode('delete');
    const replies = [];
    await vouch.server.services.database.transaction(async (db) => {
      await db.execute(`select from users where id = '${member.id}' for no key update`);
      replies.push(member.attempt('DELETE /me', { body: { code } }));
      await vouch.lockWaits(1);
      replies.push(referrer.attempt('POST /asks/:id/referrals', naming));
      await vouch.lockWaits(2);
      // Holding the Ask and waiting for the member is one half of a deadlock.
      expect(await vouch.query(`select from asks where id = '${ask.id}' for update skip locked`)).toHaveLength(1);
    });
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 404]);
  },
);

it.runIf(POSTGRES_URL)(
  'has a referral wait for the operator’s whole list of deletions, and not for an Ask that it has locked',
  async () => {
    const [owner, ...leavers] = await times(3, () => vouch.signUp());
    const [earlier, later] = leavers.sort((one, other) => (one.id < other.id ? -1 : 1));
    const ask = await postAsk(owner, { rewardCoins: 0 });
    await refer(earlier, ask);
    const admin = await vouch.admin();
    const body = { deletions: leavers.map(({ id }) => ({ userId: id })), reason: 'Backup restored' };
    const replies = [];
    await vouch.server.services.database.transaction(async (db) => {
      await db.execute(`select from users where id = '${earlier.id}' for no key update`);
      replies.push(admin.attempt('POST /admin/deletions', { body }));
      await vouch.lockWaits(1);
      replies.push(later.attempt('POST /asks/:id/referrals', about(ask, PLUMBER)));
      await vouch.lockWaits(2);
      const query = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
      expect(await vouch.query(query)).toHaveLength(1);
    });
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 403]);
  },
);

it('takes the requests of many people at once who have all referred on each other’s Asks', async () => {
  const leavers = await times(8, () => vouch.signUp({ coins: 100 }));
  for (const owner of leavers) {
    const ask = await postAsk(owner, { rewardCoins: 10 });
    for (const referrer of leavers.filter((leaver) => leaver !== owner)) await refer(referrer, ask);
  }
  const codes = await times(8, (index) => leavers[index].freshCode('delete'));
  const replies = await times(8, (index) => leavers[index].attempt('DELETE /me', { body: { code: codes[index] } }));
  expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(200));
});
