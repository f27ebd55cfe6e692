import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '@/lib/api/client';
import type { PushMessage } from '@/lib/push/gateway';
import { LocalPushGateway } from '@/lib/push/local-gateway';
import { queryClient } from '@/lib/query/cache';
import { useIsOnline } from '@/stores/connection';
import { toast, useToast } from '@/stores/toast';
import { SUBJECTS } from './subjects';

const POLL_MS = 20_000;

const PUSH_KEY = 'push';

/** A feed stays still under its reader. */
const LEFT_ALONE = [PUSH_KEY, 'GET /config', 'GET /feed'];

function show({ text, subjectType, subjectId }: PushMessage): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !LEFT_ALONE.includes(queryKey[0] as string) });
  // A toast that is showing may hold a Retry. The bell still tells of this one.
  if (!useToast.getState().current)
    toast(text, { label: 'Open', onPress: () => SUBJECTS[subjectType].open(subjectId) });
}

/** Registers this device, and shows what is pushed while the app is open. */
export function PushListener(): null {
  const [gateway] = useState(() => new LocalPushGateway());
  const isOnline = useIsOnline();
  useEffect(() => gateway.onMessage(show), [gateway]);
  useEffect(() => {
    if (!isOnline) return;
    // A failure costs nothing but pushes, and the next connection tries again.
    gateway
      .register()
      .then((token) => call('PUT /me/push-token', { body: { token } }, { key: null }))
      .catch(() => undefined);
  }, [gateway, isOnline]);
  // As a query it rests offline and in the background. It is static so that a write does not wait for it.
  useQuery({
    queryKey: [PUSH_KEY],
    queryFn: () => gateway.fetchMessages(),
    refetchInterval: POLL_MS,
    staleTime: 'static',
    gcTime: 0,
  });
  return null;
}
