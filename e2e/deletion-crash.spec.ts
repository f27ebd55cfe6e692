import { expect, test } from '@playwright/test';
import pg from 'pg';
import { requestDeletion } from '../server/accounts/testing';
import { publish } from '../server/posts/testing';
import { cashoutsOf, ERASURE, findReceipt } from '../server/privacy/testing';
import { startVouch } from '../server/testing/process';
import { makeStorage, POSTGRES_URL } from '../server/testing/storage';
import { signUpWithBank } from '../server/wallet/testing';

test('a server that is killed halfway through an erasure finishes it when it starts again', async () => {
  test.skip(!POSTGRES_URL, 'Holding an erasure halfway takes a second connection');
  const storage = await makeStorage();
  const start = () =>
    startVouch(['demo', '--empty', '--data', storage.dataFolder], { settings: { DATABASE_URL: storage.databaseUrl } });
  const blocker = new pg.Client(storage.databaseUrl);
  await blocker.connect();
  let demo = await start();
  try {
    const ana = await signUpWithBank(demo, 300);
    await publish(ana, { text: 'Halfway' });
    const request = await requestDeletion(ana);

    // Erasure reaches this table after it has taken the posts and made the closing payout.
    await blocker.query('begin; lock table business_profiles in share mode');
    const sweep = demo.advance(ERASURE).catch(() => undefined);
    const waiting = `select from pg_locks where relation = 'business_profiles'::regclass and not granted`;
    await expect.poll(async () => (await blocker.query(waiting)).rowCount).toBe(1);
    await demo.stop('SIGKILL');
    await sweep;
    await blocker.query('rollback');

    demo = await start();
    await expect.poll(async () => (await findReceipt(demo, request)).erasedAt).not.toBeNull();
    expect(await cashoutsOf(demo, ana, 'requested')).toMatchObject([{ coins: 300 }]);
    expect((await blocker.query(`select from posts where text = 'Halfway'`)).rowCount).toBe(0);
    expect(await demo.books()).toMatchObject({ balanced: true });
  } finally {
    await demo.stop('SIGKILL');
    await blocker.end();
    await storage.remove();
  }
});
