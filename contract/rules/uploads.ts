export const MEBIBYTE = 1024 * 1024;

export type UploadKind = 'image' | 'clip';

export const MAX_UPLOAD_BYTES: Record<UploadKind, number> = { image: 10 * MEBIBYTE, clip: 100 * MEBIBYTE };
export const MAX_CLIP_SECONDS = 60;

/** A camera that is told to stop at 60 seconds writes a few frames more. */
const CLIP_OVERRUN_SECONDS = 0.5;

export const DAILY_UPLOADS = { files: 200, bytes: 1024 * MEBIBYTE } as const;

export function describeSizeLimit(kind: UploadKind): string {
  return `${kind === 'image' ? 'An image' : 'A clip'} can be at most ${MAX_UPLOAD_BYTES[kind] / MEBIBYTE} MB.`;
}

export function findClipLengthProblem(seconds: number): string | undefined {
  if (seconds <= MAX_CLIP_SECONDS + CLIP_OVERRUN_SECONDS) return undefined;
  return `A clip can last at most ${MAX_CLIP_SECONDS} seconds. This one lasts ${Math.ceil(seconds)}.`;
}
