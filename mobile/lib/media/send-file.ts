import { File, UploadType } from 'expo-file-system';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Posts a local file as a form's `file`, straight from disk. Rejects when no reply comes. */
export async function sendFile(
  uri: string,
  { url, onProgress, ...rest }: Transfer,
): Promise<{ status: number; body: string }> {
  return new File(uri).upload(url, {
    ...rest,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // A background session would wait for the network without end, and hide that the phone is offline.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(1, totalBytes)),
  });
}
