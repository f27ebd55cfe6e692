import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from '@/lib/storage/account';
import { queryClient } from './cache';

/** The reads that can be shown offline after a restart. Of a list, the first page is kept. */
const SAVED_READS = ['GET /config', 'GET /feed', 'GET /wallet'];

/** Change this when a saved reply changes shape, and older copies are dropped. */
const FORMAT = '1';

export function firstPageOf<Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => {
    const { data } = query.state;
    const kept = query.queryKey[2] === 'pages' ? firstPageOf(data as InfiniteData<unknown>) : data;
    const state = { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null };
    return { ...query, state: { ...state, fetchMeta: null, isInvalidated: true } };
  });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Loads the open account's saved reads, and keeps saving them until the returned function is called. */
export async function restoreSavedReads(): Promise<() => void> {
  for (const name of SAVED_READS) queryClient.setQueryDefaults([name], { gcTime: Infinity });
  const persister = createAsyncStoragePersister({ storage: accountStorage(), key: 'reads', serialize });
  const options = { queryClient, persister, buster: FORMAT };
  // A copy that cannot be read is discarded by the library, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && SAVED_READS.includes(queryKey[0] as string),
    },
  });
}
