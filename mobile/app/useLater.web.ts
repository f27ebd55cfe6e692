import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '@/stores/connection';
import type { Later } from './useLater';

const useFetched = create<Later>(() => ({}));

function fetchLater(): void {
  if (useFetched.getState().parts) return;
  import('./later').then(
    (parts) => useFetched.setState({ parts, hasFailed: false }),
    () => useFetched.setState({ hasFailed: true }),
  );
}

/** Fetches the second bundle once the first screen is up, and again on reconnecting if that failed. */
export function useLater(): Later {
  const isOnline = useIsOnline();
  useEffect(fetchLater, [isOnline]);
  return useFetched();
}
