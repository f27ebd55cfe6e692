import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { DAILY_UPLOADS, MEBIBYTE } from '@vouch/contract/rules/uploads';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { asForm, blankImage, publish, readFixture, uploadClip, uploadImage } from '../posts/testing';
import { about, type Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const ana = await vouch.signUp();
const photo = await blankImage(400, 300).jpeg().toBuffer();

const upload = (content: Uint8Array | string, user = ana, key?: string) =>
  user.attempt('POST /uploads', { body: asForm(content), key });
const download = async (url: string) => Buffer.from(await (await vouch.visitor.fetch(url)).arrayBuffer());
const statusOf = async (url: string) => (await vouch.visitor.fetch(url)).status;
const padded = (start: Buffer, sizeBytes: number) => Buffer.concat([start], sizeBytes);

/** After the sweep, so that discarded files are gone. */
async function storedFiles() {
  await vouch.advance(1);
  return readdirSync(join(vouch.dataFolder, 'media')).map((name) => `/media/${name}`);
}

describe('an image', () => {
  test('comes back upright, scaled down and with no location', async () => {
    const geotagged = await blankImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { ImageDescription: 'Eiffel' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Eiffel</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(geotagged.includes('Eiffel')).toBe(true);

    const { body } = await upload(geotagged);
    const served = await download(body.url);
    const { width, height, exif, xmp, iptc, orientation } = await sharp(served).metadata();
    expect(body).toMatchObject({ kind: 'image', width: 1536, height: 2048 });
    expect({ width, height, exif, xmp, iptc, orientation }).toEqual({ width: 1536, height: 2048 });
    expect(served.includes('Eiffel')).toBe(false);
  });

  test.each(['png', 'webp', 'gif', 'avif'] as const)('may be a %s, whatever its name says', async (format) => {
    const { body } = await upload(await blankImage().toFormat(format).toBuffer());
    expect((await vouch.visitor.fetch(body.url)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('of exactly 10 MiB is taken, and one byte more is refused with the limit named', async () => {
    expect((await upload(padded(photo, 10 * MEBIBYTE))).status).toBe(200);
    for (const sizeBytes of [10 * MEBIBYTE + 1, 40 * MEBIBYTE]) {
      expect(await upload(padded(photo, sizeBytes))).toMatchObject({
        status: 413,
        body: { message: 'An image can be at most 10 MB.' },
      });
    }
  });

  test('of absurd dimensions is refused from its header', async () => {
    const png = await blankImage().png().toBuffer();
    png.writeUInt32BE(60_000, 16);
    png.writeUInt32BE(60_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect(await upload(png)).toMatchObject({ status: 400, body: { code: 'image_too_big' } });
  });
});

describe('a clip', () => {
  test.each([
    ['geotagged.mov', { width: 90, height: 160 }],
    ['geotagged.webm', { width: 160, height: 90 }],
  ])('%s keeps its picture, sound and turn, and loses its location', async (name, size) => {
    const place = /48\.858|48,51|Eiffel/;
    expect(readFixture(name).toString('latin1')).toMatch(place);
    const { body } = await upload(readFixture(name));
    const served = await download(body.url);
    expect(body).toMatchObject({ kind: 'clip', ...size });
    expect(served.toString('latin1')).not.toMatch(place);

    const { ALL_FORMATS, BufferSource, Input } = await import('mediabunny');
    const clip = new Input({ formats: ALL_FORMATS, source: new BufferSource(served) });
    expect((await clip.getTracks()).map((track) => track.type).sort()).toEqual(['audio', 'video']);
    expect(await (await clip.getPrimaryVideoTrack())!.getDisplayWidth()).toBe(size.width);
    expect(await clip.computeDuration()).toBeCloseTo(3, 0);
  });

  test('may last 60 seconds and not 61', async () => {
    expect((await upload(readFixture('60-seconds.mp4'))).status).toBe(200);
    expect((await upload(readFixture('61-seconds.mp4'))).body.message).toBe(
      'A clip can last at most 60 seconds. This one lasts 61.',
    );
  });

  test('over 100 MiB is refused with the limit named', async () => {
    const { status, body } = await upload(padded(readFixture('60-seconds.mp4'), 100 * MEBIBYTE + 1));
    expect([status, body.message]).toEqual([413, 'A clip can be at most 100 MB.']);
  });

  test('is served in ranges', async () => {
    const url = await uploadClip(ana);
    const whole = await download(url);
    const read = async (range: string) => {
      const response = await vouch.visitor.fetch(url, { headers: { range } });
      return [response.status, response.headers.get('content-range'), Buffer.from(await response.arrayBuffer())];
    };
    const size = whole.length;
    expect(await read('bytes=0-1')).toEqual([206, `bytes 0-1/${size}`, whole.subarray(0, 2)]);
    expect(await read('bytes=100-')).toEqual([206, `bytes 100-${size - 1}/${size}`, whole.subarray(100)]);
    expect(await read('bytes=-10')).toEqual([206, `bytes ${size - 10}-${size - 1}/${size}`, whole.subarray(-10)]);
    expect(await read('bytes=5-99999999')).toEqual([206, `bytes 5-${size - 1}/${size}`, whole.subarray(5)]);
    expect(await read('bytes=9-2')).toEqual([200, null, whole]);
    expect((await read(`bytes=${size}-`)).slice(0, 2)).toEqual([416, `bytes */${size}`]);
  });
});

describe('what is not a whole image or clip', () => {
  const half = (file: Buffer) => file.subarray(0, file.length / 2);

  test.each([
    ['a renamed text file', 'Dear diary, this is no photo.', 415],
    ['an empty file', '', 415],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415],
    ['half a JPEG', half(photo), 400],
    ['half a MOV', half(readFixture('geotagged.mov')), 400],
    ['a MOV without its last bytes', readFixture('geotagged.mov').subarray(0, -20), 400],
    ['half a WebM', half(readFixture('geotagged.webm')), 400],
  ])('%s is refused, and nothing is stored', async (_name, content, status) => {
    const before = await storedFiles();
    expect(await upload(content)).toMatchObject({ status, body: { field: 'file', message: expect.any(String) } });
    expect(await storedFiles()).toEqual(before);
  });

  test('a whole file in a format that is not taken is not called damaged', async () => {
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
    expect(await upload(heic)).toMatchObject({ status: 415, body: { message: expect.stringMatching(/HEIC.*JPEG/) } });
    const otherKind = Buffer.from(readFixture('geotagged.webm').toString('latin1').replace('webm', 'matr'), 'latin1');
    expect(await upload(otherKind)).toMatchObject({ status: 415, body: { code: 'unsupported_file' } });
  });

  test('a request with no file says how to send one', async () => {
    for (const body of [undefined, { file: 'x' }, new FormData(), asForm(photo, 'photo.jpg', 'picture')]) {
      expect(await ana.refused('POST /uploads', { body })).toMatchObject({ status: 400, field: 'file' });
    }
    const headers = { 'content-type': 'multipart/form-data; boundary=x' };
    const unfinished = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nGIF89a';
    expect((await ana.fetch('/uploads', { method: 'POST', headers, body: unfinished })).status).toBe(400);
  });

  test('a file with bytes changed at random is taken or refused, and never a fault of the server', async () => {
    const owner = await vouch.signUp();
    const files = fc.constantFrom(photo, readFixture('geotagged.mov'), readFixture('geotagged.webm'));
    const changes = fc.array(fc.tuple(fc.nat(1200), fc.nat(255)), { minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(files, changes, async (file, bytes) => {
        const changed = Buffer.from(file);
        for (const [at, value] of bytes) changed[at] = value;
        expect([200, 400, 415]).toContain((await upload(changed, owner)).status);
      }),
      { seed: 1, numRuns: 80 },
    );
  });
});

describe('the life of a file', () => {
  test('twins under one key store one file, and another file under that key is refused', async () => {
    const before = await storedFiles();
    const replies = await Promise.all([1, 2, 3].map(() => upload(photo, ana, 'once')));
    const replay = await upload(photo, ana, 'once');
    expect(replies).toEqual([replay, replay, replay]);
    expect((await upload(await blankImage().png().toBuffer(), ana, 'once')).status).toBe(422);
    expect((await storedFiles()).filter((url) => !before.includes(url))).toEqual([replay.body.url]);
  });

  test('it goes with the last post that shows it, unless it is also a profile photo', async () => {
    const [shared, avatarUrl] = [await uploadImage(ana), await uploadImage(ana)];
    await ana.call('PATCH /me', { body: { avatarUrl } });
    const first = await publish(ana, { mediaUrls: [shared, avatarUrl] });
    const second = await publish(ana, { mediaUrls: [shared] });
    await ana.call('DELETE /posts/:id', about(first));
    expect([await statusOf(shared), await statusOf(avatarUrl)]).toEqual([200, 200]);
    await ana.call('DELETE /posts/:id', about(second));
    expect(await statusOf(shared)).toBe(404);
    expect(await storedFiles()).not.toContain(shared);
  });

  test('a profile photo goes when it is replaced or removed, and stays when it is saved again', async () => {
    const bo = await vouch.signUp();
    const [first, second] = [await uploadImage(bo), await uploadImage(bo)];
    for (const body of [{ avatarUrl: first }, { avatarUrl: first }, { bio: 'Hi' }])
      await bo.call('PATCH /me', { body });
    expect(await statusOf(first)).toBe(200);
    await bo.call('PATCH /me', { body: { avatarUrl: second } });
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
    await bo.call('PATCH /me', { body: { avatarUrl: null } });
    expect(await storedFiles()).not.toContain(second);
  });

  test('one that is never attached is swept after 30 days', async () => {
    const [unused, used] = [await uploadImage(ana), await uploadImage(ana)];
    await publish(ana, { mediaUrls: [used] });
    await vouch.advance(30 * DAY_SECONDS);
    expect([await statusOf(unused), await statusOf(used)]).toEqual([404, 200]);
  });

  test('it is hidden from a deletion request on, back after a restore, and gone at erasure', async () => {
    const leaver: Client = await vouch.signUp();
    const url = await uploadImage(leaver);
    const etag = (await vouch.visitor.fetch(url)).headers.get('etag')!;
    const revalidate = async () => (await vouch.visitor.fetch(url, { headers: { 'if-none-match': etag } })).status;
    expect(await revalidate()).toBe(304);
    await requestDeletion(leaver);
    expect([await statusOf(url), await revalidate()]).toEqual([404, 404]);
    await (await leaver.signIn()).call('POST /me/restore');
    expect(await statusOf(url)).toBe(200);
    await requestDeletion(leaver);
    await vouch.advance(14 * DAY_SECONDS);
    expect(await storedFiles()).not.toContain(url);
    expect(await vouch.query(`select 1 from uploads where owner_id = '${leaver.id}'`)).toEqual([]);
  });

  test('a name that the server did not make finds nothing', async () => {
    for (const name of ['..%2Fsecret', `${'0'.repeat(32)}.jpg`, '%00'])
      expect(await statusOf(`/media/${name}`)).toBe(404);
  });

  test('an account can upload only so many files in a day', async () => {
    const busy = await vouch.signUp();
    for (let count = 1; count < DAILY_UPLOADS.files; count += 1) await upload('not a photo', busy);
    expect((await upload(photo, busy)).status).toBe(200);
    expect(await upload(photo, busy)).toMatchObject({ status: 429, body: { code: 'upload_limit' } });
    await vouch.advance(DAY_SECONDS);
    expect((await upload(photo, busy)).status).toBe(200);
  });
});
