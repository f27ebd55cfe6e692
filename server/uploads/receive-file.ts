import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { describeSizeLimit, MAX_UPLOAD_BYTES, type UploadKind } from '@vouch/contract/rules/uploads';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../platform/refusal';
import { recognise, SIGNATURE_BYTES, unrecognisedFile } from './recognise';

/** Room for the multipart boundaries and headers around a file. */
const ENVELOPE_BYTES = 16 * 1024;

export const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 1024, fileSize: MAX_UPLOAD_BYTES.clip + 1 };

interface ReceivedFile {
  kind: UploadKind;
  sizeBytes: number;
  digest: string;
}

function tooLarge(kind: UploadKind): Refusal {
  return new Refusal(413, { code: 'file_too_large', message: describeSizeLimit(kind), field: 'file' });
}

/** Browsers read no answer until they have sent everything, so the rest of a refused file is let through, up to a point. */
function skipRest({ raw }: FastifyRequest): void {
  let skippedBytes = 0;
  raw.unpipe();
  raw.on('data', (chunk: Buffer) => {
    skippedBytes += chunk.length;
    if (skippedBytes > 2 * MAX_UPLOAD_BYTES.clip) raw.destroy();
  });
  raw.resume();
}

async function saveFile(request: FastifyRequest, path: string): Promise<ReceivedFile> {
  const part = request.isMultipart() ? await request.file() : undefined;
  if (part?.fieldname !== 'file') {
    throw invalid('no_file', 'Send the file as multipart/form-data, in a field named “file”.', 'file');
  }
  const leastBytes = Number(request.headers['content-length'] ?? 0) - ENVELOPE_BYTES;
  const hash = createHash('sha256');
  let start = Buffer.alloc(0);
  let sizeBytes = 0;
  await pipeline(async function* () {
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if (start.length < SIGNATURE_BYTES) start = Buffer.concat([start, chunk.subarray(0, SIGNATURE_BYTES)]);
      sizeBytes += chunk.length;
      const kind = recognise(start) ?? 'image';
      const isOver = Math.max(sizeBytes, leastBytes) > MAX_UPLOAD_BYTES[kind];
      if (isOver && start.length >= SIGNATURE_BYTES) throw tooLarge(kind);
      hash.update(chunk);
      yield chunk;
    }
  }, createWriteStream(path));
  const kind = recognise(start);
  if (!kind) throw unrecognisedFile(start);
  return { kind, sizeBytes, digest: hash.digest('hex') };
}

/** Streams the request's file to `path`, and stops as soon as it is plainly over its limit. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<ReceivedFile> {
  try {
    return await saveFile(request, path);
  } catch (error) {
    // Only the disk's errors name the path. The others come from a broken form or a dropped connection.
    if (error instanceof Refusal || (error as NodeJS.ErrnoException).path === path) throw error;
    throw invalid('incomplete_upload', 'The file did not arrive whole. Send it again.', 'file');
  } finally {
    skipRest(request);
  }
}
