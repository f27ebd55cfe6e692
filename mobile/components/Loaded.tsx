import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ApiError } from '@/lib/api/errors';
import { checkConnection, useIsOnline } from '@/stores/connection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Problem } from './Notice';
import { DetailSkeleton } from './Skeleton';

/** What `useRead` and `usePaged` both give. */
interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch: () => unknown;
}

function ErrorState({ error, onRetry }: { error: ApiError; onRetry: () => unknown }): ReactElement {
  if (isGone(error)) return <EmptyState icon="eye-off-outline" title="Not available" text={error.message} />;
  return (
    <EmptyState icon="alert-circle-outline" title="This did not load" text={error.message}>
      <Button capsule icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

/** The thing was removed or hidden, so an older copy of it must not be shown either. */
export function isGone(error: ApiError | null): boolean {
  return !!error && [403, 404, 410].includes(error.status);
}

/** Stands in for data that is not there: offline, an error with Retry, or the skeleton. */
export function NotLoaded({ query, skeleton }: { query: Loadable<unknown>; skeleton?: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        text="This will load as soon as the server can be reached."
      >
        <Button capsule variant="grey" icon="refresh" label="Retry" onPress={checkConnection} />
      </EmptyState>
    );
  }
  if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <DetailSkeleton />;
}

/** Says that what is shown could not be refreshed. Offline, the banner says so already. */
export function RefreshProblem({ query }: { query: Loadable<unknown> }): ReactElement | null {
  return useIsOnline() && !query.isFetching ? <Problem error={query.error} onRetry={query.refetch} /> : null;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  /** Around a PagedList the screen has no gutter, so the other states bring their own. */
  aroundList?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a read's data, or else its loading, error or offline state. */
export function Loaded<Data>({ query, skeleton, aroundList, children }: LoadedProps<Data>): ReactElement {
  if (query.data === undefined || isGone(query.error)) {
    const standIn = <NotLoaded query={query} skeleton={skeleton} />;
    return aroundList ? <View className="p-3">{standIn}</View> : standIn;
  }
  return (
    <>
      <RefreshProblem query={query} />
      {children(query.data)}
    </>
  );
}
