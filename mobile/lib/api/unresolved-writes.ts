import { requestLineOf } from '@vouch/contract/rules/requests';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { create } from 'zustand';
import { randomKey } from '@/lib/random-key';
import { openAccount } from '@/lib/storage/account';
import { createAccountStore } from '@/lib/storage/account-store';
import type { WriteName } from './client';
import type { AnyRequest } from './transport';

/** The server forgets a key after 30 days. */
const KEY_LIFE_MS = 29 * DAY_SECONDS * 1000;
const BANK_FIELDS = ['iban', 'routingNumber', 'accountNumber'];

/** A write that was sent, and of which the app does not know whether it happened. */
export interface UnresolvedWrite {
  key: string;
  name: WriteName;
  /** Without PINs, codes, device secrets and bank numbers. */
  request: AnyRequest;
  sentAtMs: number;
}

interface Attempt extends UnresolvedWrite {
  isRepeat: boolean;
}

const stored = createAccountStore<UnresolvedWrite[]>('unresolved-writes', []);
const useKeysInFlight = create<string[]>(() => []);

/** Kept in memory only, so that a corrected bank number or another new PIN is never taken for a repeat. */
const chosenSecretsByKey = new Map<string, string>();

/** Writes that Retry was pressed for. Another tab or screen may have resolved one, and dropped its stored key. */
const resumedByKey = new Map<string, UnresolvedWrite>();
openAccount.subscribe(() => resumedByKey.clear());

/** Makes the same request go under this write's key, until the server's answer to it is known here. */
export function resumeWrite(write: UnresolvedWrite): void {
  resumedByKey.set(write.key, write);
}

function isSecret(name: string, field: string): boolean {
  // Elsewhere a `code` is a coupon's, which is part of what is asked for.
  const isOneTimeCode = /code$/i.test(field) && / \/(me|wallet)\b/.test(name);
  return isOneTimeCode || ['pin', 'deviceSecret', ...BANK_FIELDS].includes(field);
}

function withoutSecrets(name: string, { params, query, body = {} }: AnyRequest): AnyRequest {
  const kept = Object.entries(body).filter(([field]) => !isSecret(name, field));
  return { params, query, body: Object.fromEntries(kept.sort(([a], [b]) => a.localeCompare(b))) };
}

/** The secrets that a request asks to have saved, as opposed to those that only confirm it. */
function chosenSecretsOf(name: WriteName, { body = {} }: AnyRequest): string {
  return (name === 'PUT /wallet/pin' ? ['pin'] : BANK_FIELDS).map((field) => body[field] ?? '').join('');
}

/** Finds the key of the same unresolved request, or makes one, and has it stored before anything is sent. */
export async function beginWrite(name: WriteName, fullRequest: AnyRequest): Promise<Attempt> {
  const request = withoutSecrets(name, fullRequest);
  const chosenSecrets = chosenSecretsOf(name, fullRequest);
  const fresh: UnresolvedWrite = { key: randomKey(), name, request, sentAtMs: Date.now() };
  let chosen = fresh;
  await stored.update((writes) => {
    const live = writes.filter(({ sentAtMs }) => fresh.sentAtMs - sentAtMs < KEY_LIFE_MS);
    // Whoever asks for a code afresh wants a new one, and a replay would send none.
    const repeatable = name === 'POST /me/code' ? [] : live;
    chosen =
      [...resumedByKey.values(), ...repeatable].find(
        (write) =>
          write.name === name &&
          JSON.stringify(write.request) === JSON.stringify(request) &&
          (chosenSecretsByKey.get(write.key) ?? '') === chosenSecrets,
      ) ?? fresh;
    useKeysInFlight.setState((keys) => [...keys, chosen.key], true);
    return live.some(({ key }) => key === chosen.key) ? live : [...live, chosen];
  });
  if (chosenSecrets) chosenSecretsByKey.set(chosen.key, chosenSecrets);
  return { ...chosen, isRepeat: chosen !== fresh };
}

/** After follow (lost), unfollow, follow, the first key would replay and change nothing, so it has to go. */
function isOvertaken(write: UnresolvedWrite, by: UnresolvedWrite): boolean {
  return (
    !write.name.startsWith('POST ') &&
    requestLineOf(write.name, write.request).path === requestLineOf(by.name, by.request).path
  );
}

function dropWrites(isDropped: (write: UnresolvedWrite) => boolean): Promise<void> {
  for (const write of resumedByKey.values()) if (isDropped(write)) resumedByKey.delete(write.key);
  return stored.update((writes) => writes.filter((write) => !isDropped(write)));
}

export async function endWrite(attempt: Attempt, outcome: 'succeeded' | 'refused' | 'unknown'): Promise<void> {
  if (outcome !== 'unknown') {
    chosenSecretsByKey.delete(attempt.key);
    await dropWrites((write) => write.key === attempt.key || (outcome === 'succeeded' && isOvertaken(write, attempt)));
  }
  useKeysInFlight.setState((keys) => keys.filter((key) => key !== attempt.key), true);
}

/** Gives a write up, for someone who has seen for themselves what became of it. */
export function forgetWrite(key: string): Promise<void> {
  return dropWrites((write) => write.key === key);
}

/** This account's unresolved writes, oldest first, also from before a restart. */
export function useUnresolvedWrites(): UnresolvedWrite[] {
  const keysInFlight = useKeysInFlight();
  return stored.useValue().filter(({ key }) => !keysInFlight.includes(key));
}
