import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Books } from '@vouch/contract/api/books';
import Fastify from 'fastify';
import type { BackupCounts, Storage } from '../backup/format';
import { writeBackup } from '../backup/write-backup';
import { backingsOf } from '../books';
import { features } from '../features';
import { checkBooks } from '../ledger/check-books';
import { FolderInUse } from '../platform/database/folder-lock';
import { OperatorError } from '../platform/operator-error';
import { randomToken } from '../platform/secrets';
import { withStorage } from './storage';

/** What a command can have done by the server that holds the embedded database. */
const CHORES = {
  books: (storage: Storage): Promise<Books> => checkBooks(storage.database, backingsOf(features)),
  backup: (storage: Storage, file: string): Promise<BackupCounts> => writeBackup(storage, file),
};

type Chore = keyof typeof CHORES;
type Outcome<Name extends Chore> = Awaited<ReturnType<(typeof CHORES)[Name]>>;

const ADDRESS_FILE = 'chores-address';

/** Listens apart from the API, on loopback, at a secret address that only the data folder's owner can read. Gives the way to stop. */
export async function takeChores(storage: Storage, dataFolder: string): Promise<() => Promise<void>> {
  const app = Fastify();
  const secret = randomToken();
  for (const [name, run] of Object.entries(CHORES)) {
    app.post<{ Body: { file: string } }>(`/${secret}/${name}`, ({ body }) => run(storage, body.file));
  }
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  await writeFile(join(dataFolder, ADDRESS_FILE), `${origin}/${secret}`, { mode: 0o600 });
  return async () => {
    await rm(join(dataFolder, ADDRESS_FILE), { force: true });
    await app.close();
  };
}

export async function doChore<Name extends Chore>(name: Name, dataFolder: string, file = ''): Promise<Outcome<Name>> {
  try {
    return (await withStorage<unknown>(dataFolder, false, (storage) => CHORES[name](storage, file))) as Outcome<Name>;
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    const response = await readFile(join(dataFolder, ADDRESS_FILE), 'utf8')
      .then((address) =>
        fetch(`${address}/${name}`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ file }),
        }),
      )
      .catch(() => Promise.reject(error));
    const outcome: unknown = await response.json();
    if (!response.ok) throw new OperatorError((outcome as Error).message);
    return outcome as Outcome<Name>;
  }
}
