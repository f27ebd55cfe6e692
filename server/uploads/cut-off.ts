import { open } from 'node:fs/promises';

const HEADER_BYTES = 16;
const MAX_BOXES = 5000;

/** Whether an MP4 or QuickTime file ends inside its media or its index. Each top-level box states its length. */
export async function isCutOff(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    let start = 0;
    for (let count = 0; start < size && count < MAX_BOXES; count += 1) {
      const { buffer: header } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, start);
      const stated = header.readUInt32BE(0);
      const length = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated;
      // 0 means "to the end of the file".
      if (length === 0) return false;
      start += length;
      // Some phones add a trailer that is no box, and is harmless.
      if (start > size) return ['mdat', 'moov', 'moof'].includes(header.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}
