import { fileURLToPath } from 'node:url';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { closeAsk, readAsk } from '../asks/testing';
import { createDemo } from '../demo';
import { demoSettings } from '../demo/settings';
import { MIGRATIONS_FOLDER } from '../paths';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { openMediaStore } from '../platform/media-store';
import { Client, Demo, TEST_PIN } from '../testing/client';
import { makeStorage } from '../testing/storage';
import { balanceOf } from '../wallet/testing';
import { inspectBackup, restoreBackup } from './restore-backup';

afterEach(() => vi.useRealTimers());

/** A restore builds the database of the backup's release and then migrates it, just as an upgrade does. */
async function upgradeFrom(formatVersion: number) {
  const file = fileURLToPath(new URL(`released/format-${formatVersion}.backup`, import.meta.url));
  const { madeAt, ...manifest } = await inspectBackup(file);
  expect(manifest).toEqual({ formatVersion });
  // Later than this, its Ask would have expired and its key lapsed.
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(madeAt).getTime() + 3_600_000, shouldAdvanceTime: true });

  const { dataFolder, databaseUrl, remove } = await makeStorage();
  const settings = demoSettings({ DATABASE_URL: databaseUrl });
  const database = await openDatabase(settings, dataFolder, createLog('error'));
  const media = await openMediaStore(settings, dataFolder);
  await restoreBackup({ database, media }, file, formatVersion, MIGRATIONS_FOLDER);
  const server = await createDemo({ settings, dataFolder, database, withSamples: false });
  onTestFinished(() => server.close().then(remove));
  return new Demo(await server.listen('127.0.0.1', 0));
}

// In each backup Ana had 2,000 coins, sent Ben 50, has 200 on an Ask that he referred to, and asked to cash out 600.
it.each([2])('what was stored at format %i opens whole, and its coins go on moving', async (formatVersion) => {
  const vouch = await upgradeFrom(formatVersion);
  const [ana, ben] = [
    await new Client(vouch.url).signIn('ana@example.com'),
    await new Client(vouch.url).signIn('ben@example.com'),
  ];
  expect(await ana.call('GET /wallet')).toMatchObject({ balance: 1750, available: 1150, pending: 600, escrow: 200 });

  await ana.call('POST /wallet/send', { key: 'first send', body: { toUserId: ben.id, coins: 50, pin: TEST_PIN } });
  expect(await balanceOf(ben)).toBe(50);

  const ask = await readAsk(ana, (await ana.call('GET /me/asks')).items[0]);
  expect(ask.referrals).toMatchObject([{ refereeName: 'Pat Plumber', status: 'pending' }]);
  await closeAsk(ana, ask, { referralId: ask.referrals[0].id, pin: TEST_PIN });
  expect(await balanceOf(ben)).toBe(250);
  expect(await vouch.books()).toMatchObject({ balanced: true, receivedCoins: 2000, balanceCoins: 2000 });
});
