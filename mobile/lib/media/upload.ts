import type { ReplyOf } from '@vouch/contract/api';
import { apiUrl } from '@/lib/api/address';
import { noAnswer } from '@/lib/api/errors';
import { authHeaders, errorFromReply } from '@/lib/api/transport';
import { reportReachability } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { sendFile } from './send-file';

/** An upload may take any time, as long as it moves. */
const STALL_MS = 60_000;

/** Uploads a local file, and gives its address on the server. Rejects with an `ApiError`. */
export async function uploadFile(uri: string, key: string, onProgress: (fraction: number) => void): Promise<string> {
  const { token } = useSession.getState();
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALL_MS);
  const reply = await sendFile(uri, {
    url: apiUrl('/uploads'),
    headers: { ...authHeaders(token), 'Idempotency-Key': key },
    signal: stall.signal,
    onProgress(fraction) {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), STALL_MS);
      onProgress(fraction);
    },
  }).catch(() => undefined);
  clearTimeout(timer);

  reportReachability(reply !== undefined);
  if (!reply) throw noAnswer(0, stall.signal.aborted);
  if (reply.status !== 200) throw errorFromReply(reply.status, reply.body, token);
  return (JSON.parse(reply.body) as ReplyOf<'POST /uploads'>).url;
}
