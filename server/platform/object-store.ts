import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { MediaStore } from './media-store';
import { OperatorError } from './operator-error';
import type { StorageSettings } from './settings';

/** A bucket of any S3-compatible store, which several server processes can share. */
export async function openObjectStore(bucketUrl: string, settings: StorageSettings): Promise<MediaStore> {
  const signer = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY,
    secretAccessKey: settings.S3_SECRET_KEY,
    region: settings.S3_REGION,
    service: 's3',
  });

  async function send(
    method: string,
    name: string,
    headers: Record<string, string> = {},
    body?: Readable,
  ): Promise<Response> {
    const signed = await signer.sign(`${bucketUrl.replace(/\/+$/, '')}/${encodeURIComponent(name)}`, {
      method,
      headers,
    });
    // Unless redirects are refused, fetch keeps a copy of the whole body in case it must send it again.
    const options = { method, headers: signed.headers, body, duplex: 'half', redirect: 'error', window: null };
    const response = await fetch(signed.url, options as RequestInit);
    if (response.ok) return response;
    await response.body?.cancel();
    throw Object.assign(new Error(`The object store answered ${response.status}`), {
      code: response.status === 404 ? 'ENOENT' : undefined,
    });
  }

  await send('HEAD', '').catch((error: Error) => {
    throw new OperatorError(`Could not open the bucket of S3_URL: ${error.message}`);
  });
  return {
    async put(name, content, sizeBytes) {
      await (await send('PUT', name, { 'content-length': String(sizeBytes) }, content)).arrayBuffer();
    },
    async read(name, range) {
      const { body } = await send('GET', name, range && { range: `bytes=${range.start}-${range.end}` });
      return Readable.fromWeb(body as ReadableStream);
    },
    async remove(name) {
      await send('DELETE', name);
    },
  };
}
