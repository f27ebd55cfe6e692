import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReplyOf } from '@vouch/contract/api';
import { call, type ReadName, type RequestArgs } from '@/lib/api/client';
import { useIsOnScreen } from './useIsOnScreen';

export interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Polls while on screen, every so many milliseconds. */
  refetchInterval?: number | false;
  /** Shows the last request's reply until the next arrives, as search-as-you-type wants. */
  keepPrevious?: boolean;
}

/** Reads through the cache, under the key `[name, request]`. A covered screen fetches nothing until it shows again. */
export function useRead<Name extends ReadName>(
  name: Name,
  ...args: RequestArgs<Name, ReadOptions>
): UseQueryResult<ReplyOf<Name>> {
  const [request = {}, { keepPrevious, ...options } = {}] = args;
  return useQuery({
    queryKey: [name, request],
    queryFn: () => call<Name>(name, ...([request] as RequestArgs<Name, never>)),
    subscribed: useIsOnScreen(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}
