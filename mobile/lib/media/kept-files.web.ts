const STORE = 'files';

const objectUrls = new Map<string, string>();

/** localStorage holds only a few megabytes of text, so a draft's files go in IndexedDB. */
function withStore<Result>(ask: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('vouch.drafts');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, 'readwrite');
      const request = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export async function keepFile(accountId: string, name: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  await withStore((store) => store.put(blob, [accountId, name]));
}

export async function findKeptFile(accountId: string, name: string): Promise<string | undefined> {
  const blob = await withStore<Blob | undefined>((store) => store.get([accountId, name]));
  if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
  return blob && objectUrls.get(name);
}

export async function dropKeptFile(accountId: string, name: string): Promise<void> {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
  await withStore((store) => store.delete([accountId, name]));
}

export async function dropAllKeptFiles(accountId: string): Promise<void> {
  // An array sorts after every name.
  await withStore((store) => store.delete(IDBKeyRange.bound([accountId], [accountId, []])));
}
