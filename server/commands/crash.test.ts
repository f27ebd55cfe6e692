import { afterAll, expect, it } from 'vitest';
import { Client } from '../testing/client';
import { runVouch, startVouch } from '../testing/process';
import { makeStorage, POSTGRES_URL } from '../testing/storage';

const storage = await makeStorage();
const flags = ['demo', '--empty', '--port', '0', '--data', storage.dataFolder];
const start = () => startVouch(flags, { settings: { DATABASE_URL: storage.databaseUrl } });
let vouch = await start();

afterAll(async () => {
  await vouch.stop();
  await storage.remove();
});

it.skipIf(POSTGRES_URL)('refuses a second process on the same data folder', async () => {
  expect(await runVouch(flags)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('Another Vouch process is already using the data folder'),
  });
  expect((await vouch.visitor.attempt('GET /health')).status).toBe(200);
});

it('keeps every acknowledged write through kill -9, and applies each retried one once', async () => {
  const [payer, payee] = [await vouch.signUp({ coins: 10_000 }), await vouch.signUp()];
  const again = ({ token }) => Object.assign(new Client(vouch.url), { token });
  const send = (key: string) => again(payer).call('POST /wallet/send', { key, body: { toUserId: payee.id, coins: 1 } });
  let sentCount = 0;

  for (let round = 0; round < 3; round += 1) {
    const acknowledged = new Map();
    const unanswered = [];
    await Promise.all(
      Array.from({ length: 8 }, async () => {
        while (unanswered.length === 0 && sentCount < 1000) {
          const key = `send ${(sentCount += 1)}`;
          await send(key).then(
            (reply) => acknowledged.set(key, reply),
            () => unanswered.push(key),
          );
          if (acknowledged.size === 40) void vouch.stop('SIGKILL');
        }
      }),
    );
    await vouch.stop('SIGKILL');
    expect(unanswered).not.toEqual([]);

    vouch = await start();
    expect((await again(payee).call('GET /wallet')).balance).toBeGreaterThanOrEqual(sentCount - unanswered.length);
    for (const [key, reply] of acknowledged) expect((await send(key)).id).toBe(reply.id);
    for (const key of unanswered) await send(key);
    expect((await again(payee).call('GET /wallet')).balance).toBe(sentCount);
    expect(await vouch.books()).toMatchObject({ balanced: true, balanceCoins: 10_000 });
  }
});
