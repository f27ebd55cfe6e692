import { useFonts } from 'expo-font';
import { fontFiles } from '@/constants/font-files';

/** A phone waits for them, because it would keep the fallback in text that it has already drawn. */
export function useHasFonts(): boolean {
  const [areLoaded, error] = useFonts(fontFiles);
  return areLoaded || !!error;
}
