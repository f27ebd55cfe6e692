import type { DeskPayment } from '@vouch/contract/api/desk';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { ConfirmTransfer } from '@/components/admin/ConfirmTransfer';
import { DeskList, useShowsTables } from '@/components/admin/DeskList';
import { PaymentCard, paymentColumns } from '@/components/admin/PaymentRows';
import { useReversePayment } from '@/components/admin/useReversePayment';
import { type Choice, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { useDebounced } from '@/hooks/useDebounced';
import { usePaged } from '@/hooks/usePaged';

const STATES: Choice<DeskPayment['state']>[] = [
  { value: 'pending', label: 'To confirm' },
  { value: 'mismatched', label: 'Wrong amount' },
  { value: 'paid', label: 'Received' },
  { value: 'reversed', label: 'Reversed' },
];

export function AdminPaymentsScreen({ route }: ScreenProps<'AdminPayments'>): ReactElement {
  const userId = route.params?.userId;
  const [state, setState] = useState<DeskPayment['state']>(route.params?.state ?? (userId ? 'paid' : 'pending'));
  const [typed, setTyped] = useState('');
  const [confirming, setConfirming] = useState<DeskPayment>();
  const q = useDebounced(typed.trim());
  const method = state === 'pending' ? 'bank' : undefined;
  const payments = usePaged('GET /admin/payments', { query: q ? { q } : { state, method, userId } });
  const handlers = { onConfirm: setConfirming, onReverse: useReversePayment() };
  const stopConfirming = (): void => setConfirming(undefined);

  return (
    <Screen title={userId ? 'This user’s payments' : 'Payments'} scroll={false} wide={useShowsTables()}>
      <DeskList
        list={payments}
        header={
          <>
            {!userId && (
              <SearchBox label="Reference or statement line" maxLength={300} value={typed} onChangeText={setTyped} />
            )}
            {!q && <ChoiceChips scroll label="State" options={STATES} value={state} onChange={setState} />}
          </>
        }
        columns={paymentColumns(handlers)}
        renderItem={(payment) => <PaymentCard payment={payment} {...handlers} />}
        empty={
          q ? (
            <EmptyState
              icon="search-outline"
              title="No such payment"
              text="Enter the whole reference, which starts with V, or a card payment’s id."
            />
          ) : (
            <EmptyState
              icon="card-outline"
              title="No payments here"
              text="Bank transfers wait under To confirm until you see them on your statement."
            />
          )
        }
      />
      <Sheet
        isOpen={!!confirming}
        title={confirming?.method === 'card' ? 'Check a card charge' : 'Confirm a transfer'}
        onClose={stopConfirming}
      >
        {confirming && <ConfirmTransfer payment={confirming} onDone={stopConfirming} />}
      </Sheet>
    </Screen>
  );
}
