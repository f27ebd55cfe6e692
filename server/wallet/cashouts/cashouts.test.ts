import { expect, test } from 'vitest';
import { TEST_PIN } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { cashOut, setPin, signUpWithBank } from '../testing';

const vouch = await serverForFile();
const refusedCashout = (user, coins, pin = TEST_PIN) => user.refused('POST /cashouts', { body: { coins, pin } });

async function decide(action, cashouts, details = {}) {
  const body = { ids: cashouts.map(({ id }) => id), ...details };
  return (await (await vouch.admin()).attempt(`POST /admin/cashouts/${action}` as never, { body })).status;
}

test('acceptance check 7: with a balance of 300, a cashout is refused with the 500 minimum named', async () => {
  const user = await vouch.signUp({ coins: 300 });
  for (const coins of [300, 500, 0]) {
    const { message } = await user.refused('POST /cashouts', { body: { coins } });
    expect(message).toBe('You have 300 coins available, under the minimum 500 coins ($5.00) for a cashout.');
  }
  expect(await user.call('GET /wallet')).toMatchObject({ balance: 300, available: 300, pending: 0 });
});

test('the minimum is named first, then the bank, then the PIN', async () => {
  const unlinked = await vouch.signUp({ coins: 1000 });
  await setPin(unlinked);
  const linked = await signUpWithBank(vouch, 1000);
  const refusals = [
    await refusedCashout(unlinked, 499, '000000'),
    await refusedCashout(unlinked, 500, '000000'),
    await refusedCashout(linked, 500, '000000'),
    await refusedCashout(linked, 1001),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(['below_minimum', 'bank_needed', 'wrong_pin', 'not_enough_coins']);
  expect((await refusedCashout(linked, 499, '12')).code).toBe('below_minimum');
  expect((await refusedCashout(linked, 500, '12')).message).toBe('The PIN has six digits.');
});

test('a requested cashout is a pending debit that cannot be spent, until its owner cancels it', async () => {
  const [user, other] = [await signUpWithBank(vouch, 1000), await vouch.signUp()];
  const params = await cashOut(user, 600);
  expect(await user.call('GET /wallet')).toMatchObject({
    ...{ balance: 1000, pending: 600, available: 400 },
    transactions: [{ amount: -600, kind: 'cashout', state: 'pending', refId: params.id }, {}],
  });
  await user.refused('POST /wallet/send', { body: { toUserId: other.id, coins: 401, pin: TEST_PIN } });
  expect((await other.refused('GET /cashouts/:id', { params })).status).toBe(404);
  expect((await other.refused('POST /cashouts/:id/cancel', { params })).status).toBe(404);

  const cancelled = await user.call('POST /cashouts/:id/cancel', { params });
  expect(cancelled).toMatchObject({ state: 'rejected', rejection: 'cancelled' });
  expect((await user.refused('POST /cashouts/:id/cancel', { params })).message).toContain('already cancelled');
  expect(await user.call('GET /wallet')).toMatchObject({
    ...{ balance: 1000, pending: 0, available: 1000 },
    transactions: [{ amount: -600, state: 'failed' }, {}],
  });
});

test('the daily limit is inclusive, rolls over 24 hours, and leaves out rejected requests', async () => {
  const user = await signUpWithBank(vouch, 200_000);
  expect((await refusedCashout(user, 50_001)).code).toBe('over_daily_limit');
  await user.call('POST /cashouts/:id/cancel', { params: await cashOut(user, 50_000) });
  await decide('approve', [await cashOut(user, 30_000)]);
  await vouch.advance(12 * 3600);
  await cashOut(user, 20_000);
  await vouch.advance(12 * 3600 - 60);
  expect((await refusedCashout(user, 500)).message).toContain('have 0 coins of that left');
  await vouch.advance(60);
  expect(await user.call('GET /cashouts/allowance')).toMatchObject({ leftTodayCoins: 30_000 });
});

test('requests sent side by side never pass the daily limit', async () => {
  const user = await signUpWithBank(vouch, 200_000);
  const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => cashOut(user, 9000)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
});

test('each step reaches the timeline, Activity and the sign-in contact, and a bounce returns the coins once', async () => {
  const user = await signUpWithBank(vouch, 1000);
  const cashout = await cashOut(user, 600);
  await decide('approve', [cashout]);
  expect(await user.call('GET /wallet')).toMatchObject({ balance: 400, pending: 0 });
  expect((await user.refused('POST /cashouts/:id/cancel', { params: cashout })).status).toBe(409);
  await decide('paid', [cashout], { reference: 'ACH 77' });
  const reason = 'Account closed';
  expect(await decide('reject', [cashout], { reason })).toBe(409);
  expect(await decide('bounced', [cashout], { reason })).toBe(200);
  expect(await decide('bounced', [cashout], { reason })).toBe(409);

  const time = expect.any(String);
  expect(await user.call('GET /cashouts/:id', { params: cashout })).toMatchObject({
    ...{ state: 'rejected', rejection: 'bounced', reason, reference: 'ACH 77' },
    ...{ approvedAt: time, paidAt: time, rejectedAt: time },
  });
  expect((await user.call('GET /wallet')).balance).toBe(1000);
  const steps = [/returned by the bank.*Account closed/, /was paid.*ACH 77/, /was approved/, /was requested/];
  for (const told of [await user.messages(), (await user.call('GET /me/activity')).items]) {
    for (const step of steps) expect(told.filter(({ text }) => step.test(text))).toHaveLength(1);
  }
});

test('a cancel and an approval that race end the hold once', async () => {
  const user = await signUpWithBank(vouch, 5000);
  let approved = 0;
  for (let round = 0; round < 8; round++) {
    const params = await cashOut(user, 500);
    const [approval, cancel] = await Promise.all([
      decide('approve', [params]),
      user.attempt('POST /cashouts/:id/cancel', { params }),
    ]);
    expect([approval, cancel.status].sort()).toEqual([200, 409]);
    if (approval === 200) approved += 500;
  }
  expect(await user.call('GET /wallet')).toMatchObject({ balance: 5000 - approved, pending: 0 });
});
