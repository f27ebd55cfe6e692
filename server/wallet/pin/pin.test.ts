import { describe, expect, test } from 'vitest';
import { TEST_PIN } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { POSTGRES_URL } from '../../testing/storage';
import { cashOut, linkBank, setPin, signUpWithBank, TEST_IBAN } from '../testing';

const vouch = await serverForFile();
const WRONG = { pin: '000000' };
const RIGHT = { pin: TEST_PIN };
const DEVICE = { deviceSecret: 'a-device-secret-of-32-characters' };

async function guardedUser() {
  const [user, friend] = [await signUpWithBank(vouch, 5000), await vouch.signUp()];
  const attempt = (proof, key?) =>
    user.attempt('POST /wallet/send', { key, body: { toUserId: friend.id, coins: 1, ...proof } });
  const send = async (proof, key?) => (await attempt(proof, key)).body.code ?? 'sent';
  const enrol = () => user.call('POST /wallet/devices', { body: { name: 'Phone', ...DEVICE, ...RIGHT } });
  return { user, attempt, send, enrol };
}

test('a PIN is set only with a fresh code that was sent for that purpose, and the code works once', async () => {
  const user = await vouch.signUp();
  const put = (code) => ({ body: { pin: ' 246 810 ', code } });
  expect((await user.refused('PUT /wallet/pin', put(await user.freshCode('delete')))).code).toBe('wrong_code');
  const code = await user.freshCode('pin');
  expect(await user.call('PUT /wallet/pin', put(code))).toMatchObject({ hasPin: true, pausedUntil: null });
  expect((await user.refused('PUT /wallet/pin', put(code))).code).toBe('wrong_code');
  expect((await user.messages())[0].subject).toBe('Your wallet PIN was set');
  await linkBank(user);
});

test('once a PIN is set a send needs it, and a wrong one is 403 with the tries left', async () => {
  const { attempt, send } = await guardedUser();
  expect(await send({})).toBe('pin_needed');
  expect(await attempt(WRONG)).toMatchObject({ status: 403, body: { message: 'That PIN is wrong. 4 tries left.' } });
  expect(await send(RIGHT)).toBe('sent');
});

test('five wrong PINs in a row lock it for 15 minutes, and the owner is told once', async () => {
  const { user, attempt, send } = await guardedUser();
  const outcomes = [];
  for (const proof of [WRONG, WRONG, RIGHT, WRONG, WRONG, {}, WRONG, WRONG, WRONG, WRONG])
    outcomes.push(await send(proof));
  expect(outcomes.join(' ')).toBe(
    'wrong_pin wrong_pin sent wrong_pin wrong_pin pin_needed wrong_pin wrong_pin pin_locked pin_locked',
  );
  await vouch.advance(14 * 60);
  expect(await attempt(RIGHT)).toMatchObject({ status: 429, body: { retryAfterSeconds: expect.any(Number) } });
  await vouch.advance(60);
  expect([await send(WRONG), await send(RIGHT)]).toEqual(['wrong_pin', 'sent']);
  expect((await user.messages()).filter(({ subject }) => subject.includes('locked'))).toHaveLength(1);
});

test('a wrong PIN counts even when the call is refused for something else', async () => {
  const { user, send } = await guardedUser();
  for (let tries = 0; tries < 5; tries++) {
    expect((await user.refused('POST /cashouts', { body: { coins: 1, ...WRONG } })).code).toBe('below_minimum');
  }
  expect(await send(RIGHT)).toBe('pin_locked');
});

test('a right PIN ends a run of wrong ones even when its send cannot be afforded', async () => {
  const { attempt, send } = await guardedUser();
  expect([await send(WRONG), await send({ ...RIGHT, coins: 5001 })]).toEqual(['wrong_pin', 'not_enough_coins']);
  expect((await attempt(WRONG)).body.message).toBe('That PIN is wrong. 4 tries left.');
});

test('guesses sent side by side get five answers between them', async () => {
  const { send } = await guardedUser();
  const outcomes = await Promise.all(Array.from({ length: 40 }, (_, guess) => send({ pin: String(100_000 + guess) })));
  expect(outcomes.filter((code) => code === 'wrong_pin')).toHaveLength(4);
  expect(outcomes.filter((code) => code === 'pin_locked')).toHaveLength(36);
});

describe.runIf(POSTGRES_URL)('with several connections', () => {
  test('a right guess waits for wrong ones that are still being counted', async () => {
    const { user, send } = await guardedUser();
    let outcome;
    await vouch.server.services.database.transaction(async (db) => {
      await db.execute(`update wallet_pins set locked_until = '2999-01-01' where user_id = '${user.id}'`);
      outcome = send(RIGHT);
      await vouch.lockWaits(1);
    });
    expect(await outcome).toBe('pin_locked');
  });
});

test('a retry of a send that went through needs no PIN, and moves nothing', async () => {
  const { user, send } = await guardedUser();
  expect([await send(WRONG, 'k'), await send(RIGHT, 'k'), await send({}, 'k')]).toEqual(['wrong_pin', 'sent', 'sent']);
  expect((await user.call('GET /wallet')).balance).toBe(4999);
});

test('a reset pauses outgoing coins for 24 hours and revokes device secrets', async () => {
  const { user, send, enrol } = await guardedUser();
  await enrol();
  await setPin(user);
  expect((await user.messages())[0].text).toMatch(/PIN was reset.*24 hours/);
  expect(await send(RIGHT)).toBe('coins_paused');
  await vouch.advance(86_400 - 60);
  await expect(cashOut(user, 500)).rejects.toThrow('coins_paused');
  await vouch.advance(60);
  expect([await send(DEVICE), await send(RIGHT)]).toEqual(['device_revoked', 'sent']);
});

test('a device secret stands in for its own user’s PIN until it is revoked', async () => {
  const [mine, theirs] = [await guardedUser(), await guardedUser()];
  const device = await mine.enrol();
  expect((await theirs.user.refused('DELETE /wallet/devices/:id', { params: device })).status).toBe(404);
  expect([await mine.send(DEVICE), await theirs.send(DEVICE)]).toEqual(['sent', 'device_revoked']);
  await mine.user.call('DELETE /wallet/devices/:id', { params: device });
  expect(await mine.send(DEVICE)).toBe('device_revoked');
});

test('a token alone can neither enrol a device nor link a bank', async () => {
  const { user, enrol } = await guardedUser();
  await enrol();
  const withoutPin = await vouch.signUp();
  const bank = { holderName: 'Thief', iban: TEST_IBAN };
  const refusals = [
    await user.refused('POST /wallet/devices', { body: { name: 'Other', ...DEVICE, ...WRONG } }),
    await user.refused('PUT /wallet/bank', { body: bank }),
    await withoutPin.refused('POST /wallet/devices', { body: { name: 'Other', ...DEVICE, ...RIGHT } }),
    await withoutPin.refused('PUT /wallet/bank', { body: { ...bank, ...RIGHT } }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(['wrong_pin', 'pin_needed', 'pin_not_set', 'pin_not_set']);
});

test('only the ten newest devices stay enrolled', async () => {
  const { user, enrol } = await guardedUser();
  const ids = [];
  for (let count = 0; count < 12; count++) ids.unshift((await enrol()).id);
  expect((await user.call('GET /wallet/security')).devices.map(({ id }) => id)).toEqual(ids.slice(0, 10));
});
