import { afterEach, expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { activityOf, openAsk, postAsk, readAsk, readReferral, refer } from '../asks/testing';
import { buy, list, reread, step } from '../market/testing';
import type { Client } from '../testing/client';
import { serverForFile } from '../testing/server';
import { cashOut, signUpWithBank, TEST_IBAN } from '../wallet/testing';
import { cashoutsOf, DAY, ERASURE, findReceipt, freeze, prove, submitForm } from './testing';

const vouch = await serverForFile();
afterEach(async () => expect(await vouch.books()).toMatchObject({ balanced: true }));

async function move(action: 'approve' | 'paid' | 'bounced', { id }: { id: string }) {
  const details = { approve: {}, paid: { reference: 'BANK-1' }, bounced: { reason: 'Account closed' } }[action];
  await (await vouch.admin()).call(`POST /admin/cashouts/${action}`, { body: { ids: [id], ...details } });
}

async function keepsContactHash({ id }: Client) {
  const [row] = await vouch.query(`select contact_hash from deletions where user_id = '${id}'`);
  return row.contact_hash !== null;
}

async function claim({ contact }: Client) {
  const fields = { ...(await prove(vouch, '/claim', contact)), holderName: 'Ana Owed', iban: TEST_IBAN.toLowerCase() };
  return (await submitForm(vouch, '/claim/confirm', fields)).html;
}

test('300 coins and a bank account become a closing payout, under the usual minimum', async () => {
  const ana = await signUpWithBank(vouch, 300);
  const request = await requestDeletion(ana);
  await vouch.advance(ERASURE - 60);
  expect(await cashoutsOf(vouch, ana, 'requested')).toEqual([]);

  await vouch.advance(60);
  const [payout] = await cashoutsOf(vouch, ana, 'requested');
  expect(payout).toMatchObject({ coins: 300, isClosing: true });
  expect((await ana.messages())[0]!.text).toContain('A payout of 300 coins ($3.00)');
  await move('approve', payout);
  await move('paid', payout);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(0);

  await vouch.advance(29 * DAY);
  expect(await keepsContactHash(ana)).toBe(true);
  await vouch.advance(2 * DAY);
  expect(await keepsContactHash(ana)).toBe(false);
});

test('300 coins and no bank account are owed, until the operator settles them against the receipt', async () => {
  const ana = await vouch.signUp({ coins: 300 });
  const before = await vouch.books();
  const request = await requestDeletion(ana);
  await vouch.advance(ERASURE);
  expect((await vouch.books()).owedCoins).toBe(before.owedCoins + 300);
  expect((await ana.messages())[0]!.text).toContain('We owe you 300 coins ($3.00)');
  expect(await keepsContactHash(ana)).toBe(true);

  const admin = await vouch.admin();
  const settle = { params: { id: (await findReceipt(vouch, request)).id }, body: { coins: 300, reference: 'WIRE-7' } };
  const replies = await Promise.all([1, 2].map(() => admin.attempt('POST /admin/deletions/:id/settle', settle)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await vouch.books()).toMatchObject({ owedCoins: before.owedCoins, paidOutCoins: before.paidOutCoins + 300 });
  expect(await vouch.query(`select admin_id, reason from admin_actions where user_id = '${ana.id}'`)).toEqual([
    { admin_id: admin.id, reason: 'WIRE-7' },
  ]);
  expect(await keepsContactHash(ana)).toBe(false);
});

test('with no coins, nothing is paid or owed and no hash of the contact is kept', async () => {
  const ana = await signUpWithBank(vouch, 0);
  const request = await requestDeletion(ana);
  await vouch.advance(ERASURE);
  expect(await cashoutsOf(vouch, ana, 'requested')).toEqual([]);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(0);
  expect(await keepsContactHash(ana)).toBe(false);
});

test('open Asks are closed and refunded at the request, and their referrers are told', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  await postAsk(owner, { rewardCoins: 300 });
  const referral = await refer(referrer, ask);
  const toldBefore = (await activityOf(referrer)).length;
  const request = await requestDeletion(owner);

  expect((await readReferral(referrer, referral)).status).toBe('rejected');
  expect(await activityOf(referrer)).toHaveLength(toldBefore + 1);
  await vouch.advance(ERASURE);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(1000);
});

test('a cashout in flight that bounces after erasure is owed, and a fresh code claims it', async () => {
  const ana = await signUpWithBank(vouch, 600);
  const cashout = await cashOut(ana, 600);
  await move('approve', cashout);
  const request = await requestDeletion(ana);
  await vouch.advance(ERASURE);
  await move('paid', cashout);
  await vouch.advance(3 * DAY);
  await move('bounced', cashout);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(600);

  expect(await claim(ana)).toContain('600 coins ($6.00) will go to the account of Ana Owed');
  expect(await claim(ana)).toContain('Nothing is owed');
  expect(await cashoutsOf(vouch, ana, 'requested')).toMatchObject([{ coins: 600, isClosing: true }]);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(0);
});

test('a frozen account’s coins are owed though it has a bank account, and a claim cannot move them', async () => {
  const ana = await signUpWithBank(vouch, 900);
  await freeze(vouch, ana);
  expect(await ana.call('GET /me/deletion')).toMatchObject({
    canCashOut: false,
    coinsNotice: { text: expect.stringContaining('frozen') },
  });
  const request = await requestDeletion(ana);
  await vouch.advance(ERASURE);

  expect((await ana.messages())[0]!.text).toMatch(/We owe you 900 coins.*frozen.*\/support$/);
  expect(await claim(ana)).toContain('was frozen');
  expect(await cashoutsOf(vouch, ana, 'requested')).toEqual([]);
  expect(await findReceipt(vouch, request)).toMatchObject({ owedCoins: 900, isFrozen: true });
});

test.each([0, 1, 2, 3, 4, 5])(
  'an Ask closed in the leaver’s favour at that moment pays once or not at all (%i)',
  async (round) => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const referral = await refer(referrer, ask);
    const code = await referrer.freshCode('delete');
    // The request has its code to check first, so the close is held back by a different amount each round.
    const close = async () => {
      for (let wait = 0; wait < round; wait += 1) await owner.call('GET /me');
      return owner.attempt('POST /asks/:id/close', { params: { id: ask.id }, body: { referralId: referral.id } });
    };
    const [request, closed] = await Promise.all([referrer.call('DELETE /me', { body: { code } }), close()]);

    const isPaid = closed.status === 200;
    expect(closed.status).toBeLessThan(500);
    expect((await readAsk(owner, ask)).status).toBe(isPaid ? 'closed' : 'open');
    await vouch.advance(ERASURE);
    expect((await findReceipt(vouch, request)).owedCoins).toBe(isPaid ? 200 : 0);
    expect(await owner.call('GET /wallet')).toMatchObject({ balance: isPaid ? 800 : 1000, escrow: 0 });
  },
);

