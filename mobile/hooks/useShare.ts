import type { ShareItemType } from '@vouch/contract/rules/links';
import { call } from '@/lib/api/client';
import { shareLink } from '@/lib/share-link';
import { useAction } from './useWrite';

/** Gives the way to share an item: it makes the tracked link, then opens the system's share. */
export function useShare(): (itemType: ShareItemType, itemId: string) => void {
  const { run } = useAction(
    // The same item always gives the same link, so a repeat is harmless and needs no key.
    (body: { itemType: ShareItemType; itemId: string }) => call('POST /share-links', { body }, { key: null }),
    { refresh: false, onSuccess: ({ title, url }) => shareLink(title, url) },
  );
  return (itemType, itemId) => void run({ itemType, itemId });
}
