import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** expo-camera cannot record in a browser, so it stays out of the web build. */
export function RecordClipScreen(): ReactElement {
  return (
    <Screen closes title="Record a clip">
      <EmptyState
        icon="videocam-outline"
        title="Record in the phone app"
        text="In a browser, choose a video in Compose."
      />
    </Screen>
  );
}