test('a seller’s unsent order is refunded, a sent one is paid, and one released after erasure is owed', async () => {
  const [seller, buyer] = [await vouch.signUp({ type: 'business' }), await vouch.signUp({ coins: 3000 })];
  const listing = await list(seller);
  const [unsent, sent, disputed] = [await buy(buyer, listing), await buy(buyer, listing), await buy(buyer, listing)];
  await step(seller, sent, 'send');
  await step(seller, disputed, 'send');
  await buyer.call('POST /orders/:id/report', { params: { id: disputed.id }, body: { reason: 'Cracked' } });
  const request = await requestDeletion(seller);
  expect((await reread(buyer, unsent)).status).toBe('refunded');

  await vouch.advance(ERASURE);
  expect((await findReceipt(vouch, request)).owedCoins).toBe(1000);
  await (
    await vouch.admin()
  ).call('POST /admin/orders/:id/release', { params: { id: disputed.id }, body: { reason: 'Intact' } });
  expect((await findReceipt(vouch, request)).owedCoins).toBe(2000);
  expect((await buyer.call('GET /wallet')).balance).toBe(1000);
});

test('a bank transfer that arrives after erasure is owed, and can be claimed', async () => {
  const ana = await vouch.signUp();
  const { id } = await ana.call('POST /payments', { body: { method: 'bank', coins: 700 } });
  const request = await requestDeletion(ana);
  await vouch.advance(ERASURE);
  await (
    await vouch.admin()
  ).call('POST /admin/payments/:id/confirm', { params: { id }, body: { receivedCoins: 700 } });
  expect((await findReceipt(vouch, request)).owedCoins).toBe(700);
  expect(await claim(ana)).toContain('700 coins ($7.00) will go');
});

test('a payout that bounces long after its approval can still be claimed', async () => {
  const ana = await signUpWithBank(vouch, 600);
  const cashout = await cashOut(ana, 600);
  await move('approve', cashout);
  await requestDeletion(ana);
  await vouch.advance(45 * DAY);
  await move('paid', cashout);
  await vouch.advance(20 * DAY);
  await move('bounced', cashout);
  expect(await claim(ana)).toContain('600 coins ($6.00) will go');
});

test('a refund for an order that was still disputed at erasure can be claimed', async () => {
  const [seller, buyer] = [await vouch.signUp({ type: 'business' }), await vouch.signUp({ coins: 1000 })];
  const order = await buy(buyer, await list(seller));
  await step(seller, order, 'send');
  await buyer.call('POST /orders/:id/report', { params: { id: order.id }, body: { reason: 'Cracked' } });
  await requestDeletion(buyer);
  await vouch.advance(ERASURE + 3 * DAY);
  await (await vouch.admin()).call('POST /admin/orders/:id/refund', { params: order, body: { reason: 'Broken' } });
  expect(await claim(buyer)).toContain('1,000 coins ($10.00) will go');
});

test('a frozen leaver is not promised that their cashout goes to the bank', async () => {
  const ana = await signUpWithBank(vouch, 900);
  await cashOut(ana, 900);
  await freeze(vouch, ana);
  expect(JSON.stringify(await ana.call('GET /me/deletion'))).toContain('wait while your account is frozen');
  await requestDeletion(ana);
  await vouch.advance(ERASURE);
  expect((await ana.messages())[0]!.text).not.toContain('bank account');
});
