import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { openObjectStore } from './object-store';
import type { StorageSettings } from './settings';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds uploaded files under names that the server makes. Their sizes and types are in the database. */
export interface MediaStore {
  put(name: string, content: Readable, sizeBytes: number): Promise<void>;
  /** Rejects with the code ENOENT when there is no such file. */
  read(name: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when the file is already gone. */
  remove(name: string): Promise<void>;
}

async function openFolderStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    put: (name, content) => pipeline(content, createWriteStream(join(folder, name), { flush: true })),
    read: async (name, range) => (await open(join(folder, name))).createReadStream(range),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}

export async function openMediaStore(settings: StorageSettings, dataFolder: string): Promise<MediaStore> {
  return settings.S3_URL ? openObjectStore(settings.S3_URL, settings) : openFolderStore(join(dataFolder, 'media'));
}
