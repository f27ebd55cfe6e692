import type { ActivityItem } from '@vouch/contract/api/activity';
import { useEffect, useState } from 'react';
import { call } from '@/lib/api/client';
import { queryClient } from '@/lib/query/cache';
import type { Paged } from '@/hooks/usePaged';

/** Marks as read what the inbox has shown. Gives whether an item is new, which it stays until the inbox is closed. */
export function useMarkRead({ items, isFetching }: Paged<ActivityItem>): (item: ActivityItem) => boolean {
  const [shownAsNew, setShownAsNew] = useState<ReadonlySet<string>>(new Set());
  // A copy from the last visit still calls its items unread, so only a fresh one counts.
  const unread = isFetching ? [] : items.filter(({ id, isRead }) => !isRead && !shownAsNew.has(id));
  if (unread.length > 0) setShownAsNew(new Set([...shownAsNew, ...unread.map(({ id }) => id)]));

  const upToId = items.find(({ id }) => shownAsNew.has(id))?.id;
  useEffect(() => {
    if (!upToId) return;
    // If this fails the items stay unread, and the next visit marks them.
    call('POST /me/activity/read', { body: { upToId } }, { key: null })
      .then((count) => queryClient.setQueryData(['GET /me/activity/unread', {}], count))
      .catch(() => undefined);
  }, [upToId]);

  return ({ id }) => shownAsNew.has(id);
}
