import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Me, SignedIn } from '@vouch/contract/api/accounts';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { forgetOpenedLink } from '@/lib/opened-link';
import { dropReads } from '@/lib/query/cache';
import { restoreSavedReads } from '@/lib/query/saved-reads';
import { deleteSavedFiles } from '@/lib/save-file';
import { openAccount, wipeAccount } from '@/lib/storage/account';
import { deleteItemAsync, getItemAsync, setItemAsync } from '@/lib/storage/secure';

const TOKEN_KEY = 'vouch.token';
const USER_KEY = 'vouch.user';

interface Session {
  isRestored: boolean;
  token?: string;
  me?: Me;
  /** The server ended the last sign-in, not the user. */
  hasExpired?: boolean;
  /** Shown, signed out, just after a deletion request. */
  deletionReceipt?: { receipt: string; purgeAt: string };
}

export const useSession = create<Session>(() => ({ isRestored: false }));

let stopSavingReads: (() => void) | undefined;

/** Outlives a 401, which can overtake the reply to a deletion request, so that the wipe still finds its account. */
let lastAccountId: string | undefined;

async function open({ token, user }: SignedIn): Promise<void> {
  stopSavingReads?.();
  dropReads();
  lastAccountId = user.id;
  openAccount.setState({ id: user.id });
  stopSavingReads = await restoreSavedReads();
  useSession.setState({ isRestored: true, token, me: user }, true);
}

async function close(next: Partial<Session>): Promise<void> {
  stopSavingReads?.();
  openAccount.setState({}, true);
  useSession.setState({ isRestored: true, ...next }, true);
  dropReads();
  await Promise.all([deleteItemAsync(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}

/** Both parts are needed: the iOS keychain keeps a token after the app is removed, and a new install starts signed out. */
export async function restoreSession(): Promise<void> {
  // Android's keystore can lose its key, as after a restore to another phone. That is a plain sign-out.
  const [token, user] = await Promise.all([getItemAsync(TOKEN_KEY).catch(() => null), AsyncStorage.getItem(USER_KEY)]);
  if (token && user) await open({ token, user: JSON.parse(user) as Me });
  else useSession.setState({ isRestored: true }, true);
}

export async function startSession(signedIn: SignedIn): Promise<void> {
  await setItemAsync(TOKEN_KEY, signedIn.token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(signedIn.user));
  await open(signedIn);
}

/** Takes a newer copy of the signed-in user. */
export async function setMe(me: Me): Promise<void> {
  if (me.id !== useSession.getState().me?.id) return;
  useSession.setState({ me });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(me));
}

/** After a 401. Drafts and unresolved writes wait for that account's next sign-in. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (refusedToken === useSession.getState().token) await close({ hasExpired: true });
}

/** Signs out on this device, and wipes all that the account kept on it. */
export async function endSession(deletionReceipt?: Session['deletionReceipt']): Promise<void> {
  await Promise.all([close({ deletionReceipt }), lastAccountId && wipeAccount(lastAccountId), Image.clearDiskCache()]);
  forgetOpenedLink();
  deleteSavedFiles();
}

export function dismissDeletionReceipt(): void {
  useSession.setState({ deletionReceipt: undefined });
}

/** The signed-in user, for screens behind the sign-in. */
export function useMe(): Me {
  const me = useSession((session) => session.me);
  if (!me) throw new Error('useMe needs a signed-in user.');
  return me;
}
