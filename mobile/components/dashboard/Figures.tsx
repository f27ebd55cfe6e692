import type { Dashboard } from '@vouch/contract/api/dashboard';
import { COUNTED_LEADS } from '@vouch/contract/rules/dashboard';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Fact, Group, Row } from '@/components/Group';
import { Tallies } from '@/components/Tallies';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';

export function Figures({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const money = useMoney();
  const { business, spending } = dashboard;
  return (
    <>
      <Group>
        <Row
          icon="storefront-outline"
          label={business?.name ?? 'Set up your business profile'}
          detail={business?.category ?? 'A name and a category help people find you'}
          right={business?.verified && <Badge tone="success" icon="checkmark-circle" label="Verified" />}
          onPress={() => openScreen('EditBusiness')}
        />
        <Row icon="sparkles-outline" label="Your collaborations" onPress={() => openScreen('Collabs')} />
      </Group>
      <Card>
        <Tallies counts={{ Leads: dashboard.leadCount, Conversions: dashboard.conversionCount }} />
        {dashboard.hasOlderLeads && (
          <Text variant="meta">The counts and the ranking cover your latest {countOf(COUNTED_LEADS, 'lead')}.</Text>
        )}
      </Card>
      <Card>
        <Fact isTotal label="Coins spent" value={money.withWorth(dashboard.spentCoins)} />
        <Fact label="Creator pay" value={money.coins(spending.collabCoins)} />
        <Fact label="Referrer rewards" value={money.coins(spending.rewardCoins)} />
        <Fact label="Cashback and commission" value={money.coins(spending.referralCoins)} />
      </Card>
    </>
  );
}
