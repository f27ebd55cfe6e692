import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { inject } from 'vitest';
import { PGLITE_OPTIONS } from '../platform/database/durable-pglite';
import { wrapPglite } from '../platform/database/embedded';

/** When set, the tests run on this PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A temporary data folder and, on PostgreSQL, an empty database. */
export async function makeStorage() {
  const dataFolder = mkdtempSync(join(tmpdir(), 'vouch-'));
  const name = `vouch_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES_URL) await administer(`create database ${name}`);
  return {
    dataFolder,
    databaseUrl: POSTGRES_URL && Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    async remove() {
      rmSync(dataFolder, { recursive: true, force: true });
      if (POSTGRES_URL) await administer(`drop database ${name} with (force)`);
    },
  };
}

/** Starts from the blank that the global set-up made, which saves seconds for each test file. */
export async function openInMemory() {
  const loadDataDir = new Blob([readFileSync(inject('blankDatabaseFile' as never))]);
  return wrapPglite(await PGlite.create({ ...PGLITE_OPTIONS, loadDataDir }));
}
