import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import type { Sweep } from '../platform/sweeps';

const PREFIX = 'vouch-upload-';

export async function inScratchFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** A crash leaves the file as it was sent, with its location still in it. */
export const scratchSweep: Sweep = {
  name: 'remove abandoned upload folders',
  async run() {
    for (const name of await readdir(tmpdir())) {
      if (!name.startsWith(PREFIX)) continue;
      const folder = join(tmpdir(), name);
      const found = await lstat(folder).catch(() => undefined);
      // A file's time is the machine's, whatever the demo's clock says.
      const isAbandoned = found && found.uid === process.getuid?.() && Date.now() - found.mtimeMs > DAY_SECONDS * 1000;
      if (isAbandoned) await rm(folder, { recursive: true, force: true });
    }
    return 0;
  },
};
