import { randomInt } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openApp, press, type } from '@/test/app';
import { api, lastCode, signIn, signUp } from '@/test/server';

const pin = '246810';

async function requestCashout(displayName, coins, accountNumbers) {
  const { token, user } = await signUp({ displayName, coins });
  await api('POST /me/code', { token, body: { purpose: 'pin' } });
  await api('PUT /wallet/pin', { token, body: { pin, code: await lastCode(user.contact) } });
  for (let linked = 0; linked < accountNumbers; linked += 1) {
    const bank = { routingNumber: '021000021', accountNumber: String(randomInt(1e9, 1e12)) };
    await api('PUT /wallet/bank', { token, body: { holderName: displayName, pin, ...bank } });
  }
  const { id } = await api('POST /cashouts', { token, body: { coins, pin } });
  return { userId: user.id, read: () => api(`GET /cashouts/${id}`, { token }) };
}

let admin;
beforeAll(async () => {
  const { token } = await signIn('admin@demo.test');
  const { social, pro } = await api('GET /interests');
  const body = { displayName: 'Olive Admin', interestsSocial: social, interestsPro: pro, acceptTerms: true };
  admin = { token, user: await api('PATCH /me', { token, body }) };
});

// Other tests share the server's queue, so these work within one user's part of it.
it('approves a chosen cashout after naming its flag, and then marks it paid', async () => {
  const cashout = await requestCashout('Ana Ruiz', 1250, 2);
  await openApp({ as: admin, link: `admin/cashouts?userId=${cashout.userId}` });
  await screen.findByText('Bank account just changed');
  await press('Select $12.50 for Ana Ruiz', 'checkbox');
  await press('Approve');
  await screen.findByText(/You chose 1 flagged cashout/);
  await press('Approve $12.50');
  await screen.findByText('No requested cashouts');

  await press('Approved', 'radio');
  await press('Select $12.50 for Ana Ruiz', 'checkbox');
  await press('Mark paid');
  await type('Bank’s reference', 'RUN-7');
  await press('Record the payment');
  await screen.findByText('No approved cashouts');
  expect(await cashout.read()).toMatchObject({ state: 'paid', reference: 'RUN-7' });
});

it('rejects only with a reason, which the user then sees', async () => {
  const cashout = await requestCashout('Bo Lind', 500, 1);
  await openApp({ as: admin, link: `admin/cashouts?userId=${cashout.userId}` });
  await press('Select $5.00 for Bo Lind', 'checkbox');
  await press('Reject');
  await press('Reject and return coins');
  await screen.findByText('Enter the reason.');
  await type('Reason', 'Name differs');
  await press('Reject and return coins');
  await screen.findByText('No requested cashouts');
  expect(await cashout.read()).toMatchObject({ state: 'rejected', reason: 'Name differs' });
});
