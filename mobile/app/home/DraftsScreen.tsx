import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { DraftCard } from '@/components/compose/DraftCard';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { drafts } from '@/stores/drafts';

export function DraftsScreen(): ReactElement {
  const newestFirst = [...drafts.useValue()].reverse();
  const isLoaded = drafts.useIsLoaded();
  return (
    <Screen title="Drafts">
      {newestFirst.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {isLoaded && newestFirst.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title="No drafts"
          text="What you save, or write while offline, waits here."
        >
          <Button capsule label="Write a post" onPress={() => openScreen('Compose')} />
        </EmptyState>
      )}
    </Screen>
  );
}
