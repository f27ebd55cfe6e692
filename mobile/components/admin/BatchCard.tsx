import type { PayoutBatch } from '@vouch/contract/api/desk-payouts';
import { batchName } from '@vouch/contract/rules/desk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge, type Tone } from '@/components/Badge';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { Fact } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMoney } from '@/hooks/useConfig';
import { formatDateTime } from '@/lib/dates';
import type { BatchActions } from './useBatchActions';

const PARTS = { toPay: 'To pay', frozen: 'Held, user frozen', paid: 'Paid', bounced: 'Bounced' } as const;

function statusOf({ toPay, inFile, frozen, paid }: PayoutBatch): { label: string; tone: Tone } {
  if (inFile.count > 0) return { label: 'Downloaded', tone: 'coin' };
  if (toPay.count > 0) return { label: 'To download', tone: 'wallet' };
  if (frozen.count > 0) return { label: 'Held', tone: 'info' };
  return paid.count > 0 ? { label: 'Paid', tone: 'success' } : { label: 'Bounced', tone: 'neutral' };
}

export function BatchCard({ batch, actions }: { batch: PayoutBatch; actions: BatchActions }): ReactElement {
  const money = useMoney();
  const { id, createdAt, toPay, inFile, frozen, isFileStale } = batch;
  const isOpen = toPay.count + frozen.count > 0;
  const awaitsBank = inFile.count > 0 && !isFileStale;
  const parts = (Object.keys(PARTS) as (keyof typeof PARTS)[]).filter((part) => batch[part].count > 0);
  return (
    <Card testID="batch">
      <Touchable
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => openScreen('AdminCashouts', { batchId: id, state: isOpen ? 'approved' : 'paid' })}
      >
        <View className="flex-1">
          <Text weight="bold">Batch {batchName(id)}</Text>
          <Text variant="meta">{formatDateTime(createdAt)}</Text>
        </View>
        <Badge {...statusOf(batch)} />
        <Chevron />
      </Touchable>
      <View className="gap-1">
        {parts.map((part) => (
          <Fact key={part} label={`${PARTS[part]} (${batch[part].count})`} value={money.worth(batch[part].coins)} />
        ))}
      </View>
      {isFileStale && inFile.count > 0 && (
        <Notice
          tone="danger"
          icon="warning-outline"
          title="Your file is out of date"
          text="It holds a cashout that has bounced or whose user is frozen. If your bank has not paid it yet, download it again."
        />
      )}
      {toPay.count + inFile.count > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <MoneyButton
            capsule
            icon="download-outline"
            label="Download CSV"
            variant={awaitsBank ? 'grey' : 'black'}
            className="grow"
            disabled={actions.isBusy}
            onPress={() => actions.download(batch)}
          />
          {inFile.count > 0 && (
            <MoneyButton
              capsule
              label="Mark paid"
              variant={awaitsBank ? 'black' : 'grey'}
              className="grow"
              disabled={actions.isBusy}
              onPress={() => actions.markPaid(batch)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
