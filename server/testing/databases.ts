import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { inject } from 'vitest';
import { PGLITE_OPTIONS } from '../platform/database/durable-pglite';
import { wrapPglite } from '../platform/database/embedded';

/** Starts from the blank that the global set-up made, which saves seconds for each test file. */
export async function openInMemory() {
  const loadDataDir = new Blob([readFileSync(inject('blankDatabaseFile' as never))]);
  return wrapPglite(await PGlite.create({ ...PGLITE_OPTIONS, loadDataDir }));
}
