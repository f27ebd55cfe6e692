import { cpSync } from 'node:fs';
import { startVouch } from '../../server/testing/process';
import { makeStorage, POSTGRES_URL } from '../../server/testing/storage';

/** A data folder that has been started once. Copying it is several seconds quicker than making a new one. */
export async function makeBlank() {
  if (POSTGRES_URL) return undefined;
  const blank = await makeStorage();
  await (await startVouch(['demo', '--empty', '--data', blank.dataFolder])).stop();
  return blank;
}

export async function startDemo(withSamples: boolean, blankFolder?: string) {
  const storage = await makeStorage();
  if (blankFolder && !withSamples) cpSync(blankFolder, storage.dataFolder, { recursive: true });
  const flags = ['demo', '--data', storage.dataFolder, ...(withSamples ? [] : ['--empty'])];
  const options = { settings: { DATABASE_URL: storage.databaseUrl } };
  const first = await startVouch(flags, options);
  let stopRunning = first.stop;
  return Object.assign(first, {
    stop: () => stopRunning(),
    /** Starts it again after `stop`, at the same address and on the same data. */
    async start() {
      stopRunning = (await startVouch([...flags, '--port', new URL(first.url).port], options)).stop;
    },
    async remove() {
      await stopRunning('SIGKILL');
      await storage.remove();
    },
  });
}
