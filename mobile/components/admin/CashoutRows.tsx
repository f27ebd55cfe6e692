import type { QueuedCashout } from '@vouch/contract/api/desk-payouts';
import { CASHOUT_FLAG_LABELS } from '@vouch/contract/rules/desk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Checkbox } from '@/components/Toggles';
import { useConfig, useMoney } from '@/hooks/useConfig';
import { useMe } from '@/stores/session';
import { describeAccountAge, describeEarlier, describeOrigins, describeStep } from './cashout-words';
import { AccountLink, Request, Sum, TwoLines } from './Cells';
import type { Column } from './DeskList';
import type { Selection } from './useSelection';

interface RowProps {
  cashout: QueuedCashout;
  selection: Selection;
}

function Choose({ cashout, selection }: RowProps): ReactElement | null {
  const money = useMoney();
  if (cashout.state === 'rejected') return null;
  return (
    <Checkbox
      hideLabel
      label={`Select ${money.worth(cashout.coins)} for ${cashout.user.displayName}`}
      value={selection.has(cashout.id)}
      onChange={() => selection.toggle(cashout)}
    />
  );
}

function Flags({ cashout }: { cashout: QueuedCashout }): ReactElement | null {
  const isOwn = useMe().id === cashout.userId;
  const badges = [
    cashout.isFrozen && <Badge key="frozen" tone="info" icon="snow-outline" label="Frozen" />,
    isOwn && <Badge key="own" label="Your own" />,
    cashout.isClosing && <Badge key="closing" tone="wallet" label="Closing payout" />,
    ...cashout.flags.map((flag) => <Badge key={flag} tone="danger" icon="flag" label={CASHOUT_FLAG_LABELS[flag]} />),
  ].filter(Boolean);
  return badges.length > 0 ? <View className="flex-row flex-wrap gap-1.5">{badges}</View> : null;
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={15} color="muted" />
      </View>
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function CashoutCard({ cashout, selection }: RowProps): ReactElement {
  const { currency } = useConfig();
  const { user, coins, holderName, bankAccountRef, userCreatedAt } = cashout;
  return (
    <Card testID="cashout" className={`border ${selection.has(cashout.id) ? 'border-ink' : 'border-white'}`}>
      <Request person={user} detail={describeAccountAge(userCreatedAt)} coins={coins} />
      <Flags cashout={cashout} />
      <View className="flex-row items-end gap-2">
        <View className="flex-1 gap-1">
          <Detail icon="business-outline" text={`${holderName} ${bankAccountRef}`} />
          <Detail icon="pie-chart-outline" text={describeOrigins(cashout)} />
          <Detail icon="receipt-outline" text={describeEarlier(cashout, currency)} />
          <Detail icon="time-outline" text={describeStep(cashout)} />
        </View>
        <View className="-mb-2 -mr-2">
          <Choose cashout={cashout} selection={selection} />
        </View>
      </View>
    </Card>
  );
}

export function cashoutColumns(selection: Selection, currency: string): Column<QueuedCashout>[] {
  return [
    { title: '', layout: '-mx-2 w-11', render: (cashout) => <Choose cashout={cashout} selection={selection} /> },
    {
      title: 'Account',
      layout: 'flex-[5]',
      render: ({ user, userCreatedAt }) => <AccountLink person={user} detail={describeAccountAge(userCreatedAt)} />,
    },
    { title: 'Amount', layout: 'w-24 items-end', render: ({ coins }) => <Sum coins={coins} /> },
    {
      title: 'Pay to',
      layout: 'flex-[4]',
      render: ({ holderName, bankAccountRef }) => <TwoLines first={holderName} second={bankAccountRef} />,
    },
    {
      title: 'Payouts and origin of coins',
      layout: 'flex-[5]',
      render: (cashout) => <TwoLines first={describeEarlier(cashout, currency)} second={describeOrigins(cashout)} />,
    },
    {
      title: 'Flags and latest step',
      layout: 'flex-[6] gap-1',
      render: (cashout) => (
        <>
          <Flags cashout={cashout} />
          <Text variant="meta">{describeStep(cashout)}</Text>
        </>
      ),
    },
  ];
}
