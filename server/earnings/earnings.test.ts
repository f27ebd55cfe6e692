import { WEEK_SECONDS } from '@vouch/contract/rules/earnings';
import { expect, onTestFinished, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { see } from '../collabs/testing';
import { contextOf } from '../platform/context';
import { publish } from '../posts/testing';
import { about } from '../testing/client';
import { startServer } from '../testing/server';
import { balanceOf } from '../wallet/testing';
import { COUNT_BATCH_ROWS } from './points';
import { splitPool } from './split-pool';

/** Each test has a pool of its own, at the start of a week. */
async function openPool() {
  const vouch = await startServer();
  onTestFinished(async () => {
    expect(await vouch.books().finally(vouch.stop)).toMatchObject({ balanced: true });
    expect(vouch.logLines.join()).not.toContain('"level":50');
  });
  const admin = await vouch.admin();
  const { splitsAt } = await admin.call('GET /admin/pool');
  await vouch.advance(Math.ceil((Date.parse(splitsAt) - vouch.server.services.clock.now().getTime()) / 1000) + 1);
  await admin.call('POST /demo/coins', { body: { coins: 5000 } });
  const [ana, ben] = [await vouch.signUp(), await vouch.signUp()];
  const fund = (coins: number) => admin.call('POST /admin/pool/fund', { body: { coins } });
  return { vouch, admin, ana, ben, fund, anas: await publish(ana), bens: await publish(ben) };
}

test('the pool comes from an admin’s wallet and is split by others’ points, the remainder staying', async () => {
  const { vouch, admin, ana, ben, fund, anas, bens } = await openPool();
  expect((await ana.call('GET /earnings')).poolCoins).toBe(0);
  expect((await admin.refused('POST /admin/pool/fund', { body: { coins: 5001 } })).code).toBe('not_enough_coins');
  await fund(1001);
  for (const user of [ana, ben, ben]) {
    await see(user, anas.id, bens.id);
    await user.call('PUT /posts/:id/like', about(anas));
    await user.call('PUT /posts/:id/reaction', about(anas, { reaction: 'wow' }));
  }
  expect(await ana.call('GET /earnings')).toMatchObject({
    poolCoins: 1001,
    thisWeek: { views: 1, likes: 1, reactions: 1 },
  });

  await vouch.advance(WEEK_SECONDS);
  await vouch.advance(WEEK_SECONDS);
  expect([await balanceOf(ana), await balanceOf(ben), await balanceOf(admin)]).toEqual([750, 250, 3999]);
  expect(await ana.call('GET /earnings')).toMatchObject({
    poolCoins: 1,
    thisWeek: { views: 0 },
    items: [{ coins: 750 }],
  });
  expect((await admin.call('GET /admin/pool')).items).toMatchObject([
    { poolCoins: 1, points: 0 },
    { poolCoins: 1001, points: 4, paidCoins: 1000, paidCreators: 2 },
  ]);
});

test('a like or a reaction that is taken back and given again in a later week earns nothing more', async () => {
  const { vouch, ana, ben, fund, anas, bens } = await openPool();
  const applaud = async () => {
    await ben.call('PUT /posts/:id/like', about(anas));
    await ben.call('PUT /posts/:id/reaction', about(anas, { reaction: 'wow' }));
  };
  await fund(100);
  await applaud();
  await vouch.advance(WEEK_SECONDS);

  await fund(300);
  await ben.call('DELETE /posts/:id/like', about(anas));
  await ben.call('DELETE /posts/:id/reaction', about(anas));
  await applaud();
  await ana.call('PUT /posts/:id/like', about(bens));
  expect((await ana.call('GET /earnings')).thisWeek).toEqual({ views: 0, likes: 0, reactions: 0 });
  await vouch.advance(WEEK_SECONDS);
  expect([await balanceOf(ana), await balanceOf(ben)]).toEqual([100, 300]);
});

test('after downtime each week gets its own coins and points, once, however many run the split', async () => {
  const { vouch, ana, ben, fund, anas, bens } = await openPool();
  await fund(300);
  await see(ben, anas.id);
  const { services } = vouch.server;
  const clock = services.clock as { offsetMs: number } & typeof services.clock;
  clock.offsetMs += WEEK_SECONDS * 1000;
  await fund(500);
  await see(ana, bens.id);
  clock.offsetMs += 2 * WEEK_SECONDS * 1000;
  const drain = async () => {
    while ((await splitPool.run(contextOf(services))) > 0);
  };
  await Promise.all([drain(), drain(), drain()]);
  await vouch.advance(1);
  expect([await balanceOf(ana), await balanceOf(ben)]).toEqual([300, 500]);
});

test('more views in one instant than a batch holds are each counted once', async () => {
  const { vouch, ana, ben, fund, anas, bens } = await openPool();
  await fund(COUNT_BATCH_ROWS + 2);
  await see(ana, bens.id);
  await vouch.query(`
    with made as (
      insert into users (id, created_at) select gen_random_uuid(), '${anas.createdAt}' from generate_series(0, ${COUNT_BATCH_ROWS})
      returning id, created_at)
    insert into post_views (post_id, user_id, created_at) select '${anas.id}', id, created_at from made`);
  await vouch.advance(WEEK_SECONDS);
  expect([await balanceOf(ana), await balanceOf(ben)]).toEqual([COUNT_BATCH_ROWS + 1, 1]);
});

test('a deleted post earns nothing, and neither do the views of a deleted account', async () => {
  const { vouch, admin, ana, ben, fund, anas, bens } = await openPool();
  await fund(100);
  const leaver = await vouch.signUp();
  await see(leaver, anas.id);
  await see(ana, bens.id);
  await requestDeletion(leaver);
  await ben.call('DELETE /posts/:id', about(bens));
  await vouch.advance(WEEK_SECONDS);
  expect(await admin.call('GET /admin/pool')).toMatchObject({ poolCoins: 100, items: [{ points: 0, paidCoins: 0 }] });
});
