import type { AskCard } from '@vouch/contract/api/ask-summary';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAge } from '@/lib/dates';
import { AskStrip } from './AskStrip';

export function AskListCard({ ask, offersRefer }: { ask: AskCard; offersRefer?: boolean }): ReactElement {
  const { id, author } = ask;
  if (!ask.isAvailable) {
    return (
      <Card>
        <Text color="muted">This Ask is no longer available.</Text>
      </Card>
    );
  }
  const detail = [ask.category, ask.area, formatAge(ask.createdAt)].filter(Boolean).join(' · ');
  return (
    <Card>
      <Touchable role="link" className="gap-2" onPress={() => openScreen('AskDetail', { id })}>
        <PersonRow person={author} detail={detail} />
        <Text weight="semibold" numberOfLines={4}>
          {ask.text}
        </Text>
      </Touchable>
      <AskStrip ask={ask} offersRefer={offersRefer} />
    </Card>
  );
}
