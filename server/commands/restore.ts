import { countOf } from '@vouch/contract/rules/text';
import { inspectBackup, restoreBackup } from '../backup/restore-backup';
import { MIGRATIONS_FOLDER } from '../paths';
import { withStorage } from './storage';

export async function restore(file: string, dataFolder: string): Promise<void> {
  const { formatVersion, madeAt } = await inspectBackup(file);
  const { rows, files } = await withStorage(dataFolder, true, (storage) =>
    restoreBackup(storage, file, formatVersion, MIGRATIONS_FOLDER),
  );
  console.log(`Restored ${countOf(rows, 'row')} and ${countOf(files, 'media file')}, as they were at ${madeAt}.`);
  console.log(
    'Payouts are paused. Check the bank for cashouts paid since then, apply later deletions again, and resume them under Admin.',
  );
}
