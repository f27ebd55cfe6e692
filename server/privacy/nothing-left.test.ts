import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type CallName, calls } from '@vouch/contract/api';
import { getTableName } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { features } from '../features';
import { about } from '../testing/client';
import { serverForFile } from '../testing/server';
import { TEST_IBAN } from '../wallet/testing';
import { ERASURE, findReceipt, readEverything, unzipExport } from './testing';
import { type Cast, gatherCast, LEAVER_MARK, LEAVER_PHONE, mark, PRIVATE_MARK, STAYS_MARK } from './testing/cast';
import { collaborate, earn } from './testing/creator-life';
import { ask, trade, useWallet } from './testing/money-life';
import { joinGroups, keepAccount, post, report } from './testing/social-life';

/** Writes that the leaver's story does not make, each with why it can leave nothing of theirs. */
const EXEMPT: Partial<Record<CallName, string>> = {
  'POST /admin/cashouts/already-paid': 'It works only after a restore, and stores what marking a cashout paid does.',
  'POST /admin/users/:id/missing-payouts': 'It works only after a restore, and files its text under the account.',
  'POST /admin/payments/:id/dismiss': 'It needs a faulty gateway, and files its reason under the account.',
  'POST /admin/payouts/resume': 'It concerns the whole service, and takes no text.',
  'POST /admin/deletions': 'It makes the same request as DELETE /me, and files its reason under the account.',
  'POST /admin/deletions/:id/settle': 'It comes after erasure, and stores only a bank reference.',
};

const vouch = await serverForFile();
const parts = features.flatMap((feature) => feature.personalData ?? []);
const erasedTables = parts.flatMap((part) => part.erasedTables.map((table) => getTableName(table)));
const keptTables = parts.flatMap((part) => part.keptTables ?? []).map(({ table }) => getTableName(table));
const TRACES = new RegExp(`${LEAVER_MARK}\\w*|${LEAVER_PHONE.slice(1)}|${TEST_IBAN}`, 'gi');

type Dump = Record<string, string[]>;
let cast: Cast;
let bensPost: { id: string };
let bensListing: { id: string };
let exported: Record<string, Buffer>;
let before: { dump: Dump; others: unknown };
let after: Dump;
let shown: { before: string[]; after: string[] };

function find(dump: Dump, pattern: RegExp) {
  return Object.entries(dump).flatMap(([table, rows]) =>
    rows.flatMap((row) => row.match(pattern) ?? []).map((found) => `${table}: ${found}`),
  );
}

function standingOfOthers() {
  return Promise.all(
    [cast.ben, cast.cat].map(async (user) => {
      const { balance, available, pending, escrow } = await user.call('GET /wallet');
      return { balance, available, pending, escrow, profile: await user.call('GET /me') };
    }),
  );
}

/** Which of the leaver's fields the others can read, and by which call. */
async function shownToOthers() {
  const queries = [
    {
      list: 'open',
      feed: 'social',
      side: 'sales',
      targetType: 'user',
      targetId: cast.leaver.id,
      sellerId: cast.leaver.id,
    },
    { list: 'applied', feed: 'pro', side: 'purchases', targetType: 'listing', targetId: bensListing.id },
    ...['people', 'posts', 'products', 'businesses'].map((type) => ({ type, q: LEAVER_MARK })),
  ];
  const replies = [
    ...(await readEverything(vouch, cast.ben, queries)),
    ...(await readEverything(vouch, cast.cat, queries)),
  ];
  const fieldsIn = (text: string) =>
    (text.match(TRACES) ?? []).map((found) => found.slice(LEAVER_MARK.length).replace(/\d+$/, ''));
  return [...new Set(replies.flatMap(([name, text]) => fieldsIn(text).map((field) => `${name}: ${field}`)))].sort();
}

beforeAll(async () => {
  cast = await gatherCast(vouch);
  const { leaver, admin, demo } = cast;
  await keepAccount(cast);
  await requestDeletion(leaver);
  await (await leaver.signIn()).call('POST /me/restore');
  // Codes are limited to five in a quarter of an hour.
  await demo.advance(3600);
  bensPost = await post(cast);
  for (const live of [earn, joinGroups, report, useWallet, ask, collaborate]) await live(cast);
  bensListing = await trade(cast);
  await leaver.call('PUT /users/:id/block', about(await demo.signUp()));
  await admin.call('POST /admin/users/:id/freeze', about(leaver, { reason: mark('freeze') }));

  exported = await unzipExport(leaver);
  const shownBefore = await shownToOthers();
  const request = await requestDeletion(leaver);
  shown = { before: shownBefore, after: await shownToOthers() };
  await vouch.advance(ERASURE - 600);
  await leaver.signIn();
  before = { dump: await vouch.dump(), others: await standingOfOthers() };
  await vouch.advance(600);
  expect((await findReceipt(vouch, request)).erasedAt).not.toBeNull();
  after = await vouch.dump();
});

