import { prefetchPaged } from '@/hooks/usePaged';
import { useFeedChoice } from '@/stores/feed';
import { useSession } from '@/stores/session';

/** Asks for Home's feed as the app starts, so that it travels while the screens are being built. */
export function prefetchFeed(): void {
  const { me } = useSession.getState();
  if (me?.onboarded && me.status !== 'deleted')
    prefetchPaged('GET /feed', { query: { feed: useFeedChoice.getState().feed } });
}
