import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operator-error';

export class FolderInUse extends OperatorError {}

/**
 * Two processes on one embedded database would each lose the other's commits. The lock is the kernel's, so it
 * ends with its process however that ends, and never while the process is only busy. Gives the way to release it.
 */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (!tryLock(file)) {
    closeSync(file);
    throw new FolderInUse(
      `Another Vouch process is already using the data folder ${folder}. Stop it, or give another folder with --data.`,
    );
  }
  return () => closeSync(file);
}
