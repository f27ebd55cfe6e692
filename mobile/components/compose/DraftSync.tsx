import { useEffect } from 'react';
import { create } from 'zustand';
import { openScreen } from '@/app/navigation/navigate';
import type { ApiError } from '@/lib/api/errors';
import { publishDraft } from '@/lib/posts/publish-draft';
import { refreshReads } from '@/lib/query/cache';
import { useIsOnline } from '@/stores/connection';
import { drafts } from '@/stores/drafts';
import { toast } from '@/stores/toast';

const RETRY_MS = 10_000;

/** Drafts that are open in Compose, and so are left alone. */
const useOpenDrafts = create<Partial<Record<string, boolean>>>(() => ({}));

export function useHoldFromSync(draftId: string): void {
  useEffect(() => {
    useOpenDrafts.setState({ [draftId]: true });
    return () => useOpenDrafts.setState({ [draftId]: false });
  }, [draftId]);
}

/** Publishes queued drafts, the oldest first, whenever the server can be reached. */
export function DraftSync(): null {
  const isOnline = useIsOnline();
  const open = useOpenDrafts();
  const nextId = drafts.useValue().find(({ id, isQueued }) => isQueued && !open[id])?.id;

  useEffect(() => {
    if (!isOnline || !nextId) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    let isCurrent = true;
    async function publish(id: string): Promise<void> {
      try {
        if (await publishDraft(id)) toast('Your draft was published');
        await refreshReads();
      } catch (error) {
        const { isRefusal, status } = error as ApiError;
        if (!isRefusal && isCurrent) timer = setTimeout(() => void publish(id), RETRY_MS);
        if (isRefusal && status !== 401)
          toast('A draft could not be published', { label: 'See why', onPress: () => openScreen('Drafts') });
      }
    }
    void publish(nextId);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isOnline, nextId]);
  return null;
}
