import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { bundleServer } from '../../scripts/bundle-server';
import { installUnzipIfMissing } from '../../scripts/test-programs';

export default async function setUp(project) {
  installUnzipIfMissing();
  await bundleServer();
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'vouch-blank-'));
  const file = join(folder, 'blank.tar');
  const pglite = await PGlite.create();
  writeFileSync(file, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  project.provide('blankDatabaseFile', file);
  return () => rmSync(folder, { recursive: true });
}
