import { Readable } from 'node:stream';
import { afterEach, expect, test, vi } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { publish, uploadImage } from '../posts/testing';
import { serverForFile } from '../testing/server';
import { freeze, unzipExport } from './testing';

const vouch = await serverForFile();
afterEach(() => void vi.restoreAllMocks());

test('the export opens with unzip, and holds the person’s records and own files', async () => {
  const [ana, ben] = [await vouch.signUp({ displayName: 'Ána Export', coins: 25 }), await vouch.signUp()];
  const image = await uploadImage(ana);
  await uploadImage(ben);
  await publish(ana, { text: 'Mine 🌿', mediaUrls: [image] });

  const files = await unzipExport(ana);
  const read = (name: string) => JSON.parse(files[`${name}.json`]!.toString());
  expect(read('profile')).toMatchObject([{ displayName: 'Ána Export', contact: ana.contact }]);
  expect(read('posts')).toMatchObject([{ text: 'Mine 🌿' }]);
  expect(read('transactions')).toMatchObject([{ amount: 25 }]);
  expect(read('following')).toEqual([]);
  expect(Object.keys(files).filter((path) => path.startsWith('media/'))).toEqual([image.slice(1)]);
  expect(files[image.slice(1)]).toEqual(Buffer.from(await (await ana.fetch(image)).arrayBuffer()));
});

test('a list longer than one batch comes out whole', async () => {
  const ana = await vouch.signUp();
  await vouch.query(`insert into activity_items (id, user_id, text, subject_type, subject_id, created_at)
    select gen_random_uuid(), '${ana.id}', 'Item ' || n, 'wallet', '${ana.id}', now() from generate_series(1, 1234) as n`);
  const items = JSON.parse((await unzipExport(ana))['activity.json']!.toString());
  expect(new Set(items.map(({ text }: { text: string }) => text)).size).toBe(1234);
});

test('a frozen account that awaits erasure can still export', async () => {
  const ana = await vouch.signUp();
  await freeze(vouch, ana);
  await requestDeletion(ana);
  expect((await unzipExport(await ana.signIn()))['profile.json']!.toString()).toContain(ana.contact);
});

test('the export is read no faster than the client takes it, and stops when the client goes', async () => {
  const ana = await vouch.signUp();
  await uploadImage(ana);
  await uploadImage(ana);
  const CHUNK = Buffer.alloc(64 * 1024);
  let chunksLeft = 4096;
  const hugeFile = new Readable({
    read() {
      this.push((chunksLeft -= 1) > 0 ? CHUNK : null);
    },
  });
  const read = vi.spyOn(vouch.server.services.media, 'read').mockResolvedValue(hugeFile);

  const client = new AbortController();
  const response = await ana.fetch('/me/export', { signal: client.signal });
  expect(response.headers.get('content-type')).toBe('application/zip');
  await vi.waitFor(() => expect(read).toHaveBeenCalled(), 20_000);
  for (let before = Infinity; before !== chunksLeft; await ana.call('GET /me')) before = chunksLeft;
  expect(chunksLeft).toBeGreaterThan(3000);

  client.abort();
  await vi.waitFor(() => expect(hugeFile.destroyed).toBe(true), 20_000);
  expect(read).toHaveBeenCalledTimes(1);
});

test('the eleventh export in an hour is refused with the wait', async () => {
  const ana = await vouch.signUp();
  for (let count = 0; count < 10; count += 1) await ana.call('GET /me/export');
  expect(await ana.refused('GET /me/export')).toMatchObject({ status: 429, retryAfterSeconds: expect.any(Number) });
});
