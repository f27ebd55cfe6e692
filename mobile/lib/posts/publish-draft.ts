import { create } from 'zustand';
import { call } from '@/lib/api/client';
import { ApiError, noAnswer } from '@/lib/api/errors';
import { findKeptFile } from '@/lib/media/kept-files';
import { uploadFile } from '@/lib/media/upload';
import { randomKey } from '@/lib/random-key';
import { accountId, changeDraft, deleteDraft, type Draft, readDraft } from '@/stores/drafts';

/** The drafts that are being published, each with how much of its files is sent, from 0 to 1. */
export const usePublishing = create<Partial<Record<string, number>>>(() => ({}));

/** Gives the new post's id. Stops if the account changes midway, so that nobody posts another's draft. */
async function sendDraft({ id, key, kind, feed, text, topics, groupId, ask, files: stored }: Draft): Promise<string> {
  if (ask?.body) return (await call('POST /asks', { body: ask.body }, { key })).id;
  const owner = accountId();
  const files = stored.map((file) => ({ ...file }));
  for (const [index, file] of files.entries()) {
    if (file.url) continue;
    const uri = await findKeptFile(owner, file.name);
    if (!uri)
      throw new ApiError(400, { code: 'file_gone', message: 'A file is no longer on this device. Add it again.' });
    file.url = await uploadFile(uri, `${key}-${file.name}`, (fraction) =>
      usePublishing.setState({ [id]: (index + fraction) / files.length }),
    );
    if (accountId() !== owner) throw noAnswer(0, false);
    await changeDraft(id, { files });
  }
  const mediaUrls = files.flatMap(({ url }) => url ?? []);
  const body = { kind: kind === 'clip' ? kind : 'post', feed, text, topics, groupId, mediaUrls } as const;
  return (await call('POST /posts', { body }, { key })).id;
}

/** Notes on a draft what became of an attempt, and gives the error to show. */
async function recordFailure(draft: Draft, error: ApiError): Promise<ApiError> {
  if (error.code === 'idempotency_key_reused') {
    const message = 'An earlier version of this draft was already published. Publish again to post this one as well.';
    await changeDraft(draft.id, { isQueued: false, problem: message, key: randomKey() });
    return new ApiError(error.status, { code: error.code, message });
  }
  const willRetry = draft.isQueued && (!error.isRefusal || error.status === 401);
  if (!willRetry) await changeDraft(draft.id, { isQueued: false, problem: error.message });
  // The server has swept files that waited too long, so the next attempt sends them again.
  if (error.code === 'unknown_upload')
    await changeDraft(draft.id, { files: draft.files.map(({ name }) => ({ name })) });
  return error;
}

async function attempt(id: string): Promise<string | undefined> {
  const draft = await readDraft(id);
  if (!draft) return undefined;
  const postId = await sendDraft(draft).catch(async (error: ApiError) => {
    throw await recordFailure(draft, error);
  });
  await deleteDraft(id);
  return postId;
}

const running = new Map<string, Promise<string | undefined>>();

/**
 * Publishes a stored draft and deletes it. Gives the post's id, or undefined if the draft was already gone.
 * A draft that is refused stays, with the reason. One that is queued and gets no answer stays queued.
 */
export function publishDraft(id: string): Promise<string | undefined> {
  const earlier = running.get(id);
  if (earlier) return earlier;
  usePublishing.setState({ [id]: 0 });
  const started = attempt(id).finally(() => {
    running.delete(id);
    usePublishing.setState({ [id]: undefined });
  });
  running.set(id, started);
  return started;
}
