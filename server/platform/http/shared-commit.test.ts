import { expect, it } from 'vitest';
import { postAsk, refer } from '../../asks/testing';
import { serverForFile } from '../../testing/server';
import { balanceOf } from '../../wallet/testing';

const vouch = await serverForFile();

/** Hands the server all of the requests in one turn of its event loop, so that they are sure to share batches. */
async function atOnce(requests: [user: any, url: string, payload: object][]) {
  const replies = await Promise.all(
    requests.map(([user, url, payload]) =>
      vouch.server.app.inject({ method: 'POST', url, payload, headers: { authorization: `Bearer ${user.token}` } }),
    ),
  );
  return replies.map(({ statusCode }) => statusCode);
}
const send = (from, to, coins): [any, string, object] => [from, '/wallet/send', { toUserId: to.id, coins }];

it('gives sends that arrive together one transaction', async () => {
  const [payer, payee] = [await vouch.signUp({ coins: 100 }), await vouch.signUp()];
  expect(await atOnce([1, 2, 3, 4].map((coins) => send(payer, payee, coins)))).toEqual([200, 200, 200, 200]);
  expect(
    await vouch.query(`select count(distinct xmin::text) from ledger_transfers where to_id = '${payee.id}'`),
  ).toEqual([{ count: 1 }]);
  expect(await balanceOf(payee)).toBe(10);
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
