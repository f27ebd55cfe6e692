import pg from 'pg';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createServer } from '../../start';
import { serverForFile } from '../../testing/server';
import { POSTGRES_URL } from '../../testing/storage';
import { readSettings } from '../settings';

// The demo has no limit, so two live servers are started on its database. They take steps of 2 requests.
const demo = await serverForFile();
const { database, settings, log } = demo.server.services;
await demo.query(`update deployment set mode = 'live'`);
let now = new Date();
const options = {
  settings: readSettings('live', {
    SECRET: settings.SECRET,
    SMTP_URL: 'smtp://127.0.0.1:1',
    REQUESTS_PER_MINUTE: '100',
  }),
  dataFolder: demo.dataFolder,
  database: { ...database, close: async () => undefined },
  clock: { now: () => now },
  log,
};
const [one, other] = [await createServer(options), await createServer(options)];
afterAll(() => Promise.all([one.close(), other.close()]));

const visit = (server, remoteAddress) => server.app.inject({ url: '/me', remoteAddress });
const isLetIn = async (server, address) => (await visit(server, address)).statusCode !== 429;
const countLetIn = async (server, address, length) =>
  (await Promise.all(Array.from({ length }, () => isLetIn(server, address)))).filter(Boolean).length;

it('holds an address to its requests a minute over all servers together, and then lets it in again', async () => {
  const answers = [];
  for (let turn = 0; turn < 120; turn += 1) answers.push(await isLetIn(turn % 2 ? one : other, '192.0.2.1'));
  expect(answers.slice(0, 100)).not.toContain(false);
  expect(answers.slice(104)).not.toContain(true);
  expect((await visit(one, '192.0.2.1')).json()).toMatchObject({ code: 'too_many_requests', retryAfterSeconds: 60 });
  expect(await isLetIn(one, '192.0.2.2')).toBe(true);
  now = new Date(now.getTime() + 60_000);
  expect([await countLetIn(one, '192.0.2.1', 10), await countLetIn(other, '192.0.2.1', 10)]).toEqual([10, 10]);
});

it('lets in just the limit of a burst, and under one step of the next burst on another server', async () => {
  expect([await countLetIn(one, '192.0.2.3', 130), await countLetIn(other, '192.0.2.3', 100)]).toEqual([100, 1]);
});

it.runIf(POSTGRES_URL)('goes on counting alone while the database does not answer', async () => {
  const holder = new pg.Client(demo.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin; lock tallies');
  expect(await countLetIn(one, '192.0.2.4', 130)).toBe(100);
});
