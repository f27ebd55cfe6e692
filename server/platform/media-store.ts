import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds uploaded files under names that the server makes. Their sizes and types are in the database. */
export interface MediaStore {
  put(name: string, content: Readable, sizeBytes: number): Promise<void>;
  read(name: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when the file is already gone. */
  remove(name: string): Promise<void>;
}

export async function openFolderStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    put: (name, content) => pipeline(content, createWriteStream(join(folder, name), { flush: true })),
    read: async (name, range) => createReadStream(join(folder, name), range),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
