import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { runVouch, startVouch } from '../testing/process';
import { TEST_SECRET } from '../testing/server';
import { makeStorage } from '../testing/storage';

const SMTP_URL = 'smtp://127.0.0.1:2525';
const storages = [];
afterAll(() => Promise.all(storages.map((storage) => storage.remove())));

async function place() {
  const storage = await makeStorage();
  storages.push(storage);
  return {
    cwd: storage.dataFolder,
    data: ['--data', join(storage.dataFolder, 'data')],
    settings: { DATABASE_URL: storage.databaseUrl },
  };
}

describe('vouch serve', () => {
  it('names everything that is missing or wrong at once', async () => {
    const { exitCode, output } = await runVouch(['serve'], {
      settings: { CURRENCY: 'JPY', CARD_HOOK_URL: 'https://pay.example/hook' },
    });
    expect(exitCode).toBe(1);
    for (const part of [
      'SECRET is missing',
      'SMTP_URL',
      'CURRENCY must be a currency with two decimals',
      'CARD_HOOK_SECRET is missing',
    ])
      expect(output).toContain(part);
  });

  it('reads a .env file as Windows saves it, stops cleanly, and keeps its database from the demo and from another secret', async () => {
    const { cwd, data, settings } = await place();
    writeFileSync(
      join(cwd, '.env'),
      `\uFEFFSECRET="${TEST_SECRET}"\r\nSMTP_URL=${SMTP_URL}\r\nCURRENCY=eur\r\nTEXT_HOOK_URL=\r\n`,
    );
    const live = await startVouch(['serve', ...data], { cwd, settings });
    expect(await live.visitor.call('GET /config')).toMatchObject({
      isDemo: false,
      currency: 'EUR',
      offers: { email: true, phone: false, card: false },
    });
    expect((await live.visitor.refused('POST /auth/otp/request', { body: { phone: '415 555 2671' } })).code).toBe(
      'channel_not_offered',
    );
    expect(await live.stop()).toBe(0);

    expect(await runVouch(['demo', '--port', '0', ...data], { cwd, settings })).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('live database'),
    });
    const otherSecret = { ...settings, SECRET: `${TEST_SECRET}, changed` };
    expect(await runVouch(['serve', '--port', '0', ...data], { cwd, settings: otherSecret })).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('SECRET is not the one'),
    });
  });
});

describe('vouch demo', () => {
  it('refuses NODE_ENV=production', async () => {
    expect(await runVouch(['demo'], { settings: { NODE_ENV: 'production' } })).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('vouch serve'),
    });
  });

  it('reads no .env, keeps its moved clock and its currency over a restart, and is never served as live', async () => {
    const { cwd, data, settings } = await place();
    writeFileSync(join(cwd, '.env'), 'CURRENCY=EUR\n');
    const flags = ['demo', '--empty', '--port', '0', ...data];
    const first = await startVouch(flags, { cwd, settings });
    expect((await first.visitor.call('GET /config')).currency).toBe('USD');
    await first.signUp({ coins: 5 });
    const movedTo = await first.advance(40 * 86_400);
    await first.stop();

    const second = await startVouch(flags, { cwd, settings });
    expect(Date.parse((await second.visitor.call('GET /health')).now)).toBeGreaterThan(movedTo.getTime());
    await second.stop();

    expect((await runVouch(flags, { cwd, settings: { ...settings, CURRENCY: 'GBP' } })).output).toContain(
      'The ledger is kept in USD',
    );
    expect(
      (
        await runVouch(['serve', '--port', '0', ...data], {
          cwd,
          settings: { ...settings, SECRET: TEST_SECRET, SMTP_URL },
        })
      ).output,
    ).toContain('play money');
  });
});
