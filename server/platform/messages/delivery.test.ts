import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { afterAll, describe, expect, it } from 'vitest';
import { startMailServer } from '../../testing/mail-server';
import { startServer } from '../../testing/server';

const HOOK_SECRET = `whsec_${Buffer.from('the operator’s own secret for texts').toString('base64')}`;
const texts: any[] = [];
const provider = createServer(async (request, response) => {
  texts.push(new Webhook(HOOK_SECRET).verify(await text(request), request.headers as any));
  response.end();
});
await once(provider.listen(0, '127.0.0.1'), 'listening');

const mail = await startMailServer();
const vouch = await startServer({
  mode: 'live',
  settings: {
    SMTP_URL: mail.url,
    MAIL_FROM: 'Vouch <codes@vouch.example>',
    TEXT_HOOK_URL: `http://127.0.0.1:${(provider.address() as AddressInfo).port}/texts`,
    TEXT_HOOK_SECRET: HOOK_SECRET,
    TEXT_COUNTRIES: 'us, GB',
    TEXT_DAILY_CAP: '2',
  },
});
const deliver = () => vouch.server.sweeper.runAll();
const askFor = (body, address = '192.0.2.1') =>
  vouch.visitor.fetch('/auth/otp/request', {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
  });

afterAll(async () => {
  await vouch.stop();
  await mail.stop();
  provider.close();
});

describe('email', () => {
  it('carries a code that signs in, and that no reply or log shows', async () => {
    const reply = await (await askFor({ email: 'Ana@Example.com' })).text();
    await deliver();
    expect(mail.mails[0].raw).toContain('From: Vouch <codes@vouch.example>');
    const code = await mail.takeCode('ana@example.com');
    const { token } = await vouch.visitor.call('POST /auth/otp/verify', { body: { contact: 'ana@example.com', code } });
    expect(reply).not.toContain(code);
    expect(vouch.logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b|${token}|ana@`));
    expect(await vouch.query('select * from outbox')).toEqual([]);
  });

  it('waits, encrypted, while the mail server refuses, and goes out when it is back', async () => {
    mail.state.isDown = true;
    expect((await askFor({ email: 'bo@example.com' })).status).toBe(200);
    await deliver();
    const waiting = await vouch.query('select * from outbox');
    expect(waiting).toMatchObject([{ attempts: 1 }]);
    expect(JSON.stringify(waiting) + vouch.logLines.join()).not.toMatch(/bo@example|is your/);

    mail.state.isDown = false;
    await vouch.query(`update outbox set next_attempt_at = next_attempt_at - interval '10 seconds'`);
    await deliver();
    expect(await mail.takeCode('bo@example.com')).toMatch(/^\d{6}$/);
  });
});

describe('texts', () => {
  it('go to the signed hook, for the allowed countries, up to the daily cap', async () => {
    expect(await (await askFor({ phone: '+33 6 12 34 56 78' })).json()).toMatchObject({
      code: 'country_not_served',
      field: 'phone',
    });
    for (const phone of ['(415) 555-2671', '+44 7400 123456']) {
      await askFor({ phone });
      await deliver();
    }
    expect(texts).toEqual(
      ['+14155552671', '+447400123456'].map((to) => ({
        type: 'text.send',
        to,
        text: expect.stringMatching(/^\d{6} is your Vouch code/),
      })),
    );
    expect(await (await askFor({ phone: '415 555 2672' })).json()).toMatchObject({ code: 'text_cap' });
  });
});

it('limits codes by the client’s address, as the proxy reports it and not as the client claims it', async () => {
  const statuses = [];
  for (let index = 0; index < 61; index += 1)
    statuses.push((await askFor({ phone: '+33 6 12 34 56 78' }, `198.51.100.${index}, 203.0.113.9`)).status);
  expect(statuses.slice(-2)).toEqual([400, 429]);
  expect((await askFor({ email: 'other@example.com' }, '203.0.113.10')).status).toBe(200);
});
