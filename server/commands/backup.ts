import { resolve } from 'node:path';
import { countOf } from '@vouch/contract/rules/text';
import { doChore } from './chores';

export async function backup(file: string, dataFolder: string): Promise<void> {
  const { rows, files } = await doChore('backup', dataFolder, resolve(file));
  console.log(`Saved ${countOf(rows, 'row')} and ${countOf(files, 'media file')} to ${file}.`);
  console.log(
    'It holds personal data: keep it private, and delete it after 14 days. Serving it again needs the same SECRET.',
  );
}
