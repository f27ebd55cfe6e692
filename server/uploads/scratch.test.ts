import { mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const scratch = mkdtempSync(join(tmpdir(), 'vouch-'));
vi.stubEnv('TMPDIR', scratch);
afterAll(() => {
  vi.unstubAllEnvs();
  rmSync(scratch, { recursive: true });
});

async function startUpload(statedBytes: number) {
  const { token } = await vouch.signUp();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': statedBytes,
  };
  const upload = request(`${vouch.url}/uploads`, { method: 'POST', headers }).on('error', () => {});
  upload.write(`--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nGIF89a${'.'.repeat(1000)}`);
  return upload;
}

test('an upload that is dropped halfway leaves no temporary file', async () => {
  const upload = await startUpload(1_000_000);
  await expect.poll(() => readdirSync(scratch, { recursive: true }), { timeout: 20_000 }).toHaveLength(2);
  upload.destroy();
  await expect.poll(() => readdirSync(scratch), { timeout: 20_000 }).toEqual([]);
});

test('a file that is plainly too large is refused before the rest is sent', async () => {
  const upload = await startUpload(50_000_000);
  expect(await new Promise((resolve) => upload.on('response', ({ statusCode }) => resolve(statusCode)))).toBe(413);
  upload.destroy();
});

test('a folder that a crash left is swept after a day, and no other', async () => {
  for (const name of ['vouch-upload-old', 'vouch-upload-new', 'other-old']) mkdirSync(join(scratch, name));
  for (const name of ['vouch-upload-old', 'other-old']) utimesSync(join(scratch, name), 0, 0);
  await vouch.advance(1);
  expect(readdirSync(scratch).sort()).toEqual(['other-old', 'vouch-upload-new']);
});
