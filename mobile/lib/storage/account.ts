import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secure';

/** A keychain cannot be listed, so every secret is named here, for the wipe. */
const SECRET_NAMES = ['deviceSecret'] as const;
type SecretName = (typeof SECRET_NAMES)[number];

interface Storage<Name extends string = string> {
  getItem: (name: Name) => Promise<string | null>;
  setItem: (name: Name, value: string) => Promise<void>;
  removeItem: (name: Name) => Promise<void>;
}

/** The account whose storage is open. Only the sign-in sets it. */
export const openAccount = create<{ id?: string }>(() => ({}));

const prefixOf = (accountId: string): string => `vouch.account.${accountId}.`;

/** A handle goes dead when its account closes, so that a late write can neither undo a wipe nor reach another account. */
function scope(storage: Storage): Storage {
  const { id } = openAccount.getState();
  const prefix = prefixOf(id ?? '');
  const isOpen = (): boolean => id !== undefined && id === openAccount.getState().id;
  return {
    getItem: async (name) => (isOpen() ? storage.getItem(prefix + name) : null),
    setItem: async (name, value) => (isOpen() ? storage.setItem(prefix + name, value) : undefined),
    removeItem: async (name) => (isOpen() ? storage.removeItem(prefix + name) : undefined),
  };
}

/** The signed-in account's own storage. It survives a 401, and is wiped on signing out and on deletion. */
export function accountStorage(): Storage {
  return scope(AsyncStorage);
}

/** The same, in the keychain. */
export function accountSecrets(): Storage<SecretName> {
  return scope({ getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync });
}

type Wiper = (accountId: string) => void | Promise<void>;
const wipers = new Set<Wiper>();

/** For what an account keeps elsewhere, such as the files of its drafts. Returns the way to unsubscribe. */
export function onAccountWipe(wiper: Wiper): () => void {
  wipers.add(wiper);
  return () => void wipers.delete(wiper);
}

export async function wipeAccount(accountId: string): Promise<void> {
  const prefix = prefixOf(accountId);
  await Promise.all([
    ...[...wipers].map(async (wiper) => wiper(accountId)),
    ...SECRET_NAMES.map((name) => deleteItemAsync(prefix + name)),
    AsyncStorage.getAllKeys().then((keys) =>
      Promise.all(keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key))),
    ),
  ]);
}