test('every table is declared as erased, or as kept with a reason, exactly once', () => {
  expect([...erasedTables, ...keptTables].sort()).toEqual(Object.keys(after).sort());
});

test('the leaver, or an admin on their behalf, made every signed-in write of the API', () => {
  const writes = Object.entries(calls).filter(([name, { access }]) => !name.startsWith('GET ') && access !== 'public');
  const notMade = writes.map(([name]) => name as CallName).filter((name) => !cast.callsMade.has(name));
  expect(notMade.sort()).toEqual(Object.keys(EXEMPT).sort());
});

test('from the request on, others can read nothing of theirs', () => {
  expect(shown.before.length).toBeGreaterThan(30);
  expect(shown.after).toEqual([]);
});

test('no column of any table holds anything that the leaver typed, or that was typed about them', () => {
  expect(find(before.dump, TRACES).length).toBeGreaterThan(100);
  expect(find(after, TRACES)).toEqual([]);
});

test('their id is left only in tables that are declared as kept', () => {
  const holding = (dump: Dump) =>
    Object.keys(dump).filter((table) => dump[table]!.some((row) => row.includes(cast.leaver.id)));
  expect(holding(before.dump)).toEqual(expect.arrayContaining(['pool_shares', 'comments', 'blocks']));
  expect(holding(after).filter((table) => !keptTables.includes(table))).toEqual([]);
});

test('the only encrypted values left are the payees of cashouts', () => {
  expect(new Set(find(after, /"sealed_\w+"/g))).toEqual(new Set(['cashouts: "sealed_payee"']));
});

test('every file of theirs is 404, and gone from the media store', async () => {
  const stored = readdirSync(join(vouch.dataFolder, 'media'));
  for (const url of cast.mediaUrls) {
    expect((await cast.ben.fetch(url)).status).toBe(404);
    expect(stored).not.toContain(url.split('/').at(-1));
    expect(JSON.stringify(after)).not.toContain(url);
  }
});

test('the log never held any of it', () => {
  expect(vouch.logLines.length).toBeGreaterThan(100);
  expect(vouch.logLines.join('').match(TRACES)).toBeNull();
});

test('erasure changed nobody else’s balance, score or own content', async () => {
  expect(await standingOfOthers()).toEqual(before.others);
  // A report holds a copy of what it is about, and goes with the person who made it.
  const publishedIn = (dump: Dump) => new Set(find({ ...dump, reports: [] }, new RegExp(`${STAYS_MARK}\\w*`, 'g')));
  expect(publishedIn(after)).toEqual(publishedIn(before.dump));
});

test('counts no longer include them', async () => {
  const { ben, cat } = cast;
  expect(await ben.call('GET /posts/:id', about(bensPost))).toMatchObject({
    likeCount: 1,
    viewCount: 1,
    commentCount: 1,
    reactionCounts: { thanks: 1 },
  });
  expect((await cat.call('GET /users/:id', about(ben))).followerCount).toBe(0);
  expect((await ben.call('GET /users/:id', about(cat))).followingCount).toBe(0);
});

test('the export held what they made, and nobody else’s private details', () => {
  const text = Object.values(exported).join('');
  for (const field of [
    'name',
    'bio',
    'contact',
    'post',
    'clip',
    'comment',
    'ask',
    'note',
    'listing',
    'review',
    'address',
    'report',
  ]) {
    expect(text).toMatch(new RegExp(`${LEAVER_MARK}${field}\\d`));
  }
  expect(text.match(new RegExp(`${PRIVATE_MARK}\\w*|${LEAVER_MARK}referee\\w*`, 'g'))).toBeNull();
  const names = parts.flatMap((part) => Object.keys(part.exports ?? {}));
  expect(names).toEqual([...new Set(names)]);
  for (const name of names) expect(JSON.parse(exported[`${name}.json`]!.toString())).toBeInstanceOf(Array);
});
