// Installs Vouch outside the checkout, from its tarball or from the address given, and runs the core job on it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { TEST_PIN } from '../server/testing/client';
import { startVouch } from '../server/testing/process';
import { cashOut, signUpWithBank } from '../server/wallet/testing';

const folder = mkdtempSync(join(tmpdir(), 'vouch-package-'));
const npm = (cwd: string, ...flags: string[]): string =>
  execFileSync('npm', flags, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
const pack = (): string =>
  join(folder, npm('.', 'pack', '--silent', '--pack-destination', folder).trim().split('\n').at(-1) ?? '');

npm(folder, 'install', '--global', '--prefix', folder, process.argv[2] ?? pack());
const vouch = await startVouch(['demo'], { command: join(folder, 'bin/vouch'), cwd: folder });
try {
  const page = await (await vouch.visitor.fetch('/')).text();
  const script = /<script src="(.+?)"/.exec(page)?.[1];
  const fonts = readdirSync('mobile/dist', { recursive: true, withFileTypes: true }).filter(({ name }) =>
    name.endsWith('.ttf'),
  );
  assert.ok(script && fonts.length > 0);
  for (const path of [
    script,
    ...fonts.map(({ parentPath, name }) => `/app/${relative('mobile/dist', join(parentPath, name))}`),
  ]) {
    assert.equal((await vouch.visitor.fetch(path, { method: 'HEAD' })).status, 200, path);
  }

  const [asker, referrer, admin] = [
    await signUpWithBank(vouch, 600),
    await signUpWithBank(vouch, 0),
    await vouch.admin(),
  ];
  const ask = await asker.call('POST /asks', {
    body: { text: 'A plumber?', feed: 'social', category: 'Other', rewardCoins: 600 },
  });
  const params = { id: ask.postId };
  const referral = await referrer.call('POST /asks/:id/referrals', {
    params,
    body: { refereeName: 'Pat', refereeContact: 'pat@example.com' },
  });
  await asker.call('POST /asks/:id/close', { params, body: { referralId: referral.id, pin: TEST_PIN } });
  const { id } = await cashOut(referrer, 600);
  await admin.call('POST /admin/cashouts/approve', { body: { ids: [id] } });
  await admin.call('POST /admin/cashouts/paid', { body: { ids: [id], reference: 'BANK-1' } });
  assert.equal((await referrer.call('GET /cashouts/:id', { params: { id } })).state, 'paid');
  assert.equal((await vouch.books()).balanced, true);
  console.log('The installed command served the app and ran the core job.');
} finally {
  await vouch.stop();
  rmSync(folder, { recursive: true });
}
