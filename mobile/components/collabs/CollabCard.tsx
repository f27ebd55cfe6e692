import type { Collaboration } from '@vouch/contract/api/collabs';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { CollabStrip } from './CollabStrip';
import { Progress } from './Progress';

export function CollabCard({ collab }: { collab: Collaboration }): ReactElement {
  return (
    <Card onPress={() => openScreen('Collab', { id: collab.id })}>
      <PersonRow
        person={collab.business}
        detail={collab.topics.join(' · ') || undefined}
        right={collab.waitingCount > 0 && <Badge tone="black" label={`${collab.waitingCount} to answer`} />}
      />
      {collab.brief !== '' && <Text numberOfLines={3}>{collab.brief}</Text>}
      <CollabStrip isPlain collab={collab} />
      {collab.application && <Progress status={collab.application.status} />}
    </Card>
  );
}
