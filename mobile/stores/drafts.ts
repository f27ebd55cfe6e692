import type { Feed } from '@vouch/contract/rules/topics';
import type { AskValues, NewAsk } from '@/components/asks/useAskForm';
import { ApiError } from '@/lib/api/errors';
import { dropAllKeptFiles, dropKeptFile, keepFile } from '@/lib/media/kept-files';
import { onAccountWipe, openAccount } from '@/lib/storage/account';
import { createAccountStore } from '@/lib/storage/account-store';

export type DraftKind = 'post' | 'clip' | 'ask' | 'group';

/** A photo or video on this device. */
export interface Attachment {
  name: string;
  uri: string;
}

export interface DraftContent {
  kind: DraftKind;
  feed: Feed;
  text: string;
  topics: string[];
  groupId?: string;
  /** The form as typed, and the request that it makes once every field is right. */
  ask?: { values: AskValues; body?: NewAsk };
}

export interface Draft extends DraftContent {
  id: string;
  /** The idempotency key. It outlasts edits and restarts, so one draft never becomes two posts. */
  key: string;
  /** `url` is set once the file is uploaded. */
  files: { name: string; url?: string }[];
  /** Publishes by itself as soon as the server can be reached. */
  isQueued: boolean;
  /** Why the last attempt did not publish it. */
  problem?: string;
  savedAtMs: number;
}

export const drafts = createAccountStore<Draft[]>('drafts', []);

onAccountWipe(dropAllKeptFiles);

export function accountId(): string {
  return openAccount.getState().id ?? '';
}

export async function readDraft(id: string): Promise<Draft | undefined> {
  return (await drafts.read()).find((draft) => draft.id === id);
}

export function changeDraft(id: string, changes: Partial<Draft>): Promise<void> {
  return drafts.update((all) => all.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)));
}

/** Stores a draft with copies of its files, in place of its earlier version. */
export async function saveDraft(
  id: string,
  content: DraftContent,
  attachments: Attachment[],
  isQueued: boolean,
): Promise<void> {
  const owner = accountId();
  const { key = id, files: earlierFiles = [] } = (await readDraft(id)) ?? {};
  const files: Draft['files'] = [];
  try {
    for (const { name, uri } of attachments) {
      const kept = earlierFiles.find((file) => file.name === name);
      if (!kept) await keepFile(owner, name, uri);
      files.push(kept ?? { name });
    }
    const saved: Draft = { ...content, id, key, files, isQueued, savedAtMs: Date.now() };
    await drafts.update((all) => [...all.filter((draft) => draft.id !== id), saved]);
  } catch {
    throw new ApiError(400, {
      code: 'not_saved',
      message: 'This could not be saved on your device. It may be out of space.',
    });
  }
  for (const file of earlierFiles) if (!files.includes(file)) await dropKeptFile(owner, file.name);
}

export async function deleteDraft(id: string): Promise<void> {
  const owner = accountId();
  const draft = await readDraft(id);
  await drafts.update((all) => all.filter((other) => other.id !== id));
  for (const { name } of draft?.files ?? []) await dropKeptFile(owner, name);
}
