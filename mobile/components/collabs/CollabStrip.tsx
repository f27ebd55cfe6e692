import type { CollabSummary } from '@vouch/contract/api/collabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { IconDisc } from '@/components/Badge';
import { Strip } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { Text } from '@/components/Text';
import { describeCap, describeRate, describeTimeLeft } from './collab-words';

/** The offer inside a collaboration's card. `isPlain` is for a card that is one button itself. */
export function CollabStrip({ collab, isPlain }: { collab: CollabSummary; isPlain?: boolean }): ReactElement {
  const isOpen = collab.status === 'open';
  return (
    <Strip onPress={isPlain ? undefined : () => openScreen('Collab', { id: collab.id })}>
      <IconDisc icon="sparkles-outline" tone={isOpen ? 'coin' : 'neutral'} />
      <View className="flex-1">
        <Text weight="bold" color={isOpen ? 'coin' : 'heading'}>
          {describeRate(collab)}
        </Text>
        <Text variant="meta">
          {describeCap(collab)} · {describeTimeLeft(collab)}
        </Text>
      </View>
      <Chevron />
    </Strip>
  );
}
