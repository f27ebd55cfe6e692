import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/server';
import { auditOf } from '../testing';

const vouch = await serverForFile();
const RECORD = 'POST /admin/users/:id/missing-payouts';

test('a payout that a backup lacks is debited only during the pause, within the balance, and by another admin', async () => {
  const [admin, user] = [await vouch.admin(), await vouch.signUp({ coins: 1000 })];
  const payout = (coins: number, params = user) => ({ params: { id: params.id }, body: { coins, reference: 'RUN-9' } });
  expect((await admin.refused(RECORD, payout(600))).code).toBe('payouts_running');

  await vouch.query('update deployment set payouts_paused_at = now()');
  expect((await admin.refused(RECORD, payout(1001))).message).toContain('only 1,000 coins');
  expect((await admin.refused(RECORD, payout(600, admin))).code).toBe('own_cashout');
  await admin.call(RECORD, payout(600));

  const { balance, transactions } = await user.call('GET /wallet');
  expect([balance, transactions[0]]).toMatchObject([400, { amount: -600, kind: 'cashout', state: 'settled' }]);
  expect((await user.call('GET /me/activity')).items[0].text).toContain('RUN-9');
  expect((await auditOf(admin, user))[0].reason).toContain('600 coins');
  expect(await vouch.books()).toMatchObject({ balanced: true, paidOutCoins: 600 });
});
