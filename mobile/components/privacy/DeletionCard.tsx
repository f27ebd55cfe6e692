import type { Deletion } from '@vouch/contract/api/privacy';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDateTime } from '@/lib/dates';

export function DeletionCard({ deletion, onSettle }: { deletion: Deletion; onSettle: () => void }): ReactElement {
  const { receipt, userId, requestedAt, purgeAt, erasedAt, failedAttempts, isFrozen, owedCoins } = deletion;
  const money = useMoney();
  return (
    <Card>
      <View>
        <Text selectable variant="heading">
          {receipt}
        </Text>
        <Text selectable variant="meta">
          Account {userId}
        </Text>
      </View>
      {isFrozen && <Badge tone="danger" icon="snow-outline" label="Frozen" />}
      {failedAttempts > 0 && (
        <Badge
          tone="danger"
          icon="alert-circle-outline"
          label={`Not finished after ${countOf(failedAttempts, 'try', 'tries')}`}
        />
      )}
      <View className="gap-1">
        <Fact label="Requested" value={formatDateTime(requestedAt)} />
        <Fact label={erasedAt ? 'Erased' : 'Erasure due'} value={formatDateTime(erasedAt ?? purgeAt)} />
        {owedCoins > 0 && <Fact isTotal label="Owed" value={money.withWorth(owedCoins)} />}
      </View>
      {owedCoins > 0 && <MoneyButton capsule label="Settle" aria-label={`Settle ${receipt}`} onPress={onSettle} />}
    </Card>
  );
}
