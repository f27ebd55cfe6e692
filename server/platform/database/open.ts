import type { Log } from '../log';
import type { StorageSettings } from '../settings';
import type { Database } from './database';

/** Each driver is loaded only when it is used: the embedded one alone takes hundreds of megabytes. */
export async function openDatabase(settings: StorageSettings, dataFolder: string, log: Log): Promise<Database> {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(dataFolder, log);
}
