import { type InfiniteData, keepPreviousData, type QueryState, useInfiniteQuery } from '@tanstack/react-query';
import type { ReplyOf, RequestOf } from '@vouch/contract/api';
import { useMemo } from 'react';
import { call, type ReadName, type RequestArgs } from '@/lib/api/client';
import type { ApiError } from '@/lib/api/errors';
import type { AnyRequest } from '@/lib/api/transport';
import { queryClient, refreshReads } from '@/lib/query/cache';
import { firstPageOf } from '@/lib/query/saved-reads';
import { useIsOnScreen } from './useIsOnScreen';
import type { ReadOptions } from './useRead';

type PageOf<Item> = { nextCursor: string | null } & ({ items: Item[] } | { transactions: Item[] });
type ItemOf<Name extends ReadName> =
  ReplyOf<Name> extends { items: (infer Item)[] }
    ? Item
    : ReplyOf<Name> extends { transactions: (infer Item)[] }
      ? Item
      : never;

export interface Paged<Item, Page = unknown> {
  items: Item[];
  /** The first page, whole, for what a reply carries beside its list. Undefined until it has loaded. */
  data: Page | undefined;
  dataUpdatedAt: number;
  error: ApiError | null;
  /** The error came from loading a further page, and not from refreshing. */
  isErrorAtEnd: boolean;
  isFetching: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** Tries again whatever failed. */
  refetch: () => Promise<unknown>;
  /** Goes back to a fresh first page, and refreshes the rest of the screen. */
  refresh: () => Promise<void>;
}

const MAX_PAGES_REFETCHED_FOR_AGE = 3;

/** Fetching a list again costs a call for each page, so a long one waits for a write or a pull. */
function isWorthRefetching({ state }: { state: QueryState<InfiniteData<unknown>> }): boolean {
  return state.isInvalidated || (state.data?.pages.length ?? 0) <= MAX_PAGES_REFETCHED_FOR_AGE;
}

interface PagedQuery<Page> {
  queryKey: unknown[];
  queryFn: (context: { pageParam: string | null }) => Promise<Page>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page) => string | null;
}

function pagedQuery<Name extends ReadName>(name: Name, request: AnyRequest): PagedQuery<PageOf<ItemOf<Name>>> {
  return {
    queryKey: [name, request, 'pages'],
    queryFn: async ({ pageParam: cursor }) => {
      const paged: unknown = [{ ...request, query: { ...request.query, cursor: cursor ?? undefined } }];
      return (await call<Name>(name, ...(paged as RequestArgs<Name, never>))) as unknown as PageOf<ItemOf<Name>>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Starts a list's first page before its screen is drawn. */
export function prefetchPaged<Name extends ReadName>(name: Name, request: RequestOf<Name>): void {
  void queryClient.prefetchInfiniteQuery(pagedQuery(name, request as AnyRequest));
}

/** Reads a list page by page, under the key `[name, request, 'pages']`. */
export function usePaged<Name extends ReadName>(
  name: Name,
  ...args: RequestArgs<Name, ReadOptions>
): Paged<ItemOf<Name>, ReplyOf<Name>> {
  type Page = PageOf<ItemOf<Name>>;
  const [given = {}, { keepPrevious, ...options } = {}] = args;
  const paging = pagedQuery(name, given as AnyRequest);
  const query = useInfiniteQuery({
    ...paging,
    subscribed: useIsOnScreen(),
    refetchOnMount: isWorthRefetching,
    refetchOnWindowFocus: isWorthRefetching,
    refetchOnReconnect: isWorthRefetching,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap((page) => ('items' in page ? page.items : page.transactions)) ?? [],
    [pages],
  );

  return {
    items,
    data: pages?.[0] as ReplyOf<Name> | undefined,
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error,
    isErrorAtEnd: query.isFetchNextPageError,
    isFetching: query.isFetching,
    hasMore: query.hasNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    refetch: query.isFetchNextPageError ? () => query.fetchNextPage() : () => query.refetch(),
    refresh: () => {
      queryClient.setQueryData<InfiniteData<Page>>(paging.queryKey, (data) => data && firstPageOf(data), {
        updatedAt: query.dataUpdatedAt,
      });
      return refreshReads();
    },
  };
}
