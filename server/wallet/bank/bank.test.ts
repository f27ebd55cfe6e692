import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_PIN } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { cashOut, linkBank, signUpWithBank, TEST_IBAN } from '../testing';

const vouch = await serverForFile();
const US_BANK = { routingNumber: '021000021', accountNumber: '000987654321' };

test('bank details are read as people type them, shown by their last four, and announced', async () => {
  const user = await signUpWithBank(vouch, 0);
  const bank = await linkBank(user, { holderName: '  Zoë  O’Neil ', iban: ' gb82 west 1234 5698 7654 32 ' });
  expect(bank).toEqual({ holderName: 'Zoë O’Neil', kind: 'iban', lastFour: '5432', changedAt: expect.any(String) });
  expect((await user.call('GET /wallet/security')).bank).toEqual(bank);
  expect((await user.messages())[0].text).toContain('ending in 5432 was linked');
});

test.each([
  [{ iban: 'DE89370400440532013001' }, /IBAN has a wrong/],
  [{ ...US_BANK, routingNumber: '021000022' }, /routing number has a wrong digit/],
  [{ routingNumber: US_BANK.routingNumber }, /either an IBAN, or/],
  [{ ...US_BANK, iban: TEST_IBAN }, /either an IBAN, or/],
  [{ ...US_BANK, accountNumber: 987654321 }, /as text/],
  [{ ...US_BANK, holderName: ' ' }, /cannot be empty/],
])('wrong bank details are refused with the cause, and the saved account stays (%#)', async (bank, cause) => {
  const user = await signUpWithBank(vouch, 0);
  const body = { holderName: 'Sam', pin: TEST_PIN, ...bank };
  expect((await user.refused('PUT /wallet/bank', { body })).message).toMatch(cause);
  expect((await user.call('GET /wallet/security')).bank.lastFour).toBe('3000');
});

test('a cashout keeps the destination that it was requested with', async () => {
  const user = await signUpWithBank(vouch, 1000);
  await cashOut(user, 500);
  await linkBank(user, US_BANK);
  await cashOut(user, 500);
  const { items } = await user.call('GET /cashouts');
  expect(items.map(({ bankAccountRef }) => bankAccountRef)).toEqual(['•••• 4321', '•••• 3000']);
});

test('a dump of the database and the logs shows no bank number, PIN, code, device secret or token', async () => {
  const user = await vouch.signUp({ coins: 2000 });
  const [pin, wrongPin, deviceSecret, holderName] = ['739514', '739515', randomUUID(), 'Quentin Holder'];
  const keyed = (body) => ({ key: randomUUID(), body });
  await user.call('PUT /wallet/pin', keyed({ pin, code: await user.freshCode('pin') }));
  await user.call('POST /wallet/devices', keyed({ name: 'Phone', deviceSecret, pin }));
  await user.call('PUT /wallet/bank', keyed({ holderName, iban: TEST_IBAN, pin }));
  await user.call('POST /cashouts', keyed({ coins: 500, deviceSecret }));
  await user.refused('PUT /wallet/bank', keyed({ holderName, ...US_BANK, pin: wrongPin }));
  await user.call('PUT /wallet/bank', keyed({ holderName, ...US_BANK, pin }));
  const ids = [(await user.call('POST /cashouts', keyed({ coins: 500, pin }))).id];
  const admin = await vouch.admin();
  await admin.call('POST /admin/cashouts/approve', { body: { ids } });
  const batch = await admin.call('POST /admin/payout-batches', { body: {} });
  expect(await admin.call('GET /admin/payout-batches/:id/file', { params: batch })).toContain(US_BANK.accountNumber);
  await user.freshCode('delete');

  const codes = (await user.messages()).flatMap(({ code }) => code ?? []);
  const stored = JSON.stringify(await vouch.dump()) + vouch.logLines.join('');
  expect(codes).toHaveLength(3);
  expect(stored).toContain(ids[0]);
  for (const secret of [TEST_IBAN, ...Object.values(US_BANK), holderName, deviceSecret, user.token, admin.token]) {
    expect(stored).not.toContain(secret);
  }
  // Six digits turn up by chance inside ids and times, so only a whole word counts.
  for (const digits of [pin, wrongPin, ...codes]) expect(stored).not.toMatch(new RegExp(`\\b${digits}\\b`));
});
