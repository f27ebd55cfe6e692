import { expect, test } from 'vitest';
import { serverForFile } from '../testing/server';
import { answer, deliver, startCollab } from './testing';

const vouch = await serverForFile();

test('acceptance check 9: a submitted post that is approved is paid its fixed coins', async () => {
  const { business, creator, application } = await startCollab(vouch);
  await deliver(creator, application);
  expect(await answer(business, application, 'approve')).toMatchObject({ status: 'paid', paidCoins: 300 });
  await business.call('GET /dashboard');
  await business.call('GET /dashboard/leads');
  await creator.call('GET /earnings');
  await vouch.advance(40 * 86400);
});
