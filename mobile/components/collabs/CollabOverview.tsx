import type { Collaboration } from '@vouch/contract/api/collabs';
import { PAYOUT_MODEL_NAMES, PAYOUT_RULES, RATE_UNITS } from '@vouch/contract/rules/collabs';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card, Strip } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { Fact } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { PersonRow } from '@/components/PersonRow';
import { Tallies } from '@/components/Tallies';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';
import { describeTimeLeft } from './collab-words';

interface OverviewProps {
  collab: Collaboration;
  isOwn?: boolean;
}

export function CollabOffer({ collab, isOwn }: OverviewProps): ReactElement {
  const money = useMoney();
  const { business, model, rate, listingId, listingTitle } = collab;
  return (
    <Card>
      {!isOwn && (
        <PersonRow
          person={business}
          detail={collab.topics.join(' · ') || undefined}
          onPress={() => openScreen('UserProfile', { id: business.id })}
        />
      )}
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
      {model === 'conversion' && !listingTitle && collab.status === 'open' && (
        <Notice tone="danger" icon="alert-circle-outline" text="Its listing is off sale, so no new order can earn." />
      )}
      {!!listingId && !!listingTitle && (
        <Strip onPress={() => openScreen('Listing', { id: listingId })}>
          <Icon name="storefront-outline" color="muted" />
          <View className="flex-1">
            <Text variant="meta">The listing to promote</Text>
            <Text weight="semibold" numberOfLines={2}>
              {listingTitle}
            </Text>
          </View>
          <Chevron />
        </Strip>
      )}
    </Card>
  );
}

function describeRoom({ freeCoins, capCoins }: Collaboration): string {
  const places = Math.floor(freeCoins / capCoins);
  return places > 0 ? `Room for ${countOf(places, 'more creator')}` : 'No room for more creators';
}

export function CollabBudget({ collab, isOwn }: OverviewProps): ReactElement {
  const money = useMoney();
  const isOpen = collab.status === 'open';
  const unused: Record<string, number> = isOpen ? { Free: collab.freeCoins } : { Returned: collab.returnedCoins };
  return (
    <Card>
      <Fact isTotal label="Budget" value={money.withWorth(collab.budgetCoins)} />
      {isOwn && <Tallies counts={{ Paid: collab.paidCoins, Reserved: collab.reservedCoins, ...unused }} />}
      <Text variant="small">
        {isOpen && `${describeRoom(collab)}. `}The end date is {formatDate(collab.endsAt)}.
        {isOpen && !isOwn && ' The budget is held in escrow, and being accepted reserves your pay.'}
      </Text>
    </Card>
  );
}
