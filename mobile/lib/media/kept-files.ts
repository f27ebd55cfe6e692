import { Directory, File, Paths } from 'expo-file-system';

// The picker's and the camera's files are in a cache that the system may empty, so a draft keeps copies. They are
// found by name, because iOS moves the app's folder when it updates.
const folderOf = (accountId: string): Directory => new Directory(Paths.document, 'drafts', accountId);

export async function keepFile(accountId: string, name: string, uri: string): Promise<void> {
  folderOf(accountId).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(new File(folderOf(accountId), name));
}

/** A local address, or undefined if the file is gone. */
export async function findKeptFile(accountId: string, name: string): Promise<string | undefined> {
  const file = new File(folderOf(accountId), name);
  return file.exists ? file.uri : undefined;
}

export async function dropKeptFile(accountId: string, name: string): Promise<void> {
  const file = new File(folderOf(accountId), name);
  if (file.exists) file.delete();
}

export async function dropAllKeptFiles(accountId: string): Promise<void> {
  if (folderOf(accountId).exists) folderOf(accountId).delete();
}
