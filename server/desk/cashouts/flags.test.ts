import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, it } from 'vitest';
import { buy, list, payByCard, step } from '../../market/testing';
import { type Client, TEST_PIN } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { cashOut, finishCheckout, linkBank } from '../../wallet/testing';
import { approvedCashout, auditOf, decide, signUpPayee } from '../testing';

const vouch = await serverForFile();

async function latestRowOf(user: Client) {
  const { items } = await (await vouch.admin()).call('GET /admin/cashouts', { query: { userId: user.id } });
  return items.at(-1);
}

async function flagsOfNewCashout(user: Client) {
  await cashOut(user, 500);
  return (await latestRowOf(user)).flags;
}

async function topUpByCard(user: Client, coins: number) {
  await finishCheckout((await user.call('POST /payments', { body: { method: 'card', coins } })).checkoutUrl, 'approve');
}

const send = (from: Client, to: Client, coins: number) =>
  from.call('POST /wallet/send', { body: { toUserId: to.id, coins } });

async function reward(asker: Client, referrer: Client, rewardCoins = 100) {
  const { postId: id } = await asker.call('POST /asks', {
    body: { text: 'Who can help?', feed: 'social', category: 'Food', isJob: false, rewardCoins },
  });
  const referral = await referrer.call('POST /asks/:id/referrals', {
    params: { id },
    body: { refereeContact: 'fay@example.com', refereeName: 'Fay', note: 'Good.' },
  });
  await asker.call('POST /asks/:id/close', { params: { id }, body: { referralId: referral.id } });
}

it('shows the account’s age, where its coins came from and its earlier payouts, and no bank number', async () => {
  const admin = await vouch.admin();
  const user = await signUpPayee(vouch, { coins: 2_000, bank: { accountNumber: '55501234' } });
  const friend = await vouch.signUp({ coins: 5_000 });
  await send(friend, user, 3_000);
  await reward(friend, user, 250);
  await decide(admin, 'paid', await approvedCashout(admin, user, 700));
  await decide(admin, 'bounced', await approvedCashout(admin, user, 600));
  await cashOut(user, 500);

  const row = await latestRowOf(user);
  expect(row).toMatchObject({
    flags: [],
    userCreatedAt: (await user.call('GET /me')).createdAt,
    holderName: 'Sam Tester',
    bankAccountRef: '•••• 1234',
    origins: [
      { origin: 'sent', coins: 3_000 },
      { origin: 'play', coins: 2_000 },
      { origin: 'rewards', coins: 250 },
    ],
    earlier: { paidCount: 1, paidCoins: 700, bouncedCount: 1 },
  });
  expect(JSON.stringify(row)).not.toMatch(/55501234|sealed|Hash/);
});

it('flags a bank account that another user has, or was paid to before changing theirs', async () => {
  const first = await signUpPayee(vouch, { bank: { accountNumber: '424242' } });
  expect(await flagsOfNewCashout(first)).toEqual([]);
  const second = await signUpPayee(vouch, { bank: { accountNumber: '00424242' } });
  expect((await latestRowOf(first)).flags).toEqual(['sharedBank']);
  await linkBank(first, { routingNumber: '021000021', accountNumber: '434343' });
  expect(await flagsOfNewCashout(second)).toEqual(['sharedBank']);
});

it('flags a bank changed within a day of the request for as long as that cashout waits', async () => {
  const user = await signUpPayee(vouch);
  await linkBank(user, { routingNumber: '021000021', accountNumber: '909090' });
  await cashOut(user, 500);
  await vouch.advance(DAY_SECONDS + 60);
  expect((await latestRowOf(user)).flags).toEqual(['bankChanged']);
  expect(await flagsOfNewCashout(user)).toEqual([]);
});

it('flags card money for 30 days, and logs the flag when the cashout is approved anyway', async () => {
  const user = await signUpPayee(vouch, { coins: 0 });
  await topUpByCard(user, 2_000);
  await vouch.advance(29 * DAY_SECONDS);
  expect(await flagsOfNewCashout(user)).toEqual(['cardMoney']);
  const admin = await vouch.admin();
  await decide(admin, 'approve', await latestRowOf(user));
  expect((await auditOf(admin, user))[0].reason).toBe('Chosen despite: Recent card money');
  expect(JSON.stringify(await user.call('GET /cashouts'))).not.toContain('card');
  await vouch.advance(2 * DAY_SECONDS);
  expect(await flagsOfNewCashout(user)).toEqual([]);
});

it.each([
  ['a send', async (payer: Client, user: Client) => topUpByCard(payer, 900).then(() => send(payer, user, 900))],
  ['a reward', async (payer: Client, user: Client) => topUpByCard(payer, 900).then(() => reward(payer, user, 900))],
  [
    'a sale',
    async (payer: Client, user: Client) => {
      const order = await buy(payer, await list(user), { coinsUsed: 0 });
      await payByCard(payer, order);
      await step(payer, order, 'confirm');
    },
  ],
])('flags card money that came through another user as %s', async (_way, passOn) => {
  const user = await signUpPayee(vouch, { coins: 0 });
  await passOn(await vouch.signUp(), user);
  expect(await flagsOfNewCashout(user)).toEqual(['passedOnCardMoney']);
});

it('does not flag a sender’s card payment that came after the send, or one that was declined', async () => {
  const [user, sender] = [await signUpPayee(vouch, { coins: 0 }), await vouch.signUp({ coins: 900 })];
  const payment = await sender.call('POST /payments', { body: { method: 'card', coins: 900 } });
  await finishCheckout(payment.checkoutUrl, 'decline');
  await send(sender, user, 900);
  await vouch.advance(60);
  await topUpByCard(sender, 900);
  expect(await flagsOfNewCashout(user)).toEqual([]);
});

it('flags a third reward from one person, but not three rewards from different people', async () => {
  const user = await signUpPayee(vouch);
  const [friend, stranger] = [await vouch.signUp({ coins: 900 }), await vouch.signUp({ coins: 900 })];
  for (const asker of [friend, friend, stranger]) await reward(asker, user);
  expect(await flagsOfNewCashout(user)).toEqual([]);
  await reward(friend, user);
  expect(await flagsOfNewCashout(user)).toEqual(['repeatedRewards']);
});

it('flags a wallet whose card money is buried under small credits', async () => {
  const [user, payer, duster] = [await signUpPayee(vouch), await vouch.signUp(), await signUpPayee(vouch)];
  await topUpByCard(payer, 900);
  await send(payer, user, 900);
  for (let sent = 0; sent < 200; sent += 1)
    await duster.call('POST /wallet/send', { body: { toUserId: user.id, coins: 1, pin: TEST_PIN } });
  expect(await flagsOfNewCashout(user)).toEqual(['untraced']);
});
