import type { RequestOf } from '@vouch/contract/api';
import { saveFile } from '@/lib/save-file';
import type { ReadName } from './client';
import { type AnyRequest, send } from './transport';
import { noAnswer } from './errors';

/** Fetches a file and hands it over: to the share sheet on phones, as a download on the web. Rejects with an `ApiError`. */
export async function downloadFile<Name extends ReadName>(
  name: Name,
  request: RequestOf<Name>,
  fileName: string,
): Promise<void> {
  // Only the start of the reply is held to the timeout: an export with clips in it takes longer.
  const response = await send(name, request as AnyRequest, async (started) => started);
  await saveFile(response, fileName).catch(() => {
    throw noAnswer(0, false);
  });
}
