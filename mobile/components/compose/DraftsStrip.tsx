import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { IconDisc } from '@/components/Badge';
import { Group, Row } from '@/components/Group';
import { rewardOf } from '@/lib/posts/draft-rules';
import { useIsOnline } from '@/stores/connection';
import { type Draft, drafts } from '@/stores/drafts';

function describeDrafts(all: Draft[], isOnline: boolean): string {
  if (all.some(({ problem }) => problem)) return 'One needs a look';
  if (all.some(({ isQueued }) => isQueued)) return isOnline ? 'Publishing' : 'Waiting for a connection';
  return all.some(rewardOf) ? 'An Ask waits for your tap' : 'Saved on this device';
}

/** Leads from Home to the drafts, while there are any. */
export function DraftsStrip(): ReactElement | null {
  const all = drafts.useValue();
  const isOnline = useIsOnline();
  if (all.length === 0) return null;
  return (
    <Group>
      <Row
        left={<IconDisc icon="document-text-outline" tone={all.some(({ problem }) => problem) ? 'danger' : 'info'} />}
        label={countOf(all.length, 'draft')}
        detail={describeDrafts(all, isOnline)}
        onPress={() => openScreen('Drafts')}
      />
    </Group>
  );
}
