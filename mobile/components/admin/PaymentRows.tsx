import type { DeskPayment } from '@vouch/contract/api/desk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type Tone } from '@/components/Badge';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { formatDateTime } from '@/lib/dates';
import { AccountLink, Request, Sum, TwoLines } from './Cells';
import type { Column } from './DeskList';

const METHODS = { bank: 'Bank transfer', card: 'Card', play: 'Play coins' };

const STATES: Record<DeskPayment['state'], { label: string; tone: Tone }> = {
  pending: { label: 'Waiting', tone: 'coin' },
  mismatched: { label: 'Wrong amount', tone: 'danger' },
  paid: { label: 'Received', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  reversed: { label: 'Reversed', tone: 'danger' },
};

interface PaymentHandlers {
  onConfirm: (payment: DeskPayment) => unknown;
  onReverse: (payment: DeskPayment) => unknown;
}

type RowProps = PaymentHandlers & { payment: DeskPayment };

function Reference({ payment }: { payment: DeskPayment }): ReactElement {
  const { reference, method, orderId, paidAt, createdAt } = payment;
  const second = `${METHODS[method]}${orderId ? ', for an order' : ''} · ${formatDateTime(paidAt ?? createdAt)}`;
  return <TwoLines first={reference} second={second} />;
}

function State({ payment: { state, lostCoins, reportedCharge } }: { payment: DeskPayment }): ReactElement {
  const money = useMoney();
  return (
    <View className="gap-0.5">
      <Badge {...STATES[state]} />
      {state === 'mismatched' && <Text variant="meta">Charged {reportedCharge}</Text>}
      {lostCoins > 0 && <Text variant="meta">{money.worth(lostCoins)} lost</Text>}
    </View>
  );
}

function Action({ payment, onConfirm, onReverse }: RowProps): ReactElement | null {
  const { state, method, reference } = payment;
  if (state === 'paid') {
    return (
      <MoneyButton
        capsule
        variant="grey"
        label="Reverse"
        aria-label={`Reverse ${reference}`}
        onPress={() => onReverse(payment)}
      />
    );
  }
  if (state === 'mismatched') {
    return <MoneyButton capsule label="Check" aria-label={`Check ${reference}`} onPress={() => onConfirm(payment)} />;
  }
  // Money can still arrive for a transfer that was cancelled.
  if (method !== 'bank' || state === 'reversed') return null;
  return <MoneyButton capsule label="Confirm" aria-label={`Confirm ${reference}`} onPress={() => onConfirm(payment)} />;
}

export function PaymentCard(props: RowProps): ReactElement {
  const { payment } = props;
  return (
    <Card>
      <Request person={payment.user} coins={payment.receivedCoins ?? payment.coins} />
      <View className="flex-row items-end gap-2">
        <View className="flex-1 gap-1">
          <State payment={payment} />
          <Reference payment={payment} />
        </View>
        <Action {...props} />
      </View>
    </Card>
  );
}

export function paymentColumns(handlers: PaymentHandlers): Column<DeskPayment>[] {
  return [
    { title: 'Account', layout: 'flex-1', render: ({ user }) => <AccountLink person={user} /> },
    { title: 'Reference', layout: 'flex-1', render: (payment) => <Reference payment={payment} /> },
    { title: 'State', layout: 'w-32', render: (payment) => <State payment={payment} /> },
    {
      title: 'Amount',
      layout: 'w-32 items-end',
      render: ({ receivedCoins, coins }) => <Sum coins={receivedCoins ?? coins} />,
    },
    { title: '', layout: 'w-32 items-end', render: (payment) => <Action payment={payment} {...handlers} /> },
  ];
}
