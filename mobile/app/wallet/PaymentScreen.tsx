import type { Payment } from '@vouch/contract/api/payments';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Amount } from '@/components/wallet/Amount';
import { PaymentActions } from '@/components/wallet/PaymentActions';
import { TransferInstructions } from '@/components/wallet/TransferInstructions';
import { useMoney } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { formatDateTime } from '@/lib/dates';

const POLL_MS = 2000;

const METHOD_NAMES = { card: 'Card', bank: 'Bank transfer', play: 'Play money' };

const STATES = {
  pending: { label: 'Waiting for your payment', tone: 'coin' },
  mismatched: { label: 'Being checked', tone: 'coin' },
  paid: { label: 'Paid', tone: 'success' },
  declined: { label: 'Card declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  reversed: { label: 'Reversed', tone: 'danger' },
} as const;

const NOTES: Partial<Record<Payment['state'], string>> = {
  pending: 'The card page opens in your browser, and we never see your card. The result shows here by itself.',
  mismatched: 'Your card was charged another amount than we asked for. We will credit or refund it, and tell you.',
  declined: 'Nothing was charged.',
  cancelled: 'If your money still arrives, it is added to your wallet.',
  reversed: 'The money was taken back, so the coins were too.',
};

function Receipt({ payment }: { payment: Payment }): ReactElement {
  const { state, method, coins, receivedCoins, reportedCharge, reference, createdAt, paidAt, reversedAt } = payment;
  const money = useMoney();
  const awaitsTransfer = state === 'pending' && method === 'bank';
  const note =
    reportedCharge && state === 'cancelled' ? 'We checked this charge, and added no coins for it.' : NOTES[state];
  return (
    <>
      <Card>
        <Amount coins={receivedCoins ?? coins} isMoneyOnly={!!payment.orderId}>
          <Badge {...STATES[state]} />
        </Amount>
        <Fact label="Method" value={METHOD_NAMES[method]} />
        {!!reportedCharge && <Fact label="Charged" value={reportedCharge} />}
        <Fact label="Started" value={formatDateTime(createdAt)} />
        {!!paidAt && <Fact label="Arrived" value={formatDateTime(paidAt)} />}
        {!!reversedAt && <Fact label="Reversed" value={formatDateTime(reversedAt)} />}
        {!!receivedCoins && receivedCoins !== coins && <Fact label="You had entered" value={money.withWorth(coins)} />}
        {!awaitsTransfer && <Fact label="Reference" value={reference} />}
      </Card>
      {awaitsTransfer ? <TransferInstructions {...payment} /> : !!note && <Notice text={note} />}
    </>
  );
}

export function PaymentScreen({ route: { params } }: ScreenProps<'Payment'>): ReactElement {
  const [isPolling, setIsPolling] = useState(false);
  const query = useRead('GET /payments/:id', { params }, { refetchInterval: isPolling && POLL_MS });
  const payment = query.data;
  // A declined card can be followed by another on the same page.
  const awaitsGateway = payment?.method === 'card' && ['pending', 'declined'].includes(payment.state);
  if (awaitsGateway !== isPolling) setIsPolling(awaitsGateway);

  return (
    <Screen
      pullToRefresh
      title={payment?.orderId ? 'Card payment' : 'Top-up'}
      footer={payment && <PaymentActions {...payment} />}
    >
      <Loaded query={query}>{(loaded) => <Receipt payment={loaded} />}</Loaded>
    </Screen>
  );
}
