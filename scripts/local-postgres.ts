import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const START_ATTEMPTS = 600;

export interface LocalPostgres {
  url: string;
  /** Ends it with no clean shutdown, as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  remove(): Promise<void>;
}

/** Debian keeps PostgreSQL's programs off the PATH. */
export function postgresProgram(name: string): string {
  const version = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().at(-1) : undefined;
  return version ? join(DEBIAN_FOLDER, version, 'bin', name) : name;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL does not run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

async function waitUntilReady(url: string): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    const client = new pg.Client(url);
    try {
      await client.connect();
      return await client.end();
    } catch (error) {
      if (attempt === START_ATTEMPTS) throw error;
      await sleep(100);
    }
  }
}

/** A PostgreSQL of its own on loopback, in a temporary folder. `settings` are lines such as "fsync=off". */
export async function startLocalPostgres(settings: string[] = []): Promise<LocalPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'vouch-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, stdio: 'ignore' } as const;
  execFileSync(
    postgresProgram('initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync'],
    options,
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...settings,
  ].flatMap((line) => ['-c', line]);
  async function start(): Promise<() => Promise<unknown>> {
    const server = spawn(postgresProgram('postgres'), ['-D', folder, ...flags], options);
    const exited = once(server, 'exit');
    await waitUntilReady(url);
    return () => {
      server.kill('SIGQUIT');
      return exited;
    };
  }

  let kill = await start();
  return {
    url,
    async crashAndRestart() {
      await kill();
      kill = await start();
    },
    async remove() {
      await kill();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Gives the new database's address. */
export async function createDatabase(url: string, name: string): Promise<string> {
  await runSql(url, `create database ${name}`);
  return Object.assign(new URL(url), { pathname: name }).href;
}
