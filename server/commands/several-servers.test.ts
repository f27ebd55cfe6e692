import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { asForm, blankImage } from '../posts/testing';
import { Client } from '../testing/client';
import { startMailServer } from '../testing/mail-server';
import { runVouch, startVouch } from '../testing/process';
import { TEST_SECRET } from '../testing/server';
import { makeStorage, POSTGRES_URL } from '../testing/storage';

const { TEST_S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY } = process.env;

describe.runIf(POSTGRES_URL)('two live servers on one PostgreSQL', () => {
  let mail, storage, settings, servers;
  const as = (user, server) => Object.assign(new Client(server.url), { token: user.token });

  beforeAll(async () => {
    [mail, storage] = [await startMailServer(), await makeStorage()];
    settings = {
      DATABASE_URL: storage.databaseUrl,
      SECRET: TEST_SECRET,
      SMTP_URL: mail.url,
      S3_URL: TEST_S3_URL,
      S3_ACCESS_KEY,
      S3_SECRET_KEY,
    };
    servers = await Promise.all(
      ['one', 'two'].map((name) => startVouch(['serve', '--data', join(storage.dataFolder, name)], { settings })),
    );
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([mail.stop(), storage.remove()]);
  });

  it('share the limits on codes and the lockout, and deliver each message once', async () => {
    const onEither = (name, body, count) =>
      Promise.all(Array.from({ length: count }, (_, index) => servers[index % 2].visitor.attempt(name, { body })));
    const asked = await onEither('POST /auth/otp/request', { email: 'ana@example.com' }, 8);
    expect(asked.filter(({ status }) => status === 200)).toHaveLength(5);
    await expect.poll(() => mail.mails.length, { timeout: 30_000 }).toBe(5);
    const wrong = ['000000', '111111'].find((code) => mail.mails.every(({ raw }) => !raw.includes(`${code} is`)));
    const guessed = await onEither('POST /auth/otp/verify', { contact: 'ana@example.com', code: wrong }, 12);
    expect(guessed.filter(({ status }) => status === 400)).toHaveLength(4);
    expect(mail.mails).toHaveLength(5);
  });

  it('both refuse a token that one has revoked', async () => {
    const user = await mail.clientOf(servers[0].url).signIn('bo@example.com');
    await as(user, servers[1]).call('POST /auth/sign-out');
    expect((await user.attempt('GET /me')).status).toBe(401);
  });

  it.runIf(TEST_S3_URL)('serve each other’s uploads from the object store, which a backup covers', async () => {
    const user = await mail.clientOf(servers[0].url).signIn('cy@example.com');
    const { social, pro } = await user.call('GET /interests');
    await user.call('PATCH /me', {
      body: { displayName: 'Cy', interestsSocial: social, interestsPro: pro, acceptTerms: true },
    });
    const { url } = await user.call('POST /uploads', { body: asForm(await blankImage().jpeg().toBuffer()) });
    const read = async (server, headers = {}) =>
      Buffer.from(await (await server.visitor.fetch(url, { headers })).arrayBuffer());
    const whole = await read(servers[0]);
    expect(whole.length).toBeGreaterThan(40);
    expect(await read(servers[1])).toEqual(whole);
    expect(await read(servers[1], { range: 'bytes=10-19' })).toEqual(whole.subarray(10, 20));
    expect((await runVouch(['backup', join(storage.dataFolder, 'backup')], { settings })).output).toContain(
      '1 media file',
    );
    expect((await runVouch(['books'], { settings: { ...settings, S3_SECRET_KEY: 'wrong' } })).output).toContain(
      'Could not open the bucket',
    );
  });
});
