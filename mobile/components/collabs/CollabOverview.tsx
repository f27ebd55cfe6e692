import type { Collaboration } from '@vouch/contract/api/collabs';
import { PAYOUT_RULES, RATE_UNITS } from '@vouch/contract/rules/collabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';
import { describeCollabState } from './collab-words';

export function CollabOffer({ collab }: { collab: Collaboration }): ReactElement {
  const money = useMoney();
  const { business, model, rate } = collab;
  return (
    <Card>
      <PersonRow
        person={business}
        detail={collab.topics.join(' · ') || undefined}
        onPress={() => openScreen('UserProfile', { id: business.id })}
      />
      <Text selectable color={collab.brief ? 'heading' : 'muted'}>
        {collab.brief || 'This collaboration was removed.'}
      </Text>
      <View className="gap-1 rounded-strip border border-line p-3">
        <Badge label={describeCollabState(collab)} tone={collab.status === 'open' ? 'coin' : 'neutral'} />
        <Text variant="title" weight="display" color="coin">
          {money.withWorth(rate)}
        </Text>
        <Text variant="small">
          <Text variant="small" weight="semibold" color="heading">
            {RATE_UNITS[model]}
          </Text>
          {' · '}
          {PAYOUT_RULES[model]}
        </Text>
      </View>
    </Card>
  );
}

export function CollabBudget({ collab, isOwn }: { collab: Collaboration; isOwn: boolean }): ReactElement {
  const money = useMoney();
  return (
    <Card>
      <Fact isTotal label="Budget" value={money.withWorth(collab.budgetCoins)} />
      {collab.status === 'open' && <Fact label="Free, in escrow" value={money.coins(collab.freeCoins)} />}
      {isOwn && <Fact label="Reserved" value={money.coins(collab.reservedCoins)} />}
      {isOwn && <Fact label="Paid to creators" value={money.coins(collab.paidCoins)} />}
      {isOwn && collab.returnedCoins > 0 && <Fact label="Returned to you" value={money.coins(collab.returnedCoins)} />}
      {collab.model !== 'fixed' && <Fact label="Most for a creator" value={money.coins(collab.capCoins)} />}
      {!!collab.listingTitle && <Fact label="Listing" value={collab.listingTitle} />}
      <Fact label="End date" value={formatDate(collab.endsAt)} />
    </Card>
  );
}
