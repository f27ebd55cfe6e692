import type { Dashboard } from '@vouch/contract/api/dashboard';
import { COUNTED_LEADS } from '@vouch/contract/rules/dashboard';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge, IconDisc } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Fact, Row } from '@/components/Group';
import { Tallies } from '@/components/Tallies';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';

export function Figures({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const money = useMoney();
  const { business, spending } = dashboard;
  return (
    <>
      <Card flush>
        <Row
          left={<IconDisc icon="storefront-outline" tone="mint" />}
          label={business?.name ?? 'Set up your business profile'}
          detail={business?.category ?? 'It helps people find you'}
          right={business?.verified && <Badge tone="success" icon="checkmark-circle" label="Verified" />}
          onPress={() => openScreen('EditBusiness')}
        />
        <View className="gap-3 border-t border-line p-3">
          <Tallies counts={{ Leads: dashboard.leadCount, Conversions: dashboard.conversionCount }} />
          {dashboard.hasOlderLeads && (
            <Text variant="meta">The counts and the ranking cover your latest {countOf(COUNTED_LEADS, 'lead')}.</Text>
          )}
        </View>
      </Card>
      <Card flush>
        <View className="gap-2 border-b border-line p-3">
          <View>
            <Text variant="small">Coins spent</Text>
            <Text variant="title" weight="display" color="coin">
              {money.withWorth(dashboard.spentCoins)}
            </Text>
          </View>
          <Fact label="Creator pay" value={money.coins(spending.collabCoins)} />
          <Fact label="Referrer rewards" value={money.coins(spending.rewardCoins)} />
          <Fact label="Cashback and commission" value={money.coins(spending.referralCoins)} />
        </View>
        <Row icon="sparkles-outline" label="Your collaborations" onPress={() => openScreen('Collabs')} />
      </Card>
    </>
  );
}
