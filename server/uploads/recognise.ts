import type { UploadKind } from '@vouch/contract/rules/uploads';
import { Refusal } from '../platform/refusal';

export const SIGNATURE_BYTES = 12;

const IMAGE = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF....WEBP|....ftypavi[fs])/s;
const HEIF = /^....ftyp(hei[cmsx]|hev[cx]|m[is]f1)/s;
const CLIP = /^....(ftyp|moov|mdat|wide)/s;
const WEBM = '\x1AE\xDF\xA3';

/** Goes by a file's first bytes, never by its name or stated type, so no other format reaches a decoder. */
export function recognise(start: Buffer): UploadKind | undefined {
  const signature = start.toString('latin1');
  if (IMAGE.test(signature)) return 'image';
  if (HEIF.test(signature)) return undefined;
  return CLIP.test(signature) || signature.startsWith(WEBM) ? 'clip' : undefined;
}

export function unsupportedFile(
  message = 'That is not a JPEG, PNG, WebP, GIF or AVIF image, nor an MP4, MOV or WebM clip.',
): Refusal {
  return new Refusal(415, { code: 'unsupported_file', message, field: 'file' });
}

/** For a file that `recognise` does not know. An iPhone's own format is the usual one, so it gets its own advice. */
export function unrecognisedFile(start: Buffer): Refusal {
  const isHeif = HEIF.test(start.toString('latin1'));
  return unsupportedFile(isHeif ? 'HEIC photos cannot be read here. Save it as a JPEG.' : undefined);
}

/** A file that is fit to be served. */
export interface CleanFile {
  extension: string;
  mediaType: string;
  width: number;
  height: number;
}
