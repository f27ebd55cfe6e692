import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read offers Retry at once, and is fetched again by itself on reconnecting.
    queries: { retry: false, staleTime: 2000, gcTime: 30 * 60_000 },
    // The default would hold a write made offline and send it later, unasked. A finished one is dropped with its PIN.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const aboutTheAccount = {
  predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey[0] !== 'GET /config',
};

/** Fetches again what is on screen. Everything else goes stale, and is fetched when it is next shown. */
export async function refreshReads(): Promise<void> {
  // A first fetch that is under way would be left alone, and may have been answered before the write.
  await queryClient.cancelQueries({ ...aboutTheAccount, type: 'active' });
  await queryClient.invalidateQueries(aboutTheAccount);
}

export function dropReads(): void {
  queryClient.removeQueries(aboutTheAccount);
}
