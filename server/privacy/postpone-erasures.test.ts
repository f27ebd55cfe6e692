import { expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { contextOf } from '../platform/context';
import { serverForFile } from '../testing/server';
import { privacy } from '.';
import { DAY } from './testing';

const vouch = await serverForFile();
const startAgain = () => privacy([]).setUp!(contextOf(vouch.server.services));

test('a request that a restored backup brings back waits two days, so that it can be withdrawn again', async () => {
  const [stayer, leaver] = [await vouch.signUp(), await vouch.signUp()];
  await requestDeletion(stayer);
  await requestDeletion(leaver);
  const restoredAt = await vouch.advance(14 * DAY - 60);
  await vouch.query(`update deployment set payouts_paused_at = '${restoredAt.toISOString()}'`);
  await startAgain();
  await vouch.advance(DAY);
  await startAgain();

  const receipts = (await stayer.messages()).filter(({ text }) => text.includes('choose Restore'));
  expect(receipts).toHaveLength(2);
  expect(await (await stayer.signIn()).call('POST /me/restore')).toMatchObject({ status: 'active' });
  await vouch.advance(DAY);
  expect(await vouch.query('select user_id from deletions where erased_at is not null')).toEqual([
    { user_id: leaver.id },
  ]);
});
