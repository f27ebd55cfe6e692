import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { activityOf, PLUMBER, postAsk, readAsk, refer } from '../../asks/testing';
import { serverForFile } from '../../testing/server';
import { POSTGRES_URL } from '../../testing/storage';
import { uploadImage } from '../../posts/testing';
import { TEST_PIN } from '../../testing/client';
import { balanceOf, setPin } from '../../wallet/testing';

const vouch = await serverForFile();

/** Hands the server all of the requests in one turn of its event loop, so that they are sure to share batches. */
function repliesTo(requests: [user: any, url: string, payload: object][]) {
  return Promise.all(
    requests.map(([user, url, payload]) =>
      vouch.server.app.inject({ method: 'POST', url, payload, headers: { authorization: `Bearer ${user.token}` } }),
    ),
  );
}
const atOnce = async (requests) => (await repliesTo(requests)).map(({ statusCode }) => statusCode);
const signUpMany = (count, coins = 0) => Promise.all(Array.from({ length: count }, () => vouch.signUp({ coins })));
const countTransactions = async (table, column, ids) =>
  (await vouch.query(`select count(distinct xmin::text) from ${table} where ${column} in ('${ids.join("','")}')`))[0]
    .count;
const send = (from, to, coins, pin?): [any, string, object] => [from, '/wallet/send', { toUserId: to.id, coins, pin }];

it('gives sends that arrive together one transaction', async () => {
  const [payer, payee] = [await vouch.signUp({ coins: 100 }), await vouch.signUp()];
  expect(await atOnce([1, 2, 3, 4].map((coins) => send(payer, payee, coins)))).toEqual([200, 200, 200, 200]);
  expect(await countTransactions('ledger_transfers', 'to_id', [payee.id])).toBe(1);
  expect(await balanceOf(payee)).toBe(10);
});

it('counts each of the same wrong PINs that arrive together, and tells the owner once that it locked', async () => {
  const [payer, payee] = await signUpMany(2, 100);
  await setPin(payer);
  const guess = async (count) =>
    (await repliesTo(Array(count).fill(send(payer, payee, 1, '000000')))).map((reply) => reply.json().code);
  expect(await guess(3)).toEqual(Array(3).fill('wrong_pin'));
  expect(await guess(2)).toEqual(Array(2).fill('pin_locked'));
  expect((await activityOf(payer)).filter((item) => JSON.stringify(item).includes('PIN was locked'))).toHaveLength(1);
  expect(await atOnce([send(payer, payee, 1, TEST_PIN)])).toEqual([429]);
});

it('refuses only the send that cannot be afforded, and tells nobody of it', async () => {
  const [rich, poor, payee] = [
    await vouch.signUp({ coins: 100 }),
    await vouch.signUp({ coins: 5 }),
    await vouch.signUp(),
  ];
  expect(await atOnce([send(rich, payee, 10), send(poor, payee, 6), send(rich, payee, 20)])).toEqual([200, 409, 200]);
  expect(await Promise.all([rich, poor, payee].map(balanceOf))).toEqual([70, 5, 30]);
  expect((await payee.call('GET /me/activity')).items).toHaveLength(2);
});

it('does not let two empty wallets pay each other', async () => {
  const [ana, bo] = [await vouch.signUp(), await vouch.signUp()];
  expect(await atOnce([send(ana, bo, 50), send(bo, ana, 50)])).toEqual([409, 409]);
});

it('judges the token, the recipient and the PIN of each of the sends that arrive together, and moves only what passes', async () => {
  const [right, wrong, forgetful, poor, misled, unguarded, gone, payee, blocking] = await signUpMany(9, 100);
  await gone.call('POST /auth/sign-out');
  for (const user of [right, wrong, forgetful, poor, misled]) await setPin(user);
  await blocking.call('PUT /users/:id/block', { params: misled });
  const replies = await repliesTo([
    send(right, payee, 1, TEST_PIN),
    send(wrong, payee, 2, '000000'),
    send(forgetful, payee, 4),
    send(poor, payee, 101, TEST_PIN),
    send(misled, blocking, 8, '000000'),
    send(unguarded, payee, 16),
    send(gone, payee, 32),
  ]);
  expect(replies.map((reply) => reply.json().code ?? 'sent').join(' ')).toBe(
    'sent wrong_pin pin_needed not_enough_coins not_found sent signed_out',
  );
  expect(await Promise.all([payee, blocking].map(balanceOf))).toEqual([117, 100]);
  const notices = (await payee.call('GET /me/activity')).items.filter(({ text }) => text.includes('sent you'));
  expect(notices).toHaveLength(2);

  // A wrong PIN was counted once, and the PIN of the send that was refused for its recipient was not looked at.
  const again = await repliesTo([wrong, misled].map((user) => send(user, payee, 1, '000000')));
  expect(again.map((reply) => reply.json().message)).toEqual([
    'That PIN is wrong. 3 tries left.',
    'That PIN is wrong. 4 tries left.',
  ]);
});

