import { expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { activityOf, postAsk } from '../asks/testing';
import { publish } from '../posts/testing';
import { Client } from '../testing/client';
import { serverForFile } from '../testing/server';
import { cashOut, signUpWithBank } from '../wallet/testing';
import { DAY, ERASURE, findReceipt, freeze, unzipExport } from './testing';

const vouch = await serverForFile();

test('the preview has real counts and amounts, and changes nothing', async () => {
  const ana = await signUpWithBank(vouch, 2000);
  await postAsk(ana);
  await postAsk(ana, { rewardCoins: 50 });
  await cashOut(ana, 600);
  await publish(ana);

  const preview = await ana.call('GET /me/deletion');
  expect(preview).toMatchObject({ availableCoins: 1150, returnedCoins: 250, canCashOut: true });
  expect(preview.coinsNotice.title).toBe('You keep your 1,400 coins ($14.00)');
  expect(preview.coinsNotice.text).toContain('ending in 3000');
  expect(preview.lines).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ fate: 'ends', title: '2 open Asks' }),
      expect.objectContaining({ fate: 'kept', title: '1 cashout under way' }),
    ]),
  );
  expect(await ana.call('GET /me')).toMatchObject({ status: 'active', purgeAt: null });
});

test('deletion needs a fresh code that was sent for deleting', async () => {
  const ana = await vouch.signUp();
  for (const code of ['000000', await ana.freshCode('pin')]) {
    expect(await ana.refused('DELETE /me', { body: { code } })).toMatchObject({ status: 400, code: 'wrong_code' });
  }
  const code = await ana.freshCode('delete');
  await vouch.advance(601);
  expect(await ana.refused('DELETE /me', { body: { code } })).toMatchObject({ code: 'wrong_code' });
  expect((await ana.call('GET /me')).status).toBe('active');
});

test('a request at once revokes every token, hides the person and sends the receipt', async () => {
  const [ana, ben] = [await vouch.signUp({ displayName: 'Ana Leaver', coins: 5 }), await vouch.signUp()];
  const tablet = await new Client(vouch.url).signIn(ana.contact);
  const post = await publish(ana);
  await ana.call('POST /wallet/send', { body: { toUserId: ben.id, coins: 5 } });
  const now = await vouch.advance(0);

  const { receipt, purgeAt } = await requestDeletion(ana);
  expect(receipt).toMatch(/^DEL(-[0-9A-Z]{4}){3}$/);
  expect((Date.parse(purgeAt) - now.getTime()) / 1000 / DAY).toBeCloseTo(14, 2);
  for (const device of [ana, tablet]) expect((await device.refused('GET /me')).status).toBe(401);
  expect((await ben.refused('GET /users/:id', { params: { id: ana.id } })).status).toBe(404);
  expect((await ben.refused('GET /posts/:id', { params: { id: post.id } })).status).toBe(404);
  expect((await activityOf(ben))[0]).toMatch(/^Deleted user /);
  expect((await ana.messages())[0]!.text).toContain(receipt);

  await vouch.advance(ERASURE);
  expect((await activityOf(ben))[0]).toMatch(/^Deleted user /);
  expect((await ana.messages())[0]).toMatchObject({
    subject: 'Your data is erased',
    text: expect.stringContaining(receipt),
  });
});

test('deleting twice keeps the first receipt and day', async () => {
  const ana = await vouch.signUp({ coins: 300 });
  await postAsk(ana);
  const first = await requestDeletion(ana);
  await vouch.advance(5 * DAY);
  expect(await requestDeletion(await ana.signIn())).toEqual(first);
  expect((await ana.refused('GET /me')).status).toBe(401);
  await vouch.advance(9 * DAY);
  expect(await findReceipt(vouch, first)).toMatchObject({ erasedAt: expect.any(String), owedCoins: 300 });
  expect((await vouch.books()).balanced).toBe(true);
});

test('one code sent twice at once deletes once', async () => {
  const ana = await vouch.signUp({ coins: 300 });
  await postAsk(ana);
  const body = { code: await ana.freshCode('delete') };
  const replies = await Promise.all([1, 2, 3].map(() => ana.attempt('DELETE /me', { body })));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  await (await ana.signIn()).call('POST /me/restore');
  expect(await ana.call('GET /wallet')).toMatchObject({ balance: 300, escrow: 0 });
});

test('signing in on day 13 restores nothing by itself, and Restore brings back profile, posts and coins', async () => {
  const [ana, ben] = [await vouch.signUp({ displayName: 'Ana Back', coins: 1000 }), await vouch.signUp()];
  const post = await publish(ana);
  const ask = await postAsk(ana);
  const { purgeAt } = await requestDeletion(ana);
  await vouch.advance(13 * DAY);

  expect(await (await ana.signIn()).call('GET /me')).toMatchObject({ status: 'deleted', purgeAt });
  expect(await ana.refused('GET /wallet')).toMatchObject({ status: 403, code: 'account_deleted' });
  expect((await ben.refused('GET /users/:id', { params: { id: ana.id } })).status).toBe(404);

  expect(await ana.call('POST /me/restore')).toMatchObject({ status: 'active', purgeAt: null });
  await vouch.advance(30 * DAY);
  expect((await ben.call('GET /posts/:id', { params: { id: post.id } })).author.displayName).toBe('Ana Back');
  expect((await ana.call('GET /asks/:id', { params: { id: ask.id } })).status).toBe('closed');
  expect(await ana.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
  expect(await ana.refused('POST /me/restore')).toMatchObject({ status: 409, code: 'not_deleted' });
  expect((await vouch.books()).balanced).toBe(true);
});

test('after erasure the same contact gets a new, empty account, and the handle is free', async () => {
  const ana = await vouch.signUp({ coins: 40 });
  await ana.call('PATCH /me', { body: { handle: 'ana.gone' } });
  await requestDeletion(ana);
  await ana.signIn();
  await vouch.advance(ERASURE);
  expect((await ana.refused('POST /me/restore')).status).toBe(401);

  const again = await vouch.signUp({ contact: ana.contact });
  expect(again.id).not.toBe(ana.id);
  expect(await again.call('PATCH /me', { body: { handle: 'ana.gone' } })).toMatchObject({ status: 'active' });
  expect(await again.call('GET /wallet')).toMatchObject({ balance: 0, transactions: [] });
});

test('someone who never finished signing up can export and delete', async () => {
  const stranger = await new Client(vouch.url).signIn('half.way@example.com');
  expect((await unzipExport(stranger))['profile.json']!.toString()).toContain(stranger.contact);
  expect((await stranger.call('GET /me/deletion')).coinsNotice).toBeNull();
  const request = await requestDeletion(stranger);
  await vouch.advance(ERASURE);
  expect((await findReceipt(vouch, request)).erasedAt).not.toBeNull();
});

test('a freeze outlives both Restore and erasure, also under another spelling of the inbox', async () => {
  const ana = await vouch.signUp({ contact: 'ana.frozen@gmail.com' });
  await freeze(vouch, ana);
  await requestDeletion(ana);
  expect((await (await ana.signIn()).call('POST /me/restore')).status).toBe('frozen');
  await requestDeletion(ana);
  await vouch.advance(ERASURE);
  const again = await new Client(vouch.url).signIn('anafrozen+new@gmail.com');
  expect((await again.call('GET /me')).status).toBe('frozen');
});
