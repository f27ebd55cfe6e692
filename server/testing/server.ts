import { sql } from 'drizzle-orm';
import { afterAll, expect } from 'vitest';
import { createDemo } from '../demo';
import { demoSettings } from '../demo/settings';
import { queryRows } from '../platform/database/queries';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings';
import { createServer } from '../start';
import { Demo } from './client';
import { openInMemory } from './databases';
import { makeStorage } from './storage';

export const TEST_SECRET = 'a secret for tests that is long enough';

interface Options {
  /** `live` is `vouch serve`, which needs SMTP_URL or TEXT_HOOK_URL among the settings. */
  mode?: 'demo' | 'live';
  settings?: Record<string, string>;
  withSamples?: boolean;
}

/** The real server on a port of its own, on an in-memory database or on TEST_DATABASE_URL. */
export async function startServer({ mode = 'demo', settings = {}, withSamples = false }: Options = {}) {
  const storage = await makeStorage();
  const logLines: string[] = [];
  const environment = { DATABASE_URL: storage.databaseUrl, ...settings };
  const options = {
    dataFolder: storage.dataFolder,
    database: storage.databaseUrl ? undefined : await openInMemory(),
    log: createLog('debug', {
      write(line) {
        logLines.push(line);
        if (line.startsWith('{"level":50')) console.error(line);
      },
    }),
  };
  const server =
    mode === 'demo'
      ? await createDemo({ ...options, withSamples, settings: demoSettings(environment) })
      : await createServer({ ...options, settings: readSettings('live', { SECRET: TEST_SECRET, ...environment }) });
  const query = (text: string) => queryRows<any>(server.services.database, sql.raw(text));

  return Object.assign(new Demo(await server.listen('127.0.0.1', 0)), storage, {
    server,
    logLines,
    /** Raw SQL, for looking behind the API. */
    query,
    /** Resolves once so many connections wait for a lock. */
    async lockWaits(count: number) {
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(() => query(waiting), { timeout: 20_000 }).toHaveLength(count);
    },
    /** Every row of every table as JSON text, by table. */
    async dump() {
      const rowsByTable: Record<string, string[]> = {};
      for (const { tablename } of await query(
        `select tablename from pg_tables where schemaname = 'public' order by 1`,
      )) {
        rowsByTable[tablename] = (await query(`select to_jsonb(t)::text as row from "${tablename}" t order by 1`)).map(
          ({ row }) => row,
        );
      }
      return rowsByTable;
    },
    async stop() {
      await server.close();
      await storage.remove();
    },
  });
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** One demo server for a test file: `const vouch = await serverForFile()`. The file fails if it leaves the books wrong or an error in the log. */
export async function serverForFile(options?: Omit<Options, 'mode'>) {
  const vouch = await startServer(options);
  afterAll(async () => {
    const books = await vouch.books().finally(() => vouch.stop());
    expect(books).toMatchObject({ balanced: true, problems: [] });
    expect(vouch.logLines.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
  });
  return vouch;
}