const ask = (owner, fields): [any, string, object] => [
  owner,
  '/asks',
  { text: `Ask of ${owner.id}`, feed: 'social', category: 'Food', ...fields },
];

it('gives Asks that arrive together one transaction, and each its own owner, photo and escrow', async () => {
  const owners = await signUpMany(4, 100);
  const photos = await Promise.all(owners.map((owner) => uploadImage(owner)));
  const replies = await repliesTo(
    owners.map((owner, index) => ask(owner, { rewardCoins: index * 10, mediaUrls: [photos[index]] })),
  );
  const asks = replies.map((reply) => reply.json());
  expect(asks).toMatchObject(
    owners.map(({ id }, index) => ({ ownerId: id, text: `Ask of ${id}`, rewardCoins: index * 10 })),
  );
  expect(
    await countTransactions(
      'asks',
      'id',
      asks.map(({ id }) => id),
    ),
  ).toBe(1);
  expect(await Promise.all(owners.map(balanceOf))).toEqual([100, 90, 80, 70]);
  for (const [index, { id }] of asks.entries()) {
    expect((await owners[0].call('GET /posts/:id', { params: { id } })).mediaUrls).toEqual([photos[index]]);
  }
});

it('refuses only the Asks that cannot be afforded or that borrow a photo', async () => {
  const [ana, bo, cy] = await signUpMany(3, 100);
  const mediaUrls = [await uploadImage(cy)];
  const requests = [
    ask(ana, { rewardCoins: 60 }),
    ask(ana, { rewardCoins: 60 }),
    ask(bo, { rewardCoins: 1, mediaUrls }),
    ask(bo, { rewardCoins: 101 }),
    ask(cy, { rewardCoins: 100, mediaUrls }),
  ];
  const statuses = await atOnce(requests);
  expect([statuses.slice(0, 2).sort(), ...statuses.slice(2)]).toEqual([[200, 409], 400, 409, 200]);
  expect(await Promise.all([ana, bo, cy].map(balanceOf))).toEqual([40, 100, 0]);
});

const referral = (referrer, { id }, body: object = PLUMBER): [any, string, object] => [
  referrer,
  `/asks/${id}/referrals`,
  body,
];

it('counts and groups referrals that arrive together as it would one by one', async () => {
  const [owner, member, ...referrers] = await signUpMany(7);
  const [first, second] = [await postAsk(owner, { rewardCoins: 0 }), await postAsk(owner, { rewardCoins: 0 })];
  const replies = await repliesTo([
    referral(referrers[0], first),
    referral(referrers[1], first, { refereeUserId: member.id }),
    referral(referrers[2], second),
    referral(referrers[3], first),
    referral(referrers[4], first, { refereeUserId: member.id }),
  ]);
  const made = replies.map((reply) => reply.json());
  expect(made).toMatchObject(referrers.map(({ id }) => ({ referrerId: id, role: 'referrer' })));
  expect(
    await countTransactions(
      'referrals',
      'id',
      made.map(({ id }) => id),
    ),
  ).toBe(1);

  const [one, other] = await Promise.all([readAsk(owner, first), readAsk(owner, second)]);
  expect([one.referralCount, other.referralCount]).toEqual([4, 1]);
  expect(one.referrals.map(({ id, duplicate }) => [id, duplicate.groupId])).toEqual(
    [
      [0, 0],
      [3, 0],
      [1, 1],
      [4, 1],
    ].map((pair) => pair.map((index) => made[index].id)),
  );
  expect(other.referrals).toMatchObject([{ id: made[2].id, duplicate: null }]);
  expect(await activityOf(owner)).toHaveLength(5);
  expect(await activityOf(member)).toHaveLength(2);
});

