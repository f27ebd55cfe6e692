import { notifyManager, useMutation } from '@tanstack/react-query';
import type { ReplyOf, RequestOf } from '@vouch/contract/api';
import { useRef } from 'react';
import { call, type RequestArgs, type WriteName } from '@/lib/api/client';
import type { ApiError } from '@/lib/api/errors';
import { resumeWrite } from '@/lib/api/unresolved-writes';
import { refreshReads } from '@/lib/query/cache';
import { toast } from '@/stores/toast';

interface WriteOptions<Input, Result> {
  /** Runs after a Retry too, so navigate and toast here. */
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: ApiError, input: Input) => void;
  /** The screen shows the error itself, with `<Problem>` or a form. Otherwise a toast does. */
  inline?: boolean;
  /** False for a write that changes nothing shown, or whose caller updates the cache. */
  refresh?: boolean;
}

export interface WriteState {
  isBusy: boolean;
  isDone: boolean;
  error: ApiError | null;
  /** Sends the last request again, under the same key. */
  retry: () => void;
  reset: () => void;
}

export interface Write<Input, Result> extends WriteState {
  /** Never rejects: it gives undefined when the write did not succeed. A second press while busy is ignored. */
  run: (input: Input) => Promise<Result | undefined>;
}

/** `useWrite` for an action of several steps, or for a download. */
export function useAction<Input = void, Result = void>(
  action: (input: Input) => Promise<Result>,
  { onSuccess, onError, inline = false, refresh = true }: WriteOptions<Input, Result> = {},
): Write<Input, Result> {
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess: async (result, input) => {
      // A quick reply can overtake the news that the write began, and going back would then ask about unsaved text.
      await new Promise<void>(notifyManager.schedule);
      await onSuccess?.(result, input);
      // Staying busy until the screen is fresh keeps a button that no longer applies from being pressed again.
      if (refresh) await refreshReads();
    },
    onError: (error, input) => {
      onError?.(error, input);
      if (!inline)
        toast(error.message, error.isRefusal ? undefined : { label: 'Retry', onPress: () => retry(input, error) });
      // The screen may be out of date: the write may have happened, or someone else got there first.
      if (refresh && (!error.isRefusal || [403, 409].includes(error.status))) void refreshReads();
    },
  });

  async function run(input: Input): Promise<Result | undefined> {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    const result = await mutation.mutateAsync(input).catch(() => undefined);
    isRunning.current = false;
    return result;
  }

  function retry(input: Input, error: ApiError | null): void {
    if (error?.unresolved) resumeWrite(error.unresolved);
    void run(input);
  }

  return {
    run,
    retry: () => retry(mutation.variables as Input, mutation.error),
    reset: mutation.reset,
    isBusy: mutation.isPending,
    isDone: mutation.isSuccess,
    error: mutation.error,
  };
}

/** One write of the API, with its busy state, its error and Retry. After it, what is on screen is refreshed. */
export function useWrite<Name extends WriteName>(
  name: Name,
  options?: WriteOptions<RequestOf<Name>, ReplyOf<Name>>,
): Write<RequestOf<Name>, ReplyOf<Name>> {
  return useAction((request: RequestOf<Name>) => call<Name>(name, ...([request] as RequestArgs<Name, never>)), options);
}
