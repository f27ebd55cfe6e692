import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Storage } from '../backup/format';
import { readFormatVersion } from '../platform/database/migrations';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { openMediaStore } from '../platform/media-store';
import { OperatorError } from '../platform/operator-error';
import { readStorageSettings } from '../platform/settings';
import { readEnvironment } from './environment';

/** Opens the database and media without starting a server. Unless `mayBeNew`, it never makes a database by a mistyped folder. */
export async function withStorage<Result>(
  dataFolder: string,
  mayBeNew: boolean,
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const settings = readStorageSettings(readEnvironment());
  if (!mayBeNew && !settings.DATABASE_URL && !existsSync(join(dataFolder, 'database'))) {
    throw new OperatorError(
      `There is no database in ${dataFolder}. Give the data folder with --data, or set DATABASE_URL.`,
    );
  }
  const database = await openDatabase(settings, dataFolder, createLog('error'));
  try {
    if (!mayBeNew && (await readFormatVersion(database)) === 0)
      throw new OperatorError('That database holds no Vouch data.');
    return await work({ database, media: await openMediaStore(settings, dataFolder) });
  } finally {
    await database.close();
  }
}
