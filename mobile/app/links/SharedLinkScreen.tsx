import type { Destination } from '@vouch/contract/api/links';
import { type ReactElement, useEffect } from 'react';
import { openTab, replaceScreen, type ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { isGone, NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useRead } from '@/hooks/useRead';

const SCREENS = { post: 'PostDetail', ask: 'AskDetail', collab: 'Collab' } as const;

function openItem(shareLinkId: string, { type, id, couponCode }: Destination): void {
  const attribution = { shareLinkId, ...(couponCode && { couponCode }) };
  if (type === 'listing') replaceScreen('Listing', { id, ...attribution });
  else if (type === 'shop') replaceScreen('Shop', { sellerId: id, ...attribution });
  else replaceScreen(SCREENS[type], { id });
}

/** Finds what a shared link stands for, and gives its place to that. */
export function SharedLinkScreen({ route: { params } }: ScreenProps<'SharedLink'>): ReactElement {
  const link = useRead('GET /share-links/:id/destination', { params: { id: params.id } });
  const opens = link.data;
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (opens && isOnScreen) openItem(params.id, opens);
  }, [params.id, opens, isOnScreen]);

  return (
    <Screen title="Shared link">
      {isGone(link.error) ? (
        <EmptyState icon="link-outline" title="This is no longer available" text="It may have ended or been removed.">
          <Button capsule label="Go to Home" onPress={() => openTab('Home')} />
        </EmptyState>
      ) : (
        <NotLoaded query={link} />
      )}
    </Screen>
  );
}
