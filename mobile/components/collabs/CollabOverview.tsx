import type { Collaboration } from '@vouch/contract/api/collabs';
import { PAYOUT_MODEL_NAMES, PAYOUT_RULES, RATE_UNITS } from '@vouch/contract/rules/collabs';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card, Strip } from '@/components/Card';
import { Fact } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';
import { describeTimeLeft } from './collab-words';

export function CollabOffer({ collab }: { collab: Collaboration }): ReactElement {
  const money = useMoney();
  const { business, model, rate, listingId, listingTitle } = collab;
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
        <Badge
          label={`${PAYOUT_MODEL_NAMES[model]} · ${describeTimeLeft(collab)}`}
          tone={collab.status === 'open' ? 'coin' : 'neutral'}
        />
        <Text variant="title" weight="display" color="coin">
          {money.withWorth(rate)}
        </Text>
        <Text weight="semibold">
          {RATE_UNITS[model]}
          {model !== 'fixed' && `, up to ${money.coins(collab.capCoins)}`}
        </Text>
        <Text variant="small">{PAYOUT_RULES[model]}</Text>
      </View>
      {!!listingId && !!listingTitle && (
        <Strip onPress={() => openScreen('Listing', { id: listingId })}>
          <Icon name="storefront-outline" color="muted" />
          <View className="flex-1">
            <Text variant="meta">The listing to promote</Text>
            <Text weight="semibold" numberOfLines={2}>
              {listingTitle}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="faint" />
        </Strip>
      )}
    </Card>
  );
}

export function CollabBudget({ collab, isOwn }: { collab: Collaboration; isOwn: boolean }): ReactElement {
  const money = useMoney();
  const isOpen = collab.status === 'open';
  const places = Math.floor(collab.freeCoins / collab.capCoins);
  return (
    <Card>
      <Fact isTotal label="Budget" value={money.withWorth(collab.budgetCoins)} />
      {isOwn && isOpen && <Fact label="Free" value={money.coins(collab.freeCoins)} />}
      {isOwn && <Fact label="Reserved" value={money.coins(collab.reservedCoins)} />}
      {isOwn && <Fact label="Paid to creators" value={money.coins(collab.paidCoins)} />}
      {isOwn && collab.returnedCoins > 0 && <Fact label="Returned to you" value={money.coins(collab.returnedCoins)} />}
      {isOpen && <Fact label="Room for" value={places > 0 ? countOf(places, 'more creator') : 'No more creators'} />}
      <Fact label="End date" value={formatDate(collab.endsAt)} />
      {!isOwn && isOpen && <Text variant="meta">The budget is held in escrow. Being accepted reserves your pay.</Text>}
    </Card>
  );
}
