import { afterAll, describe, expect, it } from 'vitest';
import { SAMPLE_PIN } from '@vouch/contract/rules/wallet';
import { readSettings } from './platform/settings';
import { createServer } from './start';
import { Client } from './testing/client';
import { EVERY_CALL, exampleRequest, isWrite, storedIdsFor } from './testing/every-call';
import { startMailServer } from './testing/mail-server';
import { serverForFile } from './testing/server';

// The demo fills the database with other people's things. Then a live server is started on it, and takes every call.
const demo = await serverForFile({ withSamples: true });
const member = Object.assign(
  new Client(demo.url),
  await demo.visitor.call('POST /demo/sign-in', { body: { role: 'member' } }),
);
await member.call('POST /wallet/devices', { body: { name: 'Phone', deviceSecret: 's'.repeat(64), pin: SAMPLE_PIN } });
await member.call('POST /share-links', {
  body: { itemType: 'ask', itemId: (await storedIdsFor(demo, 'GET /asks/:id'))[0] },
});
const OWNED_CALLS = EVERY_CALL.filter(([name, { access }]) => name.includes(':id') && access !== 'admin');
const othersIds = await Promise.all(OWNED_CALLS.map(async ([name]) => [name, await storedIdsFor(demo, name)] as const));
const people = {
  stranger: await demo.signUp({ coins: 5000 }),
  frozen: await demo.signUp({ coins: 5000 }),
  leaver: await demo.signUp({ coins: 5000 }),
};
await (await demo.admin()).call('POST /admin/users/:id/freeze', { params: people.frozen, body: { reason: 'Spam' } });
await people.leaver.call('DELETE /me', { body: { code: await people.leaver.freshCode('delete') } });
await people.leaver.signIn();

const mail = await startMailServer();
const { database, settings, log } = demo.server.services;
await demo.query(`update deployment set mode = 'live'`);
const live = await createServer({
  settings: readSettings('live', { SECRET: settings.SECRET, SMTP_URL: mail.url, REQUESTS_PER_MINUTE: '100000' }),
  dataFolder: demo.dataFolder,
  database: { ...database, close: async () => undefined },
  log,
});
const url = await live.listen('127.0.0.1', 0);
afterAll(() => live.close().then(mail.stop));

const as = (name?: keyof typeof people) => Object.assign(new Client(url), { token: people[name]?.token });
const LIVE_CALLS = EVERY_CALL.filter(([name]) => !name.includes(' /demo/'));

/** The names of the calls, of those that `matches` picks, whose refusal is not the expected one. */
async function callsNotRefusedWith(code: string, client: Client, matches) {
  const names = [];
  for (const [name] of LIVE_CALLS.filter(([callName, call]) => matches(callName, call))) {
    if ((await client.attempt(name, exampleRequest(name))).body.code !== code) names.push(name);
  }
  return names.sort();
}

describe('on a live server', () => {
  it('nothing of the demo is reachable or described', async () => {
    for (const [name] of EVERY_CALL.filter(([callName]) => callName.includes(' /demo/'))) {
      expect((await as('stranger').attempt(name, exampleRequest(name))).status, name).toBe(404);
    }
    expect(live.app.printRoutes({ commonPrefix: false })).not.toContain('demo');
    expect(await (await as().fetch('/openapi.json')).text()).not.toContain('/demo');
  });

  it('someone signed out can only sign in and read what the service offers', async () => {
    expect(await callsNotRefusedWith('signed_out', as(), () => true)).toEqual([
      'GET /config',
      'GET /health',
      'GET /interests',
      'POST /auth/otp/request',
      'POST /auth/otp/verify',
    ]);
  });

  it('a member is refused every admin call', async () => {
    expect(await callsNotRefusedWith('not_admin', as('stranger'), (name) => name.includes(' /admin/'))).toEqual([]);
  });

  it('a frozen user can browse, and write only to sign out, read notices and leave', async () => {
    const isOwnWrite = (name, { access }) =>
      isWrite(name) && !name.includes(' /admin/') && access !== 'public' && name !== 'POST /auth/sign-out';
    expect(await callsNotRefusedWith('account_frozen', as('frozen'), isOwnWrite)).toEqual([
      'DELETE /me',
      'POST /me/activity/read',
      'POST /me/code',
      'POST /me/restore',
      'PUT /me/push-token',
    ]);
    for (const name of [
      'GET /feed',
      'GET /wallet',
      'GET /listings',
      'GET /me/export',
      'POST /auth/sign-out',
    ] as const) {
      expect((await as('frozen').attempt(name)).status, name).toBe(200);
    }
  });

  it('someone who has asked for deletion can only look at that, export, or restore', async () => {
    const needsToken = (name, { access }) =>
      access !== 'public' && !['POST /auth/sign-out', 'POST /me/restore'].includes(name);
    expect(await callsNotRefusedWith('account_deleted', as('leaver'), needsToken)).toEqual([
      'DELETE /me',
      'GET /me',
      'GET /me/deletion',
      'GET /me/export',
      'POST /me/code',
    ]);
  });

  it('another user can do to people’s things only what is open to everyone', async () => {
    const allowed = new Set();
    for (const [name, ids] of othersIds) {
      expect(ids, `The samples hold nothing for ${name}`).not.toEqual([]);
      for (const id of ids) {
        const { status } = await as('stranger').attempt(name, exampleRequest(name, id));
        expect(status, name).toBeLessThan(500);
        if (status === 200) allowed.add(name);
      }
      // A block would hide these people from the calls that follow.
      await demo.query(`delete from blocks where blocker_id = '${people.stranger.id}'`);
    }
    expect([...allowed].sort()).toEqual([
      'DELETE /posts/:id/like',
      'DELETE /posts/:id/reaction',
      'DELETE /users/:id/block',
      'DELETE /users/:id/follow',
      'GET /asks/:id',
      'GET /asks/:id/offers',
      'GET /asks/:id/referrals',
      'GET /collabs/:id',
      'GET /groups/:id',
      'GET /groups/:id/members',
      'GET /groups/:id/posts',
      'GET /listings/:id',
      'GET /posts/:id',
      'GET /posts/:id/comments',
      'GET /share-links/:id/destination',
      'GET /users/:id',
      'GET /users/:id/followers',
      'GET /users/:id/following',
      'GET /users/:id/posts',
      'POST /asks/:id/referrals',
      'POST /collabs/:id/apply',
      'POST /groups/:id/join',
      'POST /groups/:id/leave',
      'POST /posts/:id/comments',
      'PUT /posts/:id/like',
      'PUT /posts/:id/reaction',
      'PUT /users/:id/block',
      'PUT /users/:id/follow',
    ]);
  });

  it('answers carry security headers', async () => {
    const headersOf = async (path: string) => Object.fromEntries((await as().fetch(path)).headers);
    const everywhere = {
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    };
    for (const page of ['/delete-account', '/no-such-page']) {
      expect(await headersOf(page)).toMatchObject({
        ...everywhere,
        'content-security-policy': expect.stringContaining("script-src 'self'"),
        'referrer-policy': 'no-referrer',
      });
    }
    for (const call of ['/health', '/wallet']) {
      expect(await headersOf(call)).toMatchObject({
        ...everywhere,
        'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      });
    }
  });
});
