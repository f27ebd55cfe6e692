import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { AskListCard } from '@/components/asks/AskListCard';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { FEED_OPTIONS } from '@/components/posts/looks';
import { usePaged } from '@/hooks/usePaged';
import { useFeedChoice } from '@/stores/feed';

export function OpenAsksScreen(): ReactElement {
  const { feed, setFeed } = useFeedChoice();
  const list = usePaged('GET /asks', { query: { feed } });
  return (
    <Screen title="Open Asks" scroll={false}>
      <PagedList
        list={list}
        header={<Capsules label="Feed" options={FEED_OPTIONS} value={feed} onChange={setFeed} />}
        renderItem={(ask) => <AskListCard ask={ask} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="No open Asks here"
            text="When someone needs a person you know, refer them and earn the reward."
          >
            <Button capsule label="Post an Ask" onPress={() => openScreen('Compose', { kind: 'ask' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
