import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { Client } from '../testing/client';
import { runVouch, startVouch } from '../testing/process';
import { makeStorage } from '../testing/storage';

// The source is always embedded, so that on PostgreSQL this is also the move from the one to the other.
const [source, target] = [await makeStorage(), await makeStorage()];
const file = join(source.dataFolder, 'nightly.backup');
const onSource = (...flags: string[]) => runVouch([...flags, '--data', source.dataFolder]);
const onTarget = (...flags: string[]) =>
  runVouch([...flags, '--data', target.dataFolder], { settings: { DATABASE_URL: target.databaseUrl } });
const running = await startVouch(['demo', '--data', source.dataFolder]);

afterAll(async () => {
  await running.stop();
  await Promise.all([source.remove(), target.remove()]);
});

describe('a running server', () => {
  it('checks its books for the command', async () => {
    expect(await onSource('books')).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining('The books are balanced'),
    });
  });

  it('says why a backup could not be written, and goes on', async () => {
    expect(await onSource('backup', join(source.dataFolder, 'no such folder', 'x'))).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('No backup was made'),
    });
    expect((await running.visitor.attempt('GET /health')).status).toBe(200);
  });

  it('is backed up while coins move, and comes back whole with payouts paused', async () => {
    const { token, user } = await running.visitor.call('POST /demo/sign-in', { body: { role: 'member' } });
    const view = async (url: string) => {
      const member = Object.assign(new Client(url), { token });
      const avatar = Buffer.from(await (await member.fetch(user.avatarUrl)).arrayBuffer());
      return {
        avatar,
        wallet: await member.call('GET /wallet'),
        feed: await member.call('GET /feed', { query: { feed: 'social' } }),
        found: await member.call('GET /search', { query: { q: 'plumb', type: 'services' } }),
      };
    };
    const before = await view(running.url);
    expect(before.found.items).not.toEqual([]);

    const [payer, payee] = [await running.signUp({ coins: 5000 }), await running.signUp()];
    let outcome;
    const backingUp = onSource('backup', file).then((result) => (outcome = result));
    for (let sent = 0; !outcome && sent < 5000; sent += 1)
      await payer.call('POST /wallet/send', { body: { toUserId: payee.id, coins: 1 } });
    expect(await backingUp).toMatchObject({ exitCode: 0 });
    expect(statSync(file).mode & 0o777).toBe(0o600);

    writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -100));
    expect(await onTarget('restore', `${file}.cut`)).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('not a whole Vouch backup'),
    });
    expect(await onTarget('restore', file)).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining('Payouts are paused'),
    });
    expect(await onTarget('restore', file)).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('never overwrites'),
    });
    expect((await onTarget('books')).exitCode).toBe(0);
    expect((await onTarget('backup', `${file}.second`)).exitCode).toBe(0);

    const restored = await startVouch(['demo', '--data', target.dataFolder], {
      settings: { DATABASE_URL: target.databaseUrl },
    });
    try {
      expect(await view(restored.url)).toEqual(before);
      const admin = await restored.admin();
      const { items } = await admin.call('GET /admin/cashouts', { query: { state: 'requested' } });
      expect((await admin.refused('POST /admin/cashouts/approve', { body: { ids: [items[0].id] } })).message).toMatch(
        /paused/i,
      );
    } finally {
      await restored.stop();
    }
  });
});

it('makes no database for a mistyped folder', async () => {
  const folder = join(tmpdir(), `vouch-mistyped-${process.pid}`);
  expect(await runVouch(['books', '--data', folder])).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('There is no database'),
  });
  expect(existsSync(folder)).toBe(false);
});
