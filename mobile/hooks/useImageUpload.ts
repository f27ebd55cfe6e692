import { useState } from 'react';
import { pickMedia } from '@/lib/media/pick-media';
import { uploadFile } from '@/lib/media/upload';
import { randomKey } from '@/lib/random-key';
import { toast } from '@/stores/toast';

interface ImageUpload {
  /** Gives the uploaded image's address, or undefined if none was picked or a toast said why not. */
  pick: () => Promise<string | undefined>;
  isBusy: boolean;
  /** From 0 to 1. */
  progress: number;
}

export function useImageUpload(): ImageUpload {
  const [progress, setProgress] = useState<number>();
  async function pick(): Promise<string | undefined> {
    const [uri] = await pickMedia('image');
    if (!uri) return undefined;
    setProgress(0);
    const url = await uploadFile(uri, randomKey(), setProgress).catch((error: Error) => void toast(error.message));
    setProgress(undefined);
    return url;
  }
  return { pick, isBusy: progress !== undefined, progress: progress ?? 0 };
}