it('lists first the referral that it marks as the earliest, also when one had to wait for its turn', async () => {
  const [owner, eager, other] = await signUpMany(3);
  const posted = await postAsk(owner, { rewardCoins: 0 });
  const first = { ...PLUMBER, refereeContact: 'first@example.com' };
  await atOnce([referral(eager, posted, first), referral(eager, posted), referral(other, posted)]);
  const twins = (await readAsk(owner, posted)).referrals.filter(({ duplicate }) => duplicate);
  // Either may come first, since the two batches race for the Ask's lock.
  expect(twins.map(({ referrerId }) => referrerId).sort()).toEqual([eager.id, other.id].sort());
  expect(twins.map(({ duplicate }) => duplicate.isEarliest)).toEqual([true, false]);
});

it.runIf(POSTGRES_URL)('does not hold a referral back for the locked Ask of one that arrived with it', async () => {
  const [owner, ana, bo] = await signUpMany(3);
  const [locked, free] = [await postAsk(owner, { rewardCoins: 0 }), await postAsk(owner, { rewardCoins: 0 })];
  const holder = new pg.Client(vouch.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; select from asks where id = '${locked.id}' for update`);
  const [stalled, bystander] = [atOnce([referral(ana, locked)]), atOnce([referral(bo, free)])];
  expect(await bystander).toEqual([200]);
  await holder.query('rollback');
  expect(await stalled).toEqual([200]);
});

it.runIf(POSTGRES_URL).each(['wallet', 'PIN'])(
  'does not hold a send back for the locked %s of one that arrived with it',
  async (what) => {
    const [ana, bo, locked, free] = await signUpMany(4, 100);
    await setPin(ana);
    const row =
      what === 'PIN' ? `wallet_pins where user_id = '${ana.id}'` : `ledger_accounts where id = '${locked.id}'`;
    const holder = new pg.Client(vouch.databaseUrl);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query(`begin; select from ${row} for update`);
    const [stalled, bystander] = [atOnce([send(ana, locked, 1, TEST_PIN)]), atOnce([send(bo, free, 2)])];
    expect(await bystander).toEqual([200]);
    await holder.query('rollback');
    expect(await stalled).toEqual([200]);
    expect(await Promise.all([locked, free].map(balanceOf))).toEqual([101, 102]);
  },
);

it('judges each of the referrals that arrive together by its own referrer', async () => {
  const [owner, blocked, welcome, shy, other] = await signUpMany(5);
  const posted = await postAsk(owner, { rewardCoins: 0 });
  await owner.call('PUT /users/:id/block', { params: { id: blocked.id } });
  await shy.call('PUT /users/:id/block', { params: { id: other.id } });
  const outsider = (name) => ({ ...PLUMBER, refereeContact: `${name}@example.com` });
  const requests = [
    referral(blocked, posted, outsider('a')),
    referral(owner, posted, outsider('b')),
    referral(other, posted, { refereeUserId: shy.id }),
    referral(welcome, posted, outsider('c')),
  ];
  expect(await atOnce(requests)).toEqual([404, 403, 404, 200]);
  expect(await readAsk(owner, posted)).toMatchObject({ referralCount: 1, referrals: [{ referrerId: welcome.id }] });
  expect(await other.call('GET /me')).toMatchObject({ referralsMade: 0 });
});

it.each([false, true])(
  'pays and scores closes that arrive together as it would one by one (with a refused one among them: %s)',
  async (withRefusal) => {
    const [ana, bo, winner, loser] = await Promise.all([1, 2, 3, 4].map(() => vouch.signUp({ coins: 1000 })));
    const closes = [];
    for (const [owner, rewardCoins, isPaid] of [
      [ana, 100, true],
      [ana, 20, true],
      [bo, 3, true],
      [bo, 400, false],
    ] as const) {
      const ask = await postAsk(owner, { rewardCoins });
      const [chosen] = [await refer(winner, ask), await refer(loser, ask)];
      closes.push([owner, `/asks/${ask.id}/close`, isPaid ? { referralId: chosen.id } : {}]);
    }
    const strangers = withRefusal ? [[loser, `/asks/${(await postAsk(ana, { rewardCoins: 0 })).id}/close`, {}]] : [];

    expect(await atOnce([...closes, ...strangers])).toEqual([200, 200, 200, 200, ...strangers.map(() => 403)]);
    expect(await Promise.all([ana, bo, winner, loser].map(balanceOf))).toEqual([880, 997, 1123, 1000]);
    expect(await winner.call('GET /me')).toMatchObject({
      conversionScore: 60,
      referralsConverted: 3,
      convertedAskers: 2,
    });
    expect(await loser.call('GET /me')).toMatchObject({
      conversionScore: 0,
      referralsConverted: 0,
      convertedAskers: 0,
    });
  },
);
