import { readSettings } from '../platform/settings';
import { createServer } from '../start';
import { readEnvironment } from './environment';
import { type ListenFlags, runServer } from './run-server';

export async function serve(flags: ListenFlags): Promise<void> {
  const settings = readSettings('live', readEnvironment());
  const server = await createServer({ settings, dataFolder: flags.data });
  const url = await runServer(server, flags);
  const { log } = server.services;
  log.info(`Vouch is serving at ${url}`);
  if (!settings.PUBLIC_URL) log.warn('PUBLIC_URL is not set, so shared links and invites work on this machine only.');
  if (settings.ADMIN_CONTACTS.length === 0)
    log.warn('ADMIN_CONTACTS is not set, so nobody can confirm top-ups or approve cashouts.');
}
