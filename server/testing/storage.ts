import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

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
